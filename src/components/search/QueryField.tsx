// The search screen's field.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { corner, gap, hue, TOUCH, typeScale } from '../../constants/tokens';
import { Glyph } from '../common/Glyph';
import { RoundButton } from '../common/RoundButton';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export const QueryField: React.FC<Props> = ({ query, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Glyph name="search" size={18} />
      <TextInput
        testID="search-field"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        placeholderTextColor={hue.softInk}
        selectionColor={hue.accent}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <RoundButton
          glyph="close"
          variant="bare"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    marginRight: gap.xs,
    paddingLeft: 14,
    borderRadius: corner.full,
    backgroundColor: hue.well,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    color: hue.ink,
    fontSize: typeScale.body.fontSize,
  },
});
