// What the two Pager twins take.
import type React from 'react';

export interface PagerProps {
  index: number;
  onIndex: (index: number) => void;
  width: number;
  /** One view a page, each as wide as the pager. */
  children: React.ReactNode;
}
