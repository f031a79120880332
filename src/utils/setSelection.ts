import type { TextInput } from 'react-native';

export const setSelection = (
  input: TextInput,
  start: number,
  end: number,
): void => input.setSelection(start, end);
