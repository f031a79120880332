import { ScriptedSpeech } from '../../../standins/speech';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { chooseLocale, localeName } from '../languages';
import { rig, settle } from './rig';

const phaseOf = app => app.dictation.view().phase;

test('the phase follows the microphone', async () => {
  const app = rig();
  const phases = [];
  app.dictation.changes.listen(() => phases.push(phaseOf(app)));
  await app.mic();
  await app.mic();
  expect(app.speech.open).toBe(false);
  await app.final('');
  expect(phases).toEqual(['starting', 'listening', 'finishing', 'idle']);
});

test('a stop during the permission prompt never opens the microphone', async () => {
  const app = rig();
  app.dictation.toggle();
  app.dictation.toggle();
  await settle();
  expect([app.speech.runs, phaseOf(app), app.dictation.view().trouble]).toEqual(
    [0, 'idle', undefined],
  );
});

test('a start while finishing keeps the last words, then listens again', async () => {
  const app = rig();
  await app.mic();
  await app.partial('Write to');
  await app.mic();
  await app.mic();
  app.speech.emit({ type: 'result', text: 'Write to her.', kind: 'final' });
  app.speech.emit({ type: 'end' });
  await app.partial('Today');
  expect([app.input.text, app.speech.runs]).toEqual(['Write to her. Today', 2]);
});

test('a start that never answers is retried, then given up with a note', async () => {
  const speech = new ScriptedSpeech();
  const abandon = jest.fn();
  speech.start = () => ({ stop() {}, abandon });
  const app = rig('|', { speech });
  await app.mic();
  await app.wait(30_000);
  expect(abandon).toHaveBeenCalledTimes(5);
  expect(app.dictation.view()).toMatchObject({
    phase: 'idle',
    trouble: 'failed',
  });
});

test('a dead microphone starts another run, and the words stay', async () => {
  const app = rig();
  await app.mic();
  await app.emit({ type: 'level', value: 0.5 });
  await app.partial('Before.');
  await app.wait(3500);
  await app.partial('After.');
  expect([app.input.text, app.speech.runs]).toEqual(['Before. After.', 2]);
});

test('a run is not given up while a system prompt is showing', async () => {
  const app = rig();
  await app.mic();
  await app.emit({ type: 'level', value: 0 });
  app.dictation.setAppPhase('inactive');
  await app.wait(30_000);
  expect([app.speech.runs, app.speech.open]).toEqual([1, true]);
  app.dictation.setAppPhase('background');
  expect([app.speech.open, app.dictation.view().trouble]).toEqual([
    false,
    'interrupted',
  ]);
});

test('silence never stops it, however quickly it is reported', async () => {
  const app = rig();
  await app.mic();
  for (let run = 0; run < 50; run++) await app.error(1110);
  await app.wait(500);
  expect([phaseOf(app), app.speech.runs]).toEqual(['listening', 51]);
});

test('a stop during a backoff leaves the microphone closed', async () => {
  const app = rig();
  await app.mic();
  await app.error(1101);
  await app.mic();
  await app.wait(5000);
  expect([app.speech.runs, phaseOf(app)]).toEqual([1, 'idle']);
});

test.each([
  [102, 'noModel'],
  [201, 'switchedOff'],
  [1700, 'notAuthorised'],
])('error %i stops it as %s', async (code, trouble) => {
  const app = rig();
  await app.mic();
  await app.error(code);
  expect(app.dictation.view()).toMatchObject({ phase: 'idle', trouble });
});

test('a change of language while listening keeps the last words and goes on', async () => {
  const app = rig();
  await app.mic();
  await app.partial('Hello');
  app.dictation.setLocale('zh-CN');
  app.speech.emit({ type: 'result', text: 'Hello there.', kind: 'final' });
  app.speech.emit({ type: 'end' });
  await app.partial('你好');
  expect([app.input.text, app.speech.locale]).toEqual([
    'Hello there.你好',
    'zh-CN',
  ]);
});

test('another user of sound waits for the last words', async () => {
  const app = rig();
  await app.mic();
  await app.partial('Almost');
  let heard;
  app.sound.take(() => {}).then(() => (heard = app.saves.at(-1).body));
  await settle();
  expect([heard, app.speech.open]).toEqual([undefined, false]);
  await app.final('Almost done.');
  await settle();
  expect(heard).toBe('Almost done.');
});

test('words that wait for the typing to pause are saved meanwhile, and written on leaving', async () => {
  const app = rig();
  await app.mic();
  app.input.type('T').deliver();
  await app.partial('Spoken');
  for (const key of 'yping') {
    app.input.type(key).deliver();
    await app.wait(300);
  }
  expect([app.input.text, app.saves.at(-1).body]).toEqual([
    'Typing',
    'Typing spoken',
  ]);
  const left = app.dictation.dispose();
  app.input.type('!').deliver();
  await app.final('Spoken words.');
  await left;
  expect(app.draft.content().body).toBe('Typing! Spoken words.');
});

test('with the title focused, words go to the title on one line', async () => {
  const app = rig('Plan|', { field: 'title' });
  await app.mic();
  await app.settled('For\nspring');
  expect(app.draft.content()).toMatchObject({
    title: 'Plan for spring',
    body: '',
  });
});

test('a full idea stops dictation with a note and keeps its text', async () => {
  const text = 'word '.repeat(MAX_TEXT_LENGTH / 5);
  const app = rig(`${text}|`);
  await app.mic();
  await app.partial('More');
  expect([
    app.input.text === text,
    app.speech.open,
    app.dictation.view().trouble,
  ]).toEqual([true, false, 'full']);
});

test('undo follows edits made before, between and after the phrases', async () => {
  const app = rig('Start.| End.');
  await app.mic();
  await app.settled('First.');
  app.input.select(0).deliver();
  await app.wait(1500);
  await app.settled('Second.');
  app.input
    .select(14)
    .type('!')
    .select(app.input.text.length)
    .type('!')
    .deliver();
  expect(app.input.text).toBe('Second. Start.! First. End.!');
  app.dictation.undo();
  app.dictation.undo();
  expect(app.input.text).toBe('Start.! End.!');
});

test('a phrase that the user has corrected is not undone', async () => {
  const app = rig();
  await app.mic();
  await app.settled('Call Jon.');
  app.input.select(7).type('h').deliver();
  expect(app.dictation.view().canUndo).toBe(false);
});

test('words heard before a selection was made do not replace it', async () => {
  const app = rig('Buy milk|');
  await app.mic();
  app.input.type(',').deliver();
  await app.partial('Fresh');
  app.input.select(0, 3).deliver();
  await app.wait(700);
  expect(app.input.text).toBe('Buy fresh milk,');
});

test.each(['明天去买菜', '明天'])(
  'a change event that only repeats %s changes nothing',
  async text => {
    const app = rig();
    await app.mic();
    await app.partial('明天');
    await app.partial('明天去买菜');
    app.input.mirror.changed(text);
    expect(app.draft.textOf(0)).toBe('明天去买菜');
  },
);

test('a refused paste leaves the text and its selection as they were', () => {
  const { input } = rig('Keep [these] words');
  input.type('x'.repeat(MAX_TEXT_LENGTH)).deliver();
  input.type('those').deliver();
  expect(input.text).toBe('Keep those words');
});

describe('a keystroke that races a write', () => {
  test.each([
    ['typing', input => input.type('!'), 'Buy milk and!'],
    ['two keys', input => input.type(',').type(' '), 'Buy milk and, '],
    ['deleting', input => input.backspace(), 'Buy mil and'],
    ['typing elsewhere', input => input.select(0).type('>'), '>Buy milk and'],
  ])('%s keeps both', async (_name, press, wanted) => {
    const app = rig();
    await app.mic();
    await app.partial('Buy milk');
    press(app.input);
    await app.partial('Buy milk and');
    app.input.deliver();
    expect([app.input.text, app.draft.textOf(0)]).toEqual([wanted, wanted]);
  });
});

test('the language starts from the app’s, and a choice is remembered while it is offered', () => {
  const offered = ['de-DE', 'en-AU', 'en-GB', 'en-US', 'zh-CN', 'zh-TW'];
  expect(chooseLocale(offered, undefined, 'en', 'en-GB')).toBe('en-GB');
  expect(chooseLocale(offered, undefined, 'en', 'fr-FR')).toBe('en-US');
  expect(chooseLocale(offered, 'ja-JP', 'zh', 'zh-Hans-SG')).toBe('zh-CN');
  expect(chooseLocale(offered, 'de-DE', 'zh', 'zh-CN')).toBe('de-DE');
  expect(chooseLocale([], undefined, 'en', 'en-US')).toBeUndefined();
  expect(['de-DE', 'en-GB'].map(locale => localeName(locale, offered))).toEqual(
    ['Deutsch', 'English (GB)'],
  );
});
