import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const CabinetFormScreen: React.FC<ScreenProps<'CabinetForm'>> = ({
  route,
}) => <ScreenFrame title={route.name}>{null}</ScreenFrame>;
