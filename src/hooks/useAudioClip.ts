import { useRef, useState } from 'react';
import type { Playback } from '../types/media';
import { useServices } from './runtime';
import { usePlaying, type Playing } from './usePlaying';

export interface AudioClip extends Playing {
  positionMs: number;
  seek(ms: number): void;
}

/** A pause gives up the speaker and keeps only the place. */
export function useAudioClip(uri: string | undefined): AudioClip {
  const { player } = useServices().media;
  const [positionMs, showPosition] = useState(0);
  const place = useRef(0);
  const playback = useRef<Playback>(undefined);
  const moveTo = (ms: number): void => showPosition((place.current = ms));

  const playing = usePlaying(async turn => {
    if (!uri) return;
    playback.current = await player.play(uri, place.current, {
      onProgress: moveTo,
      onEnd(finished) {
        if (finished) moveTo(0);
        turn.end();
      },
    });
    await turn.ended;
    const { stop } = playback.current;
    playback.current = undefined;
    await stop();
  });

  return {
    ...playing,
    positionMs,
    seek(ms) {
      moveTo(ms);
      playback.current?.seek(ms).catch(playing.stop);
    },
  };
}
