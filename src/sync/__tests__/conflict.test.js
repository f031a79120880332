// Two changes from one base.
import { ManualClock } from '../../../standins/clock';
import { holdDraft } from '../../store/drafts';
import { deleteIdea, markIdea } from '../../store/ideas';
import { switchSyncOn } from '../../store/sync';
import {
  account,
  backUp,
  bodies,
  bytes,
  restore,
  settle,
  text,
  through,
} from './devices';

const COPY = '(conflict copy)';
const titled = device =>
  Object.fromEntries(device.ideas().map(idea => [idea.title ?? '', idea.body]));

/** Two phones that share the idea "a". The clock of `later` is an hour ahead. */
async function pair(calls = () => ({})) {
  const { backend, clock, phone } = account();
  const earlier = await phone({ backend: through(backend, calls(backend)) });
  const later = await phone({
    clock: new ManualClock(clock.now() + 3_600_000),
  });
  const syncAll = async (...first) => {
    for (const device of [...first, earlier, later, earlier, later])
      await device.sync();
  };
  await earlier.write('a', { body: 'Base' });
  await syncAll();
  return { earlier, later, syncAll };
}

test.each(['earlier', 'later'])(
  'the newer wins, and the loser is one copy with its files, when the %s syncs first',
  async first => {
    const phones = await pair();
    const { earlier, later, syncAll } = phones;
    await earlier.write('a', { body: 'Older' });
    await earlier.attach('a', 'note.txt', bytes('A file'));
    await later.write('a', { body: 'Newer' });
    await syncAll(phones[first]);
    for (const device of [earlier, later]) {
      expect(titled(device)).toEqual({ '': 'Newer', [COPY]: 'Older' });
      const copy = device.ideas().find(({ id }) => id !== 'a');
      const [file] = device.attachments(copy.id);
      expect(text(device.bytesOf(file))).toBe('A file');
      expect(device.files.contents.size).toBe(1);
    }
  },
);

test('a loser that holds nothing of its own makes no copy', async () => {
  const { earlier, later, syncAll } = await pair();
  await earlier.dispatch(markIdea('a', { archived: true }));
  await later.dispatch(markIdea('a', { favourite: true }));
  await syncAll();
  expect(earlier.ideas()).toMatchObject([{ body: 'Base', favourite: true }]);
});

test('an edit outlives a later delete', async () => {
  const { earlier, later, syncAll } = await pair();
  await earlier.write('a', { body: 'Edited' });
  await later.dispatch(deleteIdea('a'));
  await syncAll(later);
  expect([earlier, later].map(bodies)).toEqual([['Edited'], ['Edited']]);
});

test('a restored idea outlives its tombstone', async () => {
  const { earlier, later, syncAll } = await pair();
  await earlier.attach('a', 'note.txt', bytes('A file'));
  await syncAll();
  const backup = backUp(earlier);
  await later.dispatch(deleteIdea('a'));
  await syncAll(later);
  expect(bodies(earlier)).toEqual([]);
  await restore(earlier, backup);
  await earlier.dispatch(switchSyncOn());
  await syncAll();
  expect([earlier, later].map(bodies)).toEqual([['Base'], ['Base']]);
  expect(text(later.bytesOf(later.attachments('a')[0]))).toBe('A file');
});

test('unsaved words stay in the open Editor, even against a clock that is ahead', async () => {
  let meanwhile;
  const { earlier, later, syncAll } = await pair(backend => ({
    pull: (...args) => backend.pull(...args).finally(meanwhile),
  }));
  await later.write('a', { body: 'Theirs' });
  await later.sync();
  const { draft, release } = earlier.dispatch(holdDraft('a'));
  meanwhile = () => draft.edit(0, { start: 4, end: 4, text: ' and more' });
  await earlier.sync();
  meanwhile = undefined;
  expect(draft.content().body).toBe('Base and more');
  release();
  await syncAll();
  expect(titled(later)).toEqual({ '': 'Base and more', [COPY]: 'Theirs' });
});

test('a reply that arrives after a restore is not written into the new journal', async () => {
  let held;
  const { earlier, later } = await pair(backend => ({
    pull: (...args) => backend.pull(...args).finally(() => held),
  }));
  await later.write('b', { body: 'Late' });
  await later.sync();
  let arrive;
  held = new Promise(done => (arrive = done));
  const round = earlier.sync();
  await settle();
  await restore(earlier, backUp(earlier));
  arrive();
  await round;
  await earlier.launch();
  expect(bodies(earlier)).toEqual(['Base']);
});
