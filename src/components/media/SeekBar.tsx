// How far a recording has played. A tap jumps there, and VoiceOver steps through it.
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { corner, hue, TOUCH } from '../../constants/tokens';
import { clockFace } from '../../utils/duration';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP = 0.1;
const KNOB = 12;

interface Props {
  positionMs: number;
  lengthMs: number;
  onSeek: (ms: number) => void;
}

export const SeekBar: React.FC<Props> = ({ positionMs, lengthMs, onSeek }) => {
  const { t } = useTranslation();
  const width = useRef(1);
  const touched = useRef(0);
  const fraction = lengthMs > 0 ? Math.min(1, positionMs / lengthMs) : 0;
  const seek = (to: number): void => {
    if (Number.isFinite(to)) onSeek(Math.min(1, Math.max(0, to)) * lengthMs);
  };
  return (
    <Pressable
      role="slider"
      aria-label={t('media.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={t('media.positionOf', {
        position: clockFace(positionMs),
        length: clockFace(lengthMs),
      })}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        seek(fraction + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onPressIn={({ nativeEvent }) => (touched.current = nativeEvent.locationX)}
      onPress={() => seek(touched.current / width.current)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { flex: fraction }]} />
        <View style={styles.knob} />
        <View style={[styles.ahead, { flex: 1 - fraction }]} />
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH, justifyContent: 'center' },
  track: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  played: { height: 4, borderRadius: 2, backgroundColor: hue.accentInk },
  ahead: {
    height: 4,
    borderRadius: 2,
    backgroundColor: hue.softInk,
    opacity: 0.35,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: corner.full,
    backgroundColor: hue.accentInk,
  },
});
