// The row of round buttons at the foot of the Editor.
import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap, hue } from '../../constants/tokens';

export const DockBar: React.FC<ViewProps> = props => (
  <View {...props} style={styles.bar} />
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    minHeight: 72,
    paddingHorizontal: gap.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: hue.line,
  },
});
