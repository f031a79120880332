import fs from 'node:fs';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fakeFileSystem } from './fixtures/fileSystem';

const disk = fakeFileSystem();
/** The state of the patched RNAudioRecorderPlayer.swift, whose refusals follow. */
const phone = {};
const refuse = () => Promise.reject(new Error('Refused'));
Object.assign(NativeModules, {
  ReactNativeFs: disk.module,
  JournalModule: { keepScreenAwake: on => (phone.awake = on) },
  RNAudioRecorderPlayer: {
    addListener() {},
    removeListeners() {},
    setSubscriptionDuration() {},
    async startRecorder(uri, format, metering) {
      if (phone.onCall) return refuse();
      fs.writeFileSync(new URL(uri), 'sound');
      phone.recording = { format, metering };
    },
    stopRecorder: async () =>
      phone.recording ? (phone.recording = undefined) : refuse(),
    startPlayer: async uri =>
      uri.includes('missing') ? refuse() : (phone.playing = { uri, at: 0 }),
    seekToPlayer: async ms =>
      phone.playing ? (phone.playing.at = ms) : refuse(),
    stopPlayer: async () =>
      phone.playing ? (phone.playing = undefined) : refuse(),
  },
});
const { player, recorder } = require('../audio');

afterEach(disk.erase);

describe('the recorder', () => {
  const tick = (currentPosition, isRecording = true) =>
    DeviceEventEmitter.emit('rn-recordback', {
      isRecording,
      currentPosition,
      currentMetering: -20,
    });
  const listener = () => ({ onProgress: jest.fn(), onInterrupted: jest.fn() });

  test('records AAC into the scratch folder, with the screen awake until it stops', async () => {
    const heard = listener();
    const recording = await recorder.start(heard);
    expect(phone).toMatchObject({
      awake: true,
      recording: { format: { AVFormatIDKeyIOS: 'aac' }, metering: true },
    });
    tick(5000);
    const captured = await recording.stop();
    tick(5100);
    expect(heard.onProgress.mock.calls).toEqual([
      [{ elapsedMs: 5000, decibels: -20 }],
    ]);
    expect(captured).toMatchObject({ kind: 'audio', durationMs: 5000 });
    expect(captured.uri).toMatch(/\/tmp\/scratch\/[\w-]+\.m4a$/);
    expect(fs.readFileSync(new URL(captured.uri), 'utf8')).toBe('sound');
    expect(phone).toMatchObject({ awake: false, recording: undefined });
  });

  test('keeps the length that it had reached when a call came', async () => {
    const heard = listener();
    const recording = await recorder.start(heard);
    tick(1200);
    tick(0, false);
    expect(heard.onInterrupted).toHaveBeenCalledTimes(1);
    expect((await recording.stop()).durationMs).toBe(1200);
  });

  test('starts again after a refusal, each time into a new file', async () => {
    phone.onCall = true;
    await expect(recorder.start(listener())).rejects.toThrow('Refused');
    expect(phone.awake).toBeFalsy();
    phone.onCall = false;
    await (await recorder.start(listener())).stop();
    await (await recorder.start(listener())).stop();
    expect(fs.readdirSync(`${disk.root}/tmp/scratch`)).toHaveLength(2);
  });
});

describe('the player', () => {
  const tick = (currentPosition, rest) =>
    DeviceEventEmitter.emit('rn-playback', {
      currentPosition,
      duration: 5000,
      isFinished: false,
      isPaused: false,
      ...rest,
    });
  async function play(fromMs = 0, uri = 'file:///a.m4a') {
    const heard = [];
    const playback = await player.play(uri, fromMs, {
      onProgress: ms => heard.push(ms),
      onEnd: finished => heard.push(finished ? 'finished' : 'paused'),
    });
    return { heard, ...playback };
  }

  test('plays from a place, seeks, and is silent once stopped', async () => {
    const { heard, seek, stop } = await play(2000);
    expect(phone.playing).toEqual({ uri: 'file:///a.m4a', at: 2000 });
    tick(2100);
    await seek(500);
    expect(phone.playing.at).toBe(500);
    await stop();
    tick(600);
    expect([heard, phone.playing]).toEqual([[2100], undefined]);
  });

  test.each([
    ['its end', 5000, { isFinished: true, isPaused: undefined }, 'finished'],
    ['the pause just before its end', 4990, { isPaused: true }, 'finished'],
    ['a call or a lost headset', 3000, { isPaused: true }, 'paused'],
  ])('reports %s', async (_name, position, event, expected) => {
    const { heard, stop } = await play();
    tick(100);
    tick(position, event);
    await stop();
    expect([heard, phone.playing]).toEqual([[100, expected], undefined]);
  });

  test.each([0, 2000])(
    'does not take the instant before it starts from %i ms for a pause',
    async fromMs => {
      const { heard, stop } = await play(fromMs);
      tick(fromMs, { isPaused: true });
      tick(fromMs + 100);
      await stop();
      expect(heard).toEqual([fromMs, fromMs + 100]);
    },
  );

  test('plays the next file after one that it could not', async () => {
    await expect(play(0, 'file:///missing.m4a')).rejects.toThrow('Refused');
    const { stop } = await play();
    expect(phone.playing.uri).toBe('file:///a.m4a');
    await stop();
  });
});
