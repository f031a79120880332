// An icon. It is decoration: the control round it carries the label.
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import React from 'react';
import type { ColorValue } from 'react-native';
import { hue } from '../../constants/tokens';

export type GlyphName = React.ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: GlyphName;
  size?: number;
  colour?: ColorValue;
}

export const Glyph: React.FC<Props> = ({
  name,
  size = 22,
  colour = hue.softInk,
}) => <Ionicons name={name} size={size} color={colour} aria-hidden />;
