import fc from 'fast-check';
import { fakeVoice } from './fixtures/voice';

const END = { type: 'end' };
const error = code => ({ type: 'error', code });
const said = (text, kind = 'partial') => ({ type: 'result', text, kind });
const settle = () => new Promise(setImmediate);

function phone(installed = voice => voice.module) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const voice = fakeVoice((name, body) => DeviceEventEmitter.emit(name, body));
  const prompts = [];
  NativeModules.Voice = installed(voice);
  NativeModules.RNPermissions = {
    request: name =>
      new Promise((answer, fail) => prompts.push({ name, answer, fail })),
  };
  const { speech } = require('../speech');
  const start = (locale = 'en-US') => {
    const heard = [];
    const run = speech.start(locale, {
      onOpen: () => heard.push('open'),
      onEvent: event => heard.push(event),
    });
    return { run, heard };
  };
  return { speech, voice, prompts, start };
}

test('lists the on-device languages without a prompt', async () => {
  const { speech, prompts } = phone();
  expect(await speech.locales()).toEqual(['en-US', 'zh-CN']);
  expect(prompts).toEqual([]);
});

test('an empty list is asked for again, and a known one answers while it is refreshed', async () => {
  const { speech, voice } = phone();
  const answers = [];
  voice.module.onDeviceLocales = () => new Promise(done => answers.push(done));
  for (const tags of [[], ['en-US']]) {
    const both = Promise.all([speech.locales(), speech.locales()]);
    answers.shift()(tags);
    expect(await both).toEqual([tags, tags]);
  }
  expect(await speech.locales()).toEqual(['en-US']);
  expect(answers).toHaveLength(1);
  answers[0](['en-US', 'zh-CN']);
  await settle();
  expect(await speech.locales()).toEqual(['en-US', 'zh-CN']);
});

test('access asks for the microphone alone', async () => {
  const { speech, prompts } = phone();
  const access = speech.requestAccess();
  prompts[0].answer('granted');
  expect(await access).toBe(true);
  expect(prompts.map(({ name }) => name)).toEqual([
    'ios.permission.MICROPHONE',
  ]);
});

test('a run passes on its events in order, and the last words after stop', () => {
  const { voice, start } = phone();
  const { run, heard } = start('zh-CN');
  const level = { type: 'level', value: 0.5 };
  expect(heard).toEqual([]);
  [level, said('你'), said('你好', 'settled')].forEach(voice.report);
  run.stop();
  expect(voice.microphoneOpen).toBe(false);
  [said('你好。', 'final'), END].forEach(voice.report);
  voice.flush();
  expect(voice.starts.map(({ locale }) => locale)).toEqual(['zh-CN']);
  expect(heard.filter(event => event !== 'open')).toEqual([
    level,
    said('你'),
    said('你好', 'settled'),
    said('你好。', 'final'),
    END,
  ]);
  expect(voice.listeners).toBe(0);
});

test('events of an abandoned run that were on their way reach nobody', () => {
  const { voice, start } = phone();
  const first = start();
  voice.report(said('old'));
  voice.fail(1107);
  first.run.abandon();
  const second = start();
  voice.report(said('new'));
  voice.flush();
  expect(first.heard).toEqual([]);
  expect(second.heard).toEqual(['open', said('new')]);
});

test('stopping or abandoning an old run leaves the new one listening', () => {
  const { voice, start } = phone();
  const first = start();
  start();
  first.run.stop();
  first.run.abandon();
  expect(voice.microphoneOpen).toBe(true);
});

test('a start that never answers can be abandoned, and the next one works', () => {
  const { voice, start } = phone();
  voice.answers.push('silence');
  const first = start();
  voice.flush();
  first.run.abandon();
  expect(voice.microphoneOpen).toBe(false);
  const second = start();
  voice.flush();
  expect([first.heard, second.heard]).toEqual([[], ['open']]);
});

test('a run that was stopped before it opened never claims to be open', () => {
  const { voice, start } = phone();
  const { run, heard } = start();
  run.stop();
  voice.report(END);
  voice.flush();
  expect(heard).toEqual([END]);
});

test.each([102, 201, 1110, 1107])('error %i is passed on unasked', code => {
  const { voice, start, prompts } = phone();
  voice.answers.push(code);
  const { heard } = start();
  voice.flush();
  expect(heard).toEqual([error(code), END]);
  expect(prompts).toEqual([]);
});

describe('error 1700', () => {
  function asking() {
    const { voice, start, prompts } = phone();
    const started = start();
    voice.fail(1700);
    voice.flush();
    const answer = async how => {
      how(prompts[0]);
      await settle();
      voice.flush();
    };
    return { voice, prompts, answer, ...started };
  }
  const grant = prompt => prompt.answer('granted');

  test('asks for the speech permission and goes on as the same run', async () => {
    const { voice, prompts, answer, heard } = asking();
    await answer(grant);
    voice.report(said('hello'));
    voice.flush();
    expect(prompts[0].name).toBe('ios.permission.SPEECH_RECOGNITION');
    expect(heard).toEqual(['open', said('hello')]);
  });

  test('is passed on when the retry meets it too', async () => {
    const { voice, prompts, answer, heard } = asking();
    voice.answers.push(1700);
    await answer(grant);
    expect(heard).toEqual(['open', error(1700), END]);
    expect([prompts.length, voice.starts.length]).toEqual([1, 2]);
  });

  test.each([
    ['is refused', prompt => prompt.answer('blocked')],
    ['fails', prompt => prompt.fail(new Error('no handler'))],
  ])('is passed on when the request %s', async (_, how) => {
    const { voice, answer, heard } = asking();
    await answer(how);
    expect(heard).toEqual(['open', error(1700), END]);
    expect(voice.starts).toHaveLength(1);
  });

  test.each([
    ['stop', ['open', END]],
    ['abandon', ['open']],
  ])('after %s, granting does not reopen the microphone', async (act, all) => {
    const { voice, answer, run, heard } = asking();
    run[act]();
    await answer(grant);
    expect(voice.microphoneOpen).toBe(false);
    expect(heard).toEqual(all);
  });
});

test.each([
  ['a missing native module', () => undefined],
  [
    'a native module built without the patch',
    ({ module: { addListener, removeListeners } }) => ({
      addListener,
      removeListeners,
      startSpeech() {
        throw new Error('Sound could have left the phone');
      },
    }),
  ],
])('%s has no languages and cannot dictate', async (_, installed) => {
  const { speech, start } = phone(installed);
  const { heard } = start();
  expect(heard).toEqual([]);
  expect(await speech.locales()).toEqual([]);
  await settle();
  expect(heard).toEqual([error(102), END]);
});

test('under rapid taps and faults, each run hears only its own words and the microphone ends closed', async () => {
  const { voice, start, prompts } = phone();
  const step = fc.constantFrom(
    ...'start start stop abandon speak speak flush flush 1700 1110 end granted blocked'.split(
      ' ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10 }), async steps => {
      const runs = [];
      const giveUp = () => {
        const last = runs.at(-1);
        if (last) last.heardWhenDropped ??= last.heard.length;
      };
      for (const name of ['start', ...steps]) {
        if (name === 'start' || name === 'abandon') giveUp();
        if (name === 'start') runs.push(start());
        else if (name === 'stop' || name === 'abandon') {
          runs.at(-1).run[name]();
          runs.at(-1).closed = true;
        } else if (name === 'speak') voice.report(said(`${runs.length - 1}`));
        else if (name === 'flush') voice.flush();
        else if (name === 'end') voice.report(END);
        else if (Number(name)) voice.fail(Number(name));
        else prompts.splice(0).forEach(prompt => prompt.answer(name));
        await settle();
        if (runs.at(-1).closed) expect(voice.microphoneOpen).toBe(false);
      }
      giveUp();
      runs.at(-1).run.abandon();
      voice.flush();
      expect([voice.microphoneOpen, voice.listeners]).toEqual([false, 0]);
      runs.forEach(({ heard, heardWhenDropped }, index) => {
        expect(heard).toHaveLength(heardWhenDropped);
        expect(heard.slice(1)).not.toContain('open');
        expect(heard.slice(0, -1)).not.toContainEqual(END);
        expect(heard.filter(({ text }) => text && +text !== index)).toEqual([]);
      });
    }),
  );
});
