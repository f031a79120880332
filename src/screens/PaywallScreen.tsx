import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const PaywallScreen: React.FC<ScreenProps<'Paywall'>> = ({ route }) => (
  <ScreenFrame title={route.name}>{null}</ScreenFrame>
);
