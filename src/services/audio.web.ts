// Recording with MediaRecorder, and playing with an audio element.
import { SOUND_TICK_MS } from '../constants/media';
import type { Player, Recorder } from '../types/media';

function meterOf(stream: MediaStream): { read(): number; close(): void } {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    read() {
      analyser.getFloatTimeDomainData(samples);
      const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
      return 10 * Math.log10(energy / samples.length);
    },
    close: () => {
      void context.close();
    },
  };
}

export const recorder: Recorder = {
  async start({ onProgress, onInterrupted }) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const meter = meterOf(stream);
    const device = new MediaRecorder(stream);
    const recorded = new Promise<Blob>(done => {
      device.ondataavailable = event => done(event.data);
    });
    device.onstop = onInterrupted;
    device.start();
    const began = performance.now();
    const elapsed = (): number => performance.now() - began;
    const ticker = setInterval(
      () => onProgress({ elapsedMs: elapsed(), decibels: meter.read() }),
      SOUND_TICK_MS,
    );
    return {
      async stop() {
        const durationMs = elapsed();
        clearInterval(ticker);
        device.onstop = null;
        device.stop();
        stream.getTracks().forEach(track => track.stop());
        meter.close();
        const blob = await recorded;
        const [mime] = blob.type.split(';');
        return {
          kind: 'audio',
          uri: URL.createObjectURL(blob),
          name: `recording.${mime.split('/')[1]}`,
          mime,
          durationMs,
        };
      },
    };
  },
};

export const player: Player = {
  async play(uri, fromMs, { onProgress, onEnd }) {
    const audio = new Audio(uri);
    audio.currentTime = fromMs / 1000;
    await audio.play();
    audio.onpause = () => onEnd(audio.ended);
    audio.onerror = () => onEnd(false);
    const ticker = setInterval(
      () => onProgress(audio.currentTime * 1000),
      SOUND_TICK_MS,
    );
    return {
      async seek(ms) {
        audio.currentTime = ms / 1000;
      },
      async stop() {
        clearInterval(ticker);
        audio.onpause = audio.onerror = null;
        audio.pause();
      },
    };
  },
};
