import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const ReviewScreen: React.FC<ScreenProps<'Review'>> = ({ route }) => (
  <ScreenFrame title={route.name} tab="Review">
    {null}
  </ScreenFrame>
);
