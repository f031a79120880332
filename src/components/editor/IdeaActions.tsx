// The Editor's header buttons: favourite, export, and a sheet with archive and delete.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { CABINET_SWATCHES } from '../../constants/tokens';
import { useAct, useJournal } from '../../hooks/runtime';
import { useConfirm } from '../../hooks/useConfirm';
import type { Editing } from '../../hooks/useEditing';
import { useMarking } from '../../hooks/useMarking';
import { useSheet } from '../../hooks/useSheet';
import { useView } from '../../hooks/useView';
import { isBlank } from '../../journal/draftView';
import { dateLabel, timeLabel } from '../../locales/dates';
import { deleteIdea } from '../../store/ideas';
import { selectIdea } from '../../store/selectors';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';

export const IdeaActions: React.FC<Editing> = ({ draft, dictation }) => {
  const { t } = useTranslation();
  const act = useAct();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mark = useMarking();
  const sheet = useSheet();
  const favourite = useView(draft, view => view.favourite);
  const archived = useJournal(state => selectIdea(state, draft.id)?.archived);
  const createdAt = useJournal(state => selectIdea(state, draft.id)?.createdAt);
  const blank = useView(draft, view =>
    isBlank({ ...view, body: view.stretches[0] }),
  );

  const exportIdea = async (): Promise<void> => {
    await dictation.stop();
    if (navigation.isFocused())
      navigation.navigate('Export', { ideaId: draft.id });
  };
  const showMore = (): void => {
    draft.flush();
    sheet.show();
  };
  const archive = async (): Promise<void> => {
    await sheet.hide();
    mark(draft.id, 'archived', !archived);
    if (!archived) navigation.goBack();
  };
  const remove = async (): Promise<void> => {
    await sheet.hide();
    if (
      !(await confirm({
        title: t('editor.deleteQuestion'),
        message: t('editor.deleteWarning'),
        yes: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    void act(deleteIdea(draft.id));
    navigation.goBack();
  };

  return (
    <>
      <RoundButton
        role="switch"
        aria-checked={favourite}
        glyph={favourite ? 'star' : 'star-outline'}
        variant={favourite ? 'warm' : 'bare'}
        label={t('editor.favourite')}
        onPress={() => draft.arrange({ favourite: !favourite })}
      />
      <RoundButton
        testID="export"
        glyph="share-outline"
        variant="bare"
        label={t('editor.export')}
        disabled={blank}
        onPress={exportIdea}
      />
      <RoundButton
        testID="more"
        glyph="ellipsis-horizontal"
        variant="bare"
        label={t('editor.more')}
        disabled={blank}
        onPress={showMore}
      />
      <Sheet
        control={sheet}
        title={
          createdAt
            ? `${dateLabel(createdAt)} · ${timeLabel(createdAt)}`
            : t('editor.more')
        }
      >
        <TileRow
          glyph="archive"
          colour={CABINET_SWATCHES.slate}
          label={t(archived ? 'editor.unarchive' : 'editor.archive')}
          onPress={archive}
        />
        <TileRow
          glyph="trash"
          colour={CABINET_SWATCHES.red}
          label={t('editor.delete')}
          onPress={remove}
        />
      </Sheet>
    </>
  );
};
