// One titled group of Settings, drawn from its description.
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { TileRow, type TileRowProps } from '../common/TileRow';

export interface RowGroupProps {
  title: string;
  /** A row's description, or a row that draws itself. */
  rows: ((TileRowProps & { busy?: boolean }) | React.ReactElement)[];
  note?: React.ComponentProps<typeof Notice>;
}

const Row: React.FC<TileRowProps & { busy?: boolean }> = ({ busy, ...row }) => (
  <TileRow
    {...row}
    aria-busy={busy}
    disabled={busy || row.disabled}
    trailing={
      busy ? (
        <ActivityIndicator color={hue.accent} aria-hidden />
      ) : (
        <Glyph name="chevron-forward" size={18} />
      )
    }
  />
);

export const RowGroup: React.FC<RowGroupProps> = ({ title, rows, note }) => (
  <View style={styles.group}>
    <Label
      variant="control"
      role="heading"
      colour={hue.softInk}
      style={styles.title}
    >
      {title}
    </Label>
    <Panel style={styles.panel}>
      {rows.map((row, index) => (
        <React.Fragment key={index}>
          {index > 0 && <View style={styles.rule} />}
          {'label' in row ? <Row {...row} /> : row}
        </React.Fragment>
      ))}
    </Panel>
    {note && <Notice {...note} />}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: gap.s },
  title: { paddingHorizontal: gap.xs },
  panel: { padding: gap.xs },
  rule: {
    height: StyleSheet.hairlineWidth,
    marginLeft: 60,
    marginRight: 12,
    backgroundColor: hue.line,
  },
});
