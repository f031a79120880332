// The mic: it starts and stops dictation, and pulses with the voice.
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { corner, gap, hue, lift } from '../../constants/tokens';
import type { Dictation } from '../../dictation/dictation';
import { useView } from '../../hooks/useView';
import { Glyph } from '../common/Glyph';
import { Tappable } from '../common/Tappable';

const SIZE = 56;

interface Props {
  dictation: Dictation;
}

export const MicButton: React.FC<Props> = ({ dictation }) => {
  const { t } = useTranslation();
  const phase = useView(dictation, view => view.phase);
  const listening = phase === 'listening';
  const still = useReducedMotion();
  const level = useSharedValue(0);

  // Levels arrive with each audio buffer, and go straight to the animation.
  useEffect(() => {
    if (!listening) return undefined;
    const stop = dictation.levels.listen(value =>
      level.set(withTiming(value, { duration: 90 })),
    );
    return () => {
      stop();
      level.set(0);
    };
  }, [dictation, listening, level]);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.16 + level.get() * 0.2,
    transform: [{ scale: 1.14 + (still ? 0 : level.get() * 0.34) }],
  }));

  return (
    <View style={styles.room}>
      {listening && <Animated.View style={[styles.halo, pulse]} />}
      <Tappable
        testID="mic"
        role="switch"
        aria-checked={listening || phase === 'starting'}
        aria-label={t('dictation.mic')}
        onPress={() => dictation.toggle()}
        style={[styles.button, listening && styles.live]}
      >
        {listening || phase === 'idle' ? (
          <Glyph
            name={listening ? 'stop' : 'mic'}
            size={listening ? 22 : 28}
            colour={hue.onFill}
          />
        ) : (
          <ActivityIndicator aria-hidden color={hue.onFill} />
        )}
      </Tappable>
    </View>
  );
};

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    backgroundColor: hue.accent,
    ...lift.card,
  },
  room: { marginLeft: gap.xs },
  live: { backgroundColor: hue.danger },
  halo: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: corner.full,
    backgroundColor: hue.danger,
  },
});
