import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const HomeScreen: React.FC<ScreenProps<'Home'>> = ({ route }) => (
  <ScreenFrame title={route.name} tab="Home">
    {null}
  </ScreenFrame>
);
