// An idea's text and media inside a card, a page at a time. A tap turns the page.
import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { gap, hue, TOUCH, typeScale } from '../../constants/tokens';
import { paginate, type Block } from '../../journal/pagination';
import { toFlow } from '../../journal/stretches';
import type { Attachment, Idea } from '../../types/model';
import { Label } from '../common/Label';
import { LineMeasurer } from '../common/LineMeasurer';
import { MeasuredLines } from '../common/MeasuredLines';
import { RoundButton } from '../common/RoundButton';
import { AttachmentView } from '../media/AttachmentView';

const MEDIA_HEIGHTS = {
  photo: { height: 260, least: 110 },
  video: { height: 200, least: 150 },
  audio: { height: 64 },
  file: { height: 64 },
};
/** A short idea is set larger and near the middle, so that it holds the card. */
const SHORT = 140;
/** A longer title is paged with the text. */
const HEADING = 60;

interface Props {
  idea: Idea;
  attachments: Attachment[];
}

export const CardPages: React.FC<Props> = ({
  idea: { title, body },
  attachments,
}) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [measured, setMeasured] = useState<{
    texts: string[];
    lines: string[][];
  }>();
  const [turned, setTurned] = useState(0);

  const heading =
    title && title.length <= HEADING && !title.includes('\n')
      ? title
      : undefined;
  const flow = useMemo(() => {
    const {
      stretches: [first, ...rest],
      attachments: placed,
    } = toFlow(body, attachments);
    return {
      stretches: [title && !heading ? `${title}\n\n${first}` : first, ...rest],
      attachments: placed,
    };
  }, [title, heading, body, attachments]);
  const short = !title && body.length <= SHORT && attachments.length === 0;
  const { fontSize, lineHeight } = short ? typeScale.aside : typeScale.prose;
  const textStyle = useMemo(
    () => ({
      fontSize: fontSize * fontScale,
      lineHeight: Math.round(lineHeight * fontScale),
    }),
    [fontSize, lineHeight, fontScale],
  );

  const pages = useMemo(() => {
    if (!box || measured?.texts !== flow.stretches) return [];
    const blocks = measured.lines.flatMap(
      (lines, index): Block<Attachment | undefined>[] => {
        const item = flow.attachments[index];
        return [
          { tag: undefined, lines, lineHeight: textStyle.lineHeight },
          ...(item ? [{ tag: item, ...MEDIA_HEIGHTS[item.kind] }] : []),
        ];
      },
    );
    return paginate(blocks, box.height, 12);
  }, [box, measured, flow, textStyle]);
  const page = Math.min(turned, pages.length - 1);
  const inset =
    short && box && pages.length === 1
      ? (box.height - pages[0].used) * 0.42
      : 0;
  const turn = (step: number): void =>
    setTurned((page + step + pages.length) % pages.length);

  return (
    <>
      {heading && (
        <Label
          variant="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.heading}
        >
          {heading}
        </Label>
      )}
      <View
        testID="card-page"
        style={styles.page}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setBox(layout)
        }
      >
        {box && (
          <LineMeasurer
            texts={flow.stretches}
            textStyle={textStyle}
            width={box.width}
            onLines={lines => setMeasured({ texts: flow.stretches, lines })}
          />
        )}
        {pages.length > 1 && (
          <View aria-hidden style={styles.taps}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => turn(-1)}
              style={styles.tapBack}
            />
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => turn(1)}
              style={styles.tapOn}
            />
          </View>
        )}
        {box &&
          pages[page]?.parts.map(({ tag, lines = [], top, height }, index) => (
            <View
              key={tag?.id ?? index}
              style={[styles.part, !tag && styles.text, { top: top + inset }]}
            >
              {tag ? (
                <AttachmentView attachment={tag} height={height} />
              ) : (
                <MeasuredLines
                  testID="card-text"
                  lines={lines}
                  width={box.width}
                  style={[textStyle, styles.ink]}
                />
              )}
            </View>
          ))}
      </View>
      <View style={styles.pager}>
        {pages.length > 1 && (
          <>
            <RoundButton
              glyph="chevron-back"
              variant="bare"
              label={t('review.previousPage')}
              onPress={() => turn(-1)}
            />
            <Label
              variant="caption"
              colour={hue.softInk}
              maxFontSizeMultiplier={1.5}
            >
              {t('review.page', { page: page + 1, pages: pages.length })}
            </Label>
            <RoundButton
              glyph="chevron-forward"
              variant="bare"
              label={t('review.nextPage')}
              onPress={() => turn(1)}
            />
          </>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { marginHorizontal: 20, marginBottom: gap.s },
  page: { flex: 1, marginHorizontal: 20 },
  taps: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  tapBack: { flex: 1 },
  tapOn: { flex: 2 },
  part: { position: 'absolute', left: 0, right: 0 },
  text: { pointerEvents: 'none' },
  ink: { color: hue.ink, userSelect: 'none' },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    height: TOUCH,
  },
});
