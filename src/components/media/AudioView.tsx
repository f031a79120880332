// A recording, which plays where it stands.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hue } from '../../constants/tokens';
import { useAudioClip } from '../../hooks/useAudioClip';
import { clockFace } from '../../utils/duration';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import type { MediaProps } from './looks';
import { MediaRow, ROW_TEXT } from './MediaRow';
import { SeekBar } from './SeekBar';

export const AudioView: React.FC<MediaProps> = ({
  attachment,
  uri,
  accessory,
}) => {
  const { t } = useTranslation();
  const { isOn, failed, positionMs, start, stop, seek } = useAudioClip(uri);
  const lengthMs = Math.max(attachment.durationMs ?? 0, positionMs);
  return (
    <MediaRow accessory={accessory}>
      <RoundButton
        glyph={isOn ? 'pause' : 'play'}
        variant="filled"
        label={t(isOn ? 'media.pause' : 'media.play')}
        onPress={isOn ? stop : start}
      />
      {failed ? (
        <Label role="alert" variant="detail" style={styles.why} {...ROW_TEXT}>
          {t('media.unplayable')}
        </Label>
      ) : (
        <>
          <SeekBar positionMs={positionMs} lengthMs={lengthMs} onSeek={seek} />
          <Label
            variant="control"
            colour={hue.softInk}
            style={styles.time}
            {...ROW_TEXT}
          >
            {clockFace(isOn || positionMs > 0 ? positionMs : lengthMs)}
          </Label>
        </>
      )}
    </MediaRow>
  );
};

const styles = StyleSheet.create({
  why: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
