// The strip that a recording, a file or a placeholder is drawn in.
import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';

interface Props extends ViewProps {
  accessory?: React.ReactNode;
}

/** Larger text would push a strip out of a review card's box. */
export const ROW_TEXT = { maxFontSizeMultiplier: 1.3 } as const;

export const MediaRow: React.FC<Props> = ({ accessory, children, ...rest }) => (
  <View {...rest} style={styles.row}>
    <View style={[styles.content, !accessory && styles.alone]}>{children}</View>
    {accessory}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingRight: gap.xs,
    borderRadius: corner.m,
    backgroundColor: hue.well,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 10,
    paddingVertical: gap.xs,
  },
  alone: { paddingRight: 12 },
});
