// A drawing that covers a page, in the page's points.
import React from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../../../types/rendering';

interface Props {
  size: Size;
  children: React.ReactNode;
}

export const Artwork: React.FC<Props> = ({ size, children }) => (
  <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
    {children}
  </Svg>
);
