// One attachment between the Editor's paragraphs, with the button that shows its tools.
import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue, lift } from '../../constants/tokens';
import type { Draft } from '../../journal/draft';
import { lastAddedTo } from '../../store/attachments';
import type { Attachment } from '../../types/model';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';
import { AttachmentView } from './AttachmentView';
import { BlockTools } from './BlockTools';
import { nameOf } from './looks';

interface Props {
  draft: Draft;
  attachment: Attachment;
  /** Scrolls the page, if need be, to a point this far below the top of the block. */
  reveal?: (block: View, depth: number) => void;
}

const Block: React.FC<Props> = ({ draft, attachment, reveal }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const block = useRef<View>(null);
  const { id } = attachment;
  useEffect(() => {
    const view = block.current;
    if (lastAddedTo(draft) === id)
      view?.measure((_x, _y, _width, height) => reveal?.(view, height));
  }, [draft, id, reveal]);
  const [moves, setMoves] = useState(0);
  useEffect(() => {
    if (moves > 0 && block.current) reveal?.(block.current, gap.xl);
  }, [moves, reveal]);

  const toggle = (
    <Tappable
      aria-label={t('media.options', { name: nameOf(attachment) })}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={styles.toggle}
    >
      <View style={styles.dot}>
        <Glyph
          name={open ? 'checkmark' : 'ellipsis-horizontal'}
          size={18}
          colour={hue.ink}
        />
      </View>
    </Tappable>
  );
  // The tools go above, beside their button: below a tall photo they could be off the screen.
  return (
    <View ref={block} testID="attachment" style={styles.block}>
      {open && (
        <BlockTools
          draft={draft}
          attachment={attachment}
          onMoved={() => setMoves(moves + 1)}
        />
      )}
      <AttachmentView attachment={attachment} accessory={toggle} />
    </View>
  );
};

/** Typing draws the Editor again, and must not draw 200 of these. */
export const AttachmentBlock: React.FC<Props> = React.memo(Block);

const styles = StyleSheet.create({
  block: { gap: gap.s, paddingVertical: gap.xs },
  toggle: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: corner.full,
    backgroundColor: hue.card,
    ...lift.card,
  },
});
