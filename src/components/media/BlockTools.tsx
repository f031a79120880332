// Moves or removes one attachment of a draft.
import React, { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, TOUCH } from '../../constants/tokens';
import { useConfirm } from '../../hooks/useConfirm';
import type { Draft } from '../../journal/draft';
import type { Attachment } from '../../types/model';
import { PushButton } from '../common/PushButton';
import { RoundButton } from '../common/RoundButton';

interface Props {
  draft: Draft;
  attachment: Attachment;
  onMoved: () => void;
}

export const BlockTools: React.FC<Props> = ({
  draft,
  attachment: { id, kind },
  onMoved,
}) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { stretches, attachments } = useSyncExternalStore(
    draft.changes.listen,
    draft.view,
  );
  const index = attachments.findIndex(item => item.id === id);
  const move = (step: -1 | 1): void => {
    draft.shift(id, step);
    onMoved();
  };
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t(`media.removeAsk.${kind}`),
      message: t('media.forGood'),
      yes: t('media.remove'),
      destructive: true,
    });
    if (agreed) draft.detach(id);
  };
  return (
    <View style={styles.tools}>
      <RoundButton
        glyph="arrow-up"
        variant="tinted"
        label={t('media.moveUp')}
        disabled={index === 0 && stretches[0] === ''}
        onPress={() => move(-1)}
      />
      <RoundButton
        glyph="arrow-down"
        variant="tinted"
        label={t('media.moveDown')}
        disabled={
          index === attachments.length - 1 && stretches[index + 1] === ''
        }
        onPress={() => move(1)}
      />
      <PushButton
        glyph="trash-outline"
        variant="danger"
        label={t('media.remove')}
        onPress={remove}
        style={styles.remove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  remove: {
    flexShrink: 1,
    minHeight: TOUCH,
    marginLeft: 'auto',
    borderRadius: corner.full,
  },
});
