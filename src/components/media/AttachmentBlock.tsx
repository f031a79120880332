// One attachment between the Editor's paragraphs, with the button that shows its tools.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue, lift } from '../../constants/tokens';
import type { Draft } from '../../journal/draft';
import type { Attachment } from '../../types/model';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';
import { AttachmentView } from './AttachmentView';
import { BlockTools } from './BlockTools';
import { nameOf } from './looks';

interface Props {
  draft: Draft;
  attachment: Attachment;
}

const Block: React.FC<Props> = ({ draft, attachment }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const toggle = (
    <Tappable
      aria-label={t('media.options', { name: nameOf(attachment) })}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={styles.toggle}
    >
      <View style={styles.dot}>
        <Glyph
          name={open ? 'close' : 'ellipsis-horizontal'}
          size={18}
          colour={hue.ink}
        />
      </View>
    </Tappable>
  );
  // The tools go above, beside their button: below a tall photo they could be off the screen.
  return (
    <View testID="attachment" style={styles.block}>
      {open && <BlockTools draft={draft} attachment={attachment} />}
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
