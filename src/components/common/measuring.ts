// What the two LineMeasurer twins share.
import { StyleSheet, type TextStyle } from 'react-native';

export interface LineMeasurerProps {
  /** Measured again whenever this array, the style object or the width changes: memoise them. */
  texts: readonly string[];
  /** Font scaling is off, here and in `MeasuredLines`: put the wanted size in the style. */
  textStyle: TextStyle;
  width: number;
  /** Each text's lines, with their spaces and line ends: joined, they equal the text. */
  onLines: (lines: string[][]) => void;
}

export const { unseen } = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
