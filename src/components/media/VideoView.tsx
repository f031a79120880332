// A video: a plain tile until it plays, because a mounted player takes the microphone away.
import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { usePlaying } from '../../hooks/usePlaying';
import { clockFace } from '../../utils/duration';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import { Tappable } from '../common/Tappable';
import { mediaStyles, nameOf, ratioOf, type MediaProps } from './looks';
import { MediaRow, ROW_TEXT } from './MediaRow';
import { VideoPlayer } from './VideoPlayer';

export const VideoView: React.FC<MediaProps> = ({
  attachment,
  uri,
  height,
  accessory,
}) => {
  const { t } = useTranslation();
  const [state, setState] = useState<'tile' | 'playing' | 'failed'>('tile');
  const [shape, setShape] = useState({});
  const gone = useRef<Promise<void>>(undefined);
  const { isOn, start, stop } = usePlaying(async turn => {
    setState('playing');
    await turn.ended;
    setState(now => (now === 'failed' ? now : 'tile'));
    // The next user of sound starts only after the player has left the screen.
    await gone.current;
  });
  const fail = (): void => {
    setState('failed');
    stop();
  };
  const length = attachment.durationMs ? clockFace(attachment.durationMs) : '';
  const caption = [nameOf(attachment), length].filter(Boolean).join(' · ');
  const frame = [
    mediaStyles.frame,
    styles.ground,
    height === undefined ? { aspectRatio: ratioOf(shape) } : { height },
  ];

  // The system's controls take every corner of a player, so the accessory moves below it.
  if (state === 'playing' && uri)
    return (
      <View style={styles.withStrip}>
        <View style={frame}>
          <VideoPlayer
            uri={uri}
            gone={gone}
            onShape={setShape}
            onEnd={stop}
            onError={fail}
          />
        </View>
        {accessory && (
          <MediaRow accessory={accessory}>
            <RoundButton
              glyph="stop"
              variant="filled"
              label={t('media.stopVideo')}
              onPress={stop}
            />
            <Label variant="control" {...ROW_TEXT}>
              {caption}
            </Label>
          </MediaRow>
        )}
      </View>
    );
  return (
    <View style={frame}>
      <Tappable
        aria-label={t('media.playVideo', { length })}
        onPress={() => isOn || start()}
        style={styles.tile}
      >
        <View style={styles.play}>
          <Glyph name="play" size={26} colour={hue.onFill} />
        </View>
        <Label
          variant="control"
          colour={hue.onFill}
          style={styles.caption}
          {...ROW_TEXT}
        >
          {state === 'failed' ? t('media.unplayable') : caption}
        </Label>
      </Tappable>
      <View style={mediaStyles.corner}>{accessory}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: hue.scrim },
  withStrip: { gap: gap.xs },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    paddingLeft: 3,
    borderRadius: corner.full,
    backgroundColor: hue.accent,
  },
  caption: { position: 'absolute', left: 12, bottom: gap.s },
});
