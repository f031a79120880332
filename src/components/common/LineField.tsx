// A labelled one-line field with its count and its error beside it.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, gap, hue, typeScale } from '../../constants/tokens';
import { countCharacters } from '../../utils/characters';
import { Label } from './Label';

interface Props extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Shown, never enforced while typing: cutting the text would break a pinyin composition. */
  most: number;
  error?: string;
}

export const LineField: React.FC<Props> = ({ label, most, error, ...rest }) => {
  const { t } = useTranslation();
  const count = countCharacters(rest.value.trim());
  const problem = count > most ? t('common.tooLong', { most }) : error;
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Label variant="control" colour={hue.softInk}>
          {label}
        </Label>
        <Label
          variant="detail"
          colour={count > most ? hue.dangerInk : hue.softInk}
        >
          {count} / {most}
        </Label>
      </View>
      <TextInput
        aria-label={label}
        returnKeyType="done"
        placeholderTextColor={hue.softInk}
        selectionColor={hue.accent}
        {...rest}
        style={styles.input}
      />
      {problem ? (
        <Label variant="detail" role="alert" colour={hue.dangerInk}>
          {problem}
        </Label>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: gap.s },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 48,
    paddingHorizontal: gap.m,
    borderRadius: corner.m,
    backgroundColor: hue.well,
    color: hue.ink,
    fontSize: typeScale.body.fontSize,
  },
});
