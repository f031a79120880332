// Shown in place of the app when the journal cannot be opened, so that it never looks empty.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { PushButton } from '../components/common/PushButton';
import { useAct } from '../hooks/runtime';
import { openJournal } from '../store/load';

interface Props {
  reason: 'unreadable' | 'newer';
}

export const UnopenedScreen: React.FC<Props> = ({ reason }) => {
  const { t } = useTranslation();
  const act = useAct();
  return (
    <EmptyState
      glyph="alert-circle"
      title={t(`common.${reason}`)}
      text={t(`common.${reason}Help`)}
    >
      {reason === 'unreadable' && (
        <PushButton
          label={t('common.retry')}
          onPress={() => act(openJournal())}
        />
      )}
    </EmptyState>
  );
};
