// Reports records that could not be read, until the user has seen it.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gap } from '../../constants/tokens';
import { useAct, useJournal } from '../../hooks/runtime';
import { changeSettings } from '../../store/commit';
import { Notice } from '../common/Notice';

export const DamageNotice: React.FC = () => {
  const { t } = useTranslation();
  const act = useAct();
  const count = useJournal(({ journal: { damaged, settings } }) =>
    damaged > (settings.damageReported ?? 0) ? damaged : 0,
  );
  if (count === 0) return null;
  return (
    <Notice
      text={t('home.damaged', { count })}
      onDismiss={() => act(changeSettings({ damageReported: count }))}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: gap.m, marginTop: gap.m },
});
