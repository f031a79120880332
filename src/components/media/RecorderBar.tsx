// Takes the place of the Editor's bar while recording: the time, the voice's level, and Stop.
import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { corner, gap, hue } from '../../constants/tokens';
import type { Attaching } from '../../hooks/useAttaching';
import { useConfirm } from '../../hooks/useConfirm';
import { clockFace } from '../../utils/duration';
import { DockBar } from '../common/DockBar';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import { ROW_TEXT } from './MediaRow';

const BARS = 40;
/** A quiet room. Anything below it is drawn as silence. */
const FLOOR_DB = -55;
const SHORTEST = 3;
const TALLEST = 30;

const barHeight = (decibels: number): number =>
  Math.max(SHORTEST, Math.min(1, 1 - decibels / FLOOR_DB) * TALLEST);

interface Props {
  attaching: Attaching;
}

export const RecorderBar: React.FC<Props> = ({
  attaching: { progress, finishRecording, throwRecordingAway },
}) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const still = useReducedMotion();
  const [heard, setHeard] = useState({
    elapsedMs: 0,
    bars: new Array<number>(BARS).fill(SHORTEST),
  });
  useEffect(
    () =>
      progress.listen(({ elapsedMs, decibels }) =>
        setHeard(({ bars }) => ({
          elapsedMs,
          // With Reduce Motion only the newest bar moves, and nothing slides past.
          bars: still
            ? [...bars.slice(0, -1), barHeight(decibels)]
            : [...bars.slice(1), barHeight(decibels)],
        })),
      ),
    [progress, still],
  );
  const throwAway = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('media.throwAwayAsk'),
      message: t('media.forGood'),
      yes: t('media.throwAwayYes'),
      destructive: true,
    });
    if (agreed) throwRecordingAway();
  };
  const time = clockFace(Math.floor(heard.elapsedMs / 1000) * 1000);

  return (
    <DockBar testID="recorder">
      <RoundButton
        glyph="trash-outline"
        label={t('media.throwAway')}
        onPress={throwAway}
      />
      <View
        accessible
        role="timer"
        aria-label={`${t('media.recording')} ${time}`}
        style={styles.meter}
      >
        <View style={styles.light} />
        <Label
          variant="strong"
          colour={hue.dangerInk}
          style={styles.time}
          {...ROW_TEXT}
        >
          {time}
        </Label>
        <View style={styles.levels}>
          {heard.bars.map((height, index) => (
            <View key={index} style={[styles.level, { height }]} />
          ))}
        </View>
      </View>
      <RoundButton
        testID="stop-recording"
        glyph="stop"
        variant="filled"
        size={56}
        label={t('media.finishRecording')}
        onPress={finishRecording}
        style={styles.stop}
      />
    </DockBar>
  );
};

const styles = StyleSheet.create({
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    height: 44,
    paddingHorizontal: 14,
    borderRadius: corner.full,
    backgroundColor: hue.dangerWash,
  },
  light: {
    width: 10,
    height: 10,
    borderRadius: corner.full,
    backgroundColor: hue.danger,
  },
  time: { fontVariant: ['tabular-nums'] },
  levels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  level: { width: 3, borderRadius: 2, backgroundColor: hue.dangerInk },
  stop: { backgroundColor: hue.danger },
});
