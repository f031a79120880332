// Writes or dictates one idea.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { CabinetPill } from '../components/editor/CabinetPill';
import { DraftPage } from '../components/editor/DraftPage';
import { EditorDock } from '../components/editor/EditorDock';
import { IdeaActions } from '../components/editor/IdeaActions';
import { LoadNotice } from '../components/idea/LoadNotice';
import { useJournal } from '../hooks/runtime';
import { useEditing } from '../hooks/useEditing';
import { selectIsWhole } from '../store/selectors';
import type { ScreenProps } from '../types/routes';

export const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ route }) => {
  const { t } = useTranslation();
  const { ideaId, cabinetId, listen = false } = route.params ?? {};
  const editing = useEditing(ideaId, cabinetId);
  const whole = useJournal(selectIsWhole);

  if (!editing) {
    return (
      <ScreenFrame variant="card" title={null}>
        {whole ? (
          <EmptyState
            glyph="trash"
            title={t('editor.gone')}
            text={t('editor.goneHelp')}
          />
        ) : (
          <LoadNotice />
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      key={editing.draft.id}
      variant="card"
      title={<CabinetPill draft={editing.draft} />}
      actions={<IdeaActions {...editing} />}
    >
      <DraftPage {...editing} autoFocus={!ideaId && !listen} />
      <EditorDock {...editing} listen={listen} />
    </ScreenFrame>
  );
};
