// What dictation is doing, and for how long. VoiceOver skips it, so that it is not dictated back.
import React, { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hue } from '../../constants/tokens';
import type { Dictation } from '../../dictation/dictation';
import { useServices } from '../../hooks/runtime';
import { useView } from '../../hooks/useView';
import { clockFace } from '../../utils/duration';
import { Label } from '../common/Label';

interface Props {
  dictation: Dictation;
}

export const DictationStatus: React.FC<Props> = ({ dictation }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { phase, since } = useView(dictation, view => view);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (since === undefined) return undefined;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [since]);

  return (
    <View testID="dictation-status" aria-hidden style={styles.status}>
      {phase !== 'idle' && (
        <Label
          variant="control"
          colour={phase === 'listening' ? hue.dangerInk : hue.softInk}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`dictation.${phase}`)}
        </Label>
      )}
      {since !== undefined && (
        <Label
          variant="caption"
          colour={hue.softInk}
          maxFontSizeMultiplier={1.3}
          style={styles.time}
        >
          {clockFace(clock.now() - since)}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flex: 1, alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
