import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const SettingsScreen: React.FC<ScreenProps<'Settings'>> = ({
  route,
}) => (
  <ScreenFrame title={route.name} tab="Settings">
    {null}
  </ScreenFrame>
);
