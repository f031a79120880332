// Recording and playing sound, through the patched react-native-audio-recorder-player.
import { mkdir } from '@dr.pogodin/react-native-fs';
import AudioRecorderPlayer, {
  AVEncodingOption,
  type PlayBackType,
} from 'react-native-audio-recorder-player';
import { SOUND_TICK_MS } from '../constants/media';
import type { Player, Recorder } from '../types/media';
import { SCRATCH } from '../types/storage';
import { newId } from '../utils/ids';
import { absolutePath, fileUrl } from './paths';
import { keepScreenAwake } from './screenAwake';

/** About half a megabyte a minute. */
const SPEECH_FORMAT = {
  AVFormatIDKeyIOS: AVEncodingOption.aac,
  AVNumberOfChannelsKeyIOS: 1,
  AVEncoderBitRateKeyIOS: 64_000,
};
const SILENCE_DB = -160;

/** The patch adds `isPaused`. */
type PlayerEvent = PlayBackType & { isPaused?: boolean };

// The native module has one recorder and one player, and this object mirrors their state.
const device = new AudioRecorderPlayer();

export const recorder: Recorder = {
  async start({ onProgress, onInterrupted }) {
    const uri = fileUrl(`${SCRATCH}/${newId()}.m4a`);
    await mkdir(absolutePath(SCRATCH));
    await device.setSubscriptionDuration(SOUND_TICK_MS / 1000);
    await device.startRecorder(uri, SPEECH_FORMAT, true);
    // A phone that locked itself would end the recording.
    keepScreenAwake(true);
    let elapsedMs = 0;
    device.addRecordBackListener(event => {
      // A recorder that has stopped reports a position of zero.
      if (!event.isRecording) return onInterrupted();
      elapsedMs = event.currentPosition;
      onProgress({ elapsedMs, decibels: event.currentMetering ?? SILENCE_DB });
    });
    return {
      async stop() {
        device.removeRecordBackListener();
        keepScreenAwake(false);
        await device.stopRecorder();
        return {
          kind: 'audio',
          uri,
          name: 'recording.m4a',
          mime: 'audio/mp4',
          durationMs: elapsedMs,
        };
      },
    };
  },
};

async function stopPlaying(): Promise<void> {
  device.removePlayBackListener();
  // It rejects when the start had failed, and then there is nothing to stop.
  await device.stopPlayer().catch(() => {});
}

export const player: Player = {
  async play(uri, fromMs, { onProgress, onEnd }) {
    const seek = async (ms: number): Promise<void> => {
      await device.seekToPlayer(ms);
    };
    await device.setSubscriptionDuration(SOUND_TICK_MS / 1000);
    try {
      await device.startPlayer(uri, {});
      if (fromMs > 0) await seek(fromMs);
    } catch (error) {
      // Until it is stopped, the library believes that it is playing and ignores every start.
      await stopPlaying();
      throw error;
    }
    let started = false;
    device.addPlayBackListener((event: PlayerEvent) => {
      // It is also paused in the instant before it starts.
      started ||= !event.isPaused;
      const paused = event.isPaused && started;
      if (!paused && !event.isFinished)
        return onProgress(event.currentPosition);
      // The player also pauses at the end, just before it says that it has finished.
      onEnd(event.duration - event.currentPosition < SOUND_TICK_MS);
    });
    return { seek, stop: stopPlaying };
  },
};
