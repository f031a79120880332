// One idea in a list: its cabinet's tile, its opening or its match, its date and its media.
import { useNavigation } from '@react-navigation/native';
import React, { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { useShownIdea } from '../../hooks/useShownIdea';
import { rowTextOf, type Span } from '../../journal/snippet';
import { dateLabel, timeLabel } from '../../locales/dates';
import { Glyph } from '../common/Glyph';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { MEDIA_GLYPHS, MEDIA_KINDS } from './mediaGlyphs';
import { SwipeRow } from './SwipeRow';

interface Props {
  id: string;
  /** Folded search terms to mark. */
  terms?: string[];
  /** Whether the row gives the date, or only the time. */
  dated: boolean;
}

const drawn = (spans: Span[]): React.ReactNode =>
  spans.map(({ text, lit }, index) =>
    lit ? (
      <Text key={index} testID="match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

const plain = (spans: Span[]): string => spans.map(({ text }) => text).join('');

export const IdeaRow: React.FC<Props> = memo(({ id, terms, dated }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idea, attachments, glyph, colour, cabinet } = useShownIdea(id);
  const text = useMemo(() => idea && rowTextOf(idea, terms), [idea, terms]);
  if (!idea || !text) return null;

  const [first] = attachments;
  const mediaName =
    first &&
    (first.kind === 'file' ? first.name : t(`common.kinds.${first.kind}`));
  const heading =
    text.heading.length > 0
      ? text.heading
      : [{ text: mediaName ?? t('editor.body') }];
  const kinds = MEDIA_KINDS.filter(kind =>
    attachments.some(item => item.kind === kind),
  );
  const when = [(dated ? dateLabel : timeLabel)(idea.createdAt), cabinet?.name]
    .filter(Boolean)
    .join(' · ');
  const spoken = [
    plain(heading),
    plain(text.detail),
    when,
    ...kinds.map(kind => t(`common.kinds.${kind}`)),
    idea.favourite && t('editor.favourite'),
  ];

  return (
    <SwipeRow
      idea={idea}
      label={spoken.filter(Boolean).join(', ')}
      onOpen={() => navigation.navigate('Editor', { ideaId: id })}
    >
      <GlyphTile glyph={glyph} colour={colour} />
      <View style={styles.lines}>
        <Label
          variant="strong"
          numberOfLines={text.detail.length > 0 && !terms ? 1 : 2}
        >
          {drawn(heading)}
        </Label>
        {text.detail.length > 0 && (
          <Label
            variant="detail"
            colour={hue.softInk}
            numberOfLines={terms ? 2 : 1}
          >
            {drawn(text.detail)}
          </Label>
        )}
        <View style={styles.facts}>
          <Label
            variant="caption"
            colour={hue.softInk}
            numberOfLines={1}
            style={styles.when}
          >
            {when}
          </Label>
          {kinds.map(kind => (
            <Glyph key={kind} name={MEDIA_GLYPHS[kind]} size={14} />
          ))}
          {idea.favourite && <Glyph name="star" size={14} colour={hue.star} />}
        </View>
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  when: { flexShrink: 1 },
  match: { backgroundColor: hue.highlight, color: hue.ink },
});
