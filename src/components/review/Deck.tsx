// A round under way: its progress, the card on top, and a button for each swipe.
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue, lift } from '../../constants/tokens';
import type { Reviewing } from '../../hooks/useReview';
import { Label } from '../common/Label';
import { ProgressBar } from '../common/ProgressBar';
import { RoundButton } from '../common/RoundButton';
import { SwipeCard, type CardHandle } from './SwipeCard';
import { VERDICT_NAMES, VERDICTS } from './verdicts';

interface Props extends Pick<Reviewing, 'swipe'> {
  id: string;
  handled: number;
  left: number;
}

export const Deck: React.FC<Props> = ({ id, handled, left, swipe }) => {
  const { t } = useTranslation();
  const card = useRef<CardHandle>(null);
  const place = handled + 1;
  const total = handled + left;
  return (
    <View style={styles.deck}>
      <View style={styles.progress}>
        <View style={styles.fill}>
          <ProgressBar
            fraction={handled / total}
            label={t('review.progress', { place, total })}
          />
        </View>
        <Label testID="review-progress" variant="control" colour={hue.softInk}>
          {place} / {total}
        </Label>
      </View>
      <View style={styles.pile}>
        {left > 1 && <View style={styles.next} />}
        <SwipeCard
          key={id}
          ref={card}
          id={id}
          onGone={verdict => swipe(id, verdict)}
        />
      </View>
      <View style={styles.buttons}>
        {VERDICT_NAMES.map(verdict => {
          const { glyph, tone, label } = VERDICTS[verdict];
          return (
            <View key={verdict} style={styles.button}>
              <RoundButton
                glyph={glyph}
                variant={tone}
                size={52}
                label={t(label)}
                onPress={() => card.current?.fling(verdict)}
              />
              <Label
                aria-hidden
                variant="caption"
                colour={hue.softInk}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(label)}
              </Label>
            </View>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  deck: { flex: 1, paddingHorizontal: gap.m, overflow: 'hidden' },
  fill: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  pile: { flex: 1, zIndex: 1 },
  next: {
    position: 'absolute',
    top: gap.s,
    bottom: -gap.s,
    left: 12,
    right: 12,
    borderRadius: corner.l,
    backgroundColor: hue.well,
    ...lift.card,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: 20,
    paddingBottom: gap.s,
  },
  button: { flex: 1, alignItems: 'center', gap: gap.xs },
});
