import React from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import type { ScreenProps } from '../types/routes';

export const CabinetsScreen: React.FC<ScreenProps<'Cabinets'>> = ({
  route,
}) => (
  <ScreenFrame title={route.name} tab="Cabinets">
    {null}
  </ScreenFrame>
);
