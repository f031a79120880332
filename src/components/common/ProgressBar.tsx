// How far along something is.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, hue } from '../../constants/tokens';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export const ProgressBar: React.FC<Props> = ({ fraction, label }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: corner.full,
    backgroundColor: hue.line,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: corner.full,
    backgroundColor: hue.accent,
  },
});
