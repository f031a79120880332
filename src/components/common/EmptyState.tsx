// What a screen shows when it has nothing else: why, and what to do next.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import type { GlyphName } from './Glyph';
import { GlyphTile } from './GlyphTile';
import { Label } from './Label';

interface Props {
  glyph: GlyphName;
  title: string;
  text?: string;
  children?: React.ReactNode;
}

export const EmptyState: React.FC<Props> = ({
  glyph,
  title,
  text,
  children,
}) => (
  <View style={styles.state}>
    <GlyphTile glyph={glyph} size={64} />
    <Label
      variant="heading"
      role="heading"
      style={[styles.centred, styles.spaced]}
    >
      {title}
    </Label>
    {text ? (
      <Label variant="detail" colour={hue.softInk} style={styles.centred}>
        {text}
      </Label>
    ) : null}
    {children ? (
      <View style={[styles.actions, styles.spaced]}>{children}</View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    padding: gap.xl,
  },
  centred: { textAlign: 'center' },
  spaced: { marginTop: gap.s },
  actions: { gap: gap.s },
});
