// Says that part of the journal is still loading, or failed to.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gap } from '../../constants/tokens';
import { useAct, useJournal } from '../../hooks/runtime';
import { loadRest } from '../../store/load';
import { Notice } from '../common/Notice';
import { Waiting } from '../common/Waiting';

interface Props {
  /** What to say while loading, or false to speak only of a failure. */
  waiting?: string | false;
}

export const LoadNotice: React.FC<Props> = ({ waiting }) => {
  const { t } = useTranslation();
  const act = useAct();
  const phase = useJournal(state => state.journal.phase);
  if (phase === 'stalled')
    return (
      <Notice
        variant="danger"
        text={t('home.stalled')}
        action={{ label: t('common.retry'), onPress: () => act(loadRest()) }}
        style={styles.notice}
      />
    );
  return phase === 'whole' || waiting === false ? null : (
    <Waiting text={waiting} />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: gap.m, marginTop: gap.m },
});
