// Text in one of the app's sizes.
import React from 'react';
import { Text, type ColorValue, type TextProps } from 'react-native';
import { hue, typeScale } from '../../constants/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: ColorValue;
}

export const Label: React.FC<Props> = ({
  variant = 'body',
  colour = hue.ink,
  style,
  ...rest
}) => <Text {...rest} style={[typeScale[variant], { color: colour }, style]} />;
