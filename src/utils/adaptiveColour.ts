import { DynamicColorIOS, type ColorValue } from 'react-native';

/** A colour that follows the system's light or dark appearance. */
export const adaptiveColour = (light: string, dark: string): ColorValue =>
  DynamicColorIOS({ light, dark });
