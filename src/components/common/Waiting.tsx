// A spinner that says what it is waiting for.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { Label } from './Label';

interface Props {
  text?: string;
}

export const Waiting: React.FC<Props> = ({ text }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ActivityIndicator color={hue.accent} aria-hidden />
      <Label variant="detail" colour={hue.softInk}>
        {text ?? t('common.loading')}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    padding: gap.l,
  },
});
