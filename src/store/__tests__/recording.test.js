import fc from 'fast-check';
import { deleteIdea } from '../ideas';
import { recordInto } from '../recording';
import { inTurn } from '../turns';
import { mediaApp, settle } from './fixtures/mediaApp';

let app;
let editor;
let lives;
const begin = () =>
  app.act(
    recordInto('a', { onLive: live => lives.push(live), onProgress() {} }),
  );
const recording = async () => {
  const take = begin();
  await settle();
  expect(app.microphone.open).toBe(true);
  return take;
};

beforeEach(async () => {
  app = await mediaApp();
  editor = app.write('a', 'words');
  lives = [];
});

test('Stop keeps the recording, also once the Editor has gone', async () => {
  const take = await recording();
  take.finish();
  editor.release();
  expect(await take.outcome).toBeUndefined();
  expect(lives).toEqual([true, false]);
  expect((await mediaApp(app)).attachmentsOf('a')).toMatchObject([
    { kind: 'audio', durationMs: 5000 },
  ]);
  expect(app.paths()).toEqual(app.pathsOf('a'));
});

test.each([
  ['a call', () => app.microphone.onInterrupted()],
  ['the background', () => app.phases.emit('background')],
  ['another user of sound', () => app.runtime.sound.take(() => {})],
])('%s ends it, keeps it and says so', async (_name, interrupt) => {
  const take = await recording();
  interrupt();
  expect(await take.outcome).toEqual({ reason: 'interrupted' });
  expect(app.microphone.open).toBe(false);
  expect(app.attachmentsOf('a')).toHaveLength(1);
});

test('a banner or Control Centre does not end it', async () => {
  await recording();
  app.phases.emit('inactive');
  await settle();
  expect(lives).toEqual([true]);
});

test.each([
  ['Discard', take => take.throwAway()],
  ['deleting the idea', take => app.act(deleteIdea('a')).then(take.finish)],
])('%s leaves no file', async (_name, end) => {
  const take = await recording();
  end(take);
  expect(await take.outcome).toBeUndefined();
  expect(app.attachmentsOf('a')).toEqual([]);
  expect(app.paths()).toEqual([]);
});

test.each([
  ['microphone', () => app.refused.add('microphone')],
  ['diskFull', () => (app.faults.diskFull = true)],
  [
    'microphoneBusy',
    () => app.media.recorder.start.mockRejectedValue(new Error()),
  ],
])('it does not start, for the reason "%s"', async (reason, arrange) => {
  arrange();
  expect(await begin().outcome).toEqual({ reason });
  expect(lives).toEqual([]);
  editor.release();
  expect(app.runtime.drafts.size).toBe(0);
});

test('leaving during the permission prompt never opens the microphone', async () => {
  let allow;
  app.services.permissions.request = () => new Promise(done => (allow = done));
  const take = begin();
  await settle();
  take.finish();
  allow(true);
  expect(await take.outcome).toBeUndefined();
  expect(app.media.recorder.start).not.toHaveBeenCalled();
});

test('in any order of taps, no two users have the sound and no recording is lost', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.constantFrom('record', 'play', 'fail', 'stop', 'background', 'wait'),
      ),
      async steps => {
        app = await mediaApp();
        const users = [];
        let playing = 0;
        let most = 0;
        const count = () =>
          (most = Math.max(most, playing + app.microphone.open));
        const play = fails => async turn => {
          playing++;
          count();
          if (!fails) await turn.ended;
          await settle();
          count();
          playing--;
          if (fails) throw new Error();
        };
        for (const step of [...steps, 'background']) {
          if (step === 'record') {
            const { finish, outcome } = begin();
            users.push({ end: finish, done: outcome });
          }
          if (step === 'play' || step === 'fail') {
            const { end, done } = app.act(inTurn(play(step === 'fail')));
            users.push({ end, done: done.catch(() => {}) });
          }
          if (step === 'stop') users.at(-1)?.end();
          if (step === 'background') app.phases.emit('background');
          if (step === 'wait') await settle();
        }
        await Promise.all(users.map(({ done }) => done));
        expect(most).toBeLessThanOrEqual(1);
        expect(app.microphone.open).toBe(false);
        expect(app.attachmentsOf('a')).toHaveLength(
          app.media.recorder.start.mock.calls.length,
        );
      },
    ),
  ));
