// Anything that can be tapped: it has a role, a thumb's size, and dims while pressed.
import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../../constants/tokens';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export const Tappable: React.FC<TappableProps> = ({
  style,
  onPress,
  ...rest
}) => (
  <Pressable
    role="button"
    {...rest}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
