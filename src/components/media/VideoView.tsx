// A video: a plain tile until it plays, because a mounted player takes the microphone away.
import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { usePlaying } from '../../hooks/usePlaying';
import { clockFace } from '../../utils/duration';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';
import { frameOf, mediaStyles, nameOf, type MediaProps } from './looks';
import { ROW_TEXT } from './MediaRow';
import { VideoPlayer } from './VideoPlayer';

export const VideoView: React.FC<MediaProps> = ({
  attachment,
  uri,
  fills,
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

  return (
    <View style={[frameOf(fills, shape), styles.ground]}>
      {state === 'playing' && uri ? (
        <VideoPlayer
          uri={uri}
          gone={gone}
          onShape={setShape}
          onEnd={stop}
          onError={fail}
        />
      ) : (
        <>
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
              {state === 'failed'
                ? t('media.unplayable')
                : [nameOf(attachment), length].filter(Boolean).join(' · ')}
            </Label>
          </Tappable>
          <View style={mediaStyles.corner}>{accessory}</View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {
    backgroundColor: hue.scrim,
  },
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
