import type { ColorValue } from 'react-native';

// react-native-web passes a colour through untouched only when it starts with var().
export const adaptiveColour = (light: string, dark: string): ColorValue =>
  `var(--unset, light-dark(${light}, ${dark}))`;
