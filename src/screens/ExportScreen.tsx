// Turns one idea into images, a PDF or a video.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { ExportDesk } from '../components/export/ExportDesk';
import { useJournal } from '../hooks/runtime';
import { selectIdea } from '../store/selectors';
import type { ScreenProps } from '../types/routes';

export const ExportScreen: React.FC<ScreenProps<'Export'>> = ({ route }) => {
  const { t } = useTranslation();
  const idea = useJournal(state => selectIdea(state, route.params.ideaId));
  return (
    <ScreenFrame title={t('exporting.title')}>
      {idea ? (
        <ExportDesk idea={idea} />
      ) : (
        <EmptyState
          glyph="share-outline"
          title={t('exporting.nothing')}
          text={t('exporting.nothingHelp')}
        />
      )}
    </ScreenFrame>
  );
};
