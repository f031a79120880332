import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const SearchScreen: React.FC<ScreenProps<'Search'>> = ({ route }) => (
  <ScreenFrame title={route.name}>{null}</ScreenFrame>
);
