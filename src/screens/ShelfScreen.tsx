import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const ShelfScreen: React.FC<ScreenProps<'Shelf'>> = ({ route }) => (
  <ScreenFrame title={route.name}>{null}</ScreenFrame>
);
