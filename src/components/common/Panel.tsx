// A white card.
import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, hue, lift } from '../../constants/tokens';

export const Panel: React.FC<ViewProps> = ({ style, ...rest }) => (
  <View {...rest} style={[styles.panel, style]} />
);

const styles = StyleSheet.create({
  panel: { backgroundColor: hue.card, borderRadius: corner.l, ...lift.card },
});
