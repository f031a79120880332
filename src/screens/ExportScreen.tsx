import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const ExportScreen: React.FC<ScreenProps<'Export'>> = ({ route }) => (
  <ScreenFrame title={route.name}>{null}</ScreenFrame>
);
