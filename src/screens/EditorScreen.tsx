import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ route }) => (
  <ScreenFrame title={route.name}>{null}</ScreenFrame>
);
