// A named option: a row of pills to choose one from, or any other control.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { Label } from '../common/Label';
import { Pill } from '../common/Pill';

interface Props {
  label: string;
  children: React.ReactNode;
}

export const OptionRow: React.FC<Props> = ({ label, children }) => (
  <View style={styles.row}>
    <Label variant="control" colour={hue.softInk} style={styles.label}>
      {label}
    </Label>
    {children}
  </View>
);

interface ChoiceProps<Name> {
  label: string;
  names: readonly Name[];
  chosen: Name;
  unavailable?: Name;
  labelOf: (name: Name) => string;
  onChoose: (name: Name) => void;
}

export const ChoiceRow = <Name extends string>({
  label,
  names,
  chosen,
  unavailable,
  labelOf,
  onChoose,
}: ChoiceProps<Name>): React.ReactNode => (
  <OptionRow label={label}>
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {names.map(name => (
        <Pill
          key={name}
          role="radio"
          label={labelOf(name)}
          on={name === chosen}
          disabled={name === unavailable}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  </OptionRow>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: gap.s,
    minHeight: 44,
  },
  label: { flexShrink: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 6,
  },
});
