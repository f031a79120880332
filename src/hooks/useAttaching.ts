import type { Draft } from '../journal/draft';
import { useSheet, type SheetControl } from './useSheet';

export interface Attaching {
  draft: Draft;
  sheet: SheetControl;
  isRecording: boolean;
}

/** Adding photos, videos, recordings and files to a draft. */
export function useAttaching(draft: Draft): Attaching {
  return { draft, sheet: useSheet(), isRecording: false };
}
