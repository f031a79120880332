// The card on top: it follows the finger and shows what letting go will do.
import React, { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { corner, gap, hue, lift } from '../../constants/tokens';
import { useCardSwipe, type CardSwipe } from '../../hooks/useCardSwipe';
import type { Verdict } from '../../store/review';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { TONES } from '../common/tones';
import { CardFace } from './CardFace';
import { VERDICT_NAMES, VERDICTS } from './verdicts';

interface StampProps extends Pick<CardSwipe, 'leaning'> {
  verdict: Verdict;
}

const VerdictStamp: React.FC<StampProps> = ({ verdict, leaning }) => {
  const { t } = useTranslation();
  const { glyph, tone, label } = VERDICTS[verdict];
  const { ground, ink } = TONES[tone];
  const fade = useAnimatedStyle(() => ({
    opacity: leaning.get().verdict === verdict ? leaning.get().strength : 0,
  }));
  return (
    <Animated.View
      testID={`stamp-${verdict}`}
      aria-hidden
      style={[styles.overlay, styles[verdict], fade]}
    >
      <View style={[styles.stamp, { backgroundColor: ground }]}>
        <Glyph name={glyph} colour={ink} />
        <Label variant="heading" colour={ink}>
          {t(label)}
        </Label>
      </View>
    </Animated.View>
  );
};

export type CardHandle = Pick<CardSwipe, 'fling'>;

interface Props {
  id: string;
  ref: React.Ref<CardHandle>;
  onGone: (verdict: Verdict) => void;
}

export const SwipeCard: React.FC<Props> = ({ id, ref, onGone }) => {
  const { gesture, style, leaning, fling } = useCardSwipe(onGone);
  useImperativeHandle(ref, () => ({ fling }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID="review-card" style={[styles.card, style]}>
        <View style={styles.face}>
          <CardFace id={id} />
        </View>
        {VERDICT_NAMES.map(verdict => (
          <VerdictStamp key={verdict} verdict={verdict} leaning={leaning} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: {
    flex: 1,
    borderRadius: corner.l,
    backgroundColor: hue.card,
    ...lift.card,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: gap.l,
    paddingTop: 72,
    pointerEvents: 'none',
  },
  // Each sits on the side of the card that stays on screen.
  seen: { alignItems: 'flex-start' },
  archive: { alignItems: 'flex-end' },
  favourite: { alignItems: 'center', justifyContent: 'flex-end' },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: corner.full,
    ...lift.floating,
  },
});
