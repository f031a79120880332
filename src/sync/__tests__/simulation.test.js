// HISTORIES=1000 runs the long version, and SEED picks the first history.
import { journalOf, keptIn, playHistory } from './history';

let mockIds = 0;
jest.mock('../../utils/ids', () => ({
  newId: () => require('uuid').v5(String(++mockIds), require('uuid').v5.URL),
}));

const first = Number(process.env.SEED ?? 1);
const seeds = Array.from(
  { length: Number(process.env.HISTORIES ?? 30) },
  (_, index) => first + index,
);
const copiesIn = ({ ideas }) =>
  ideas.filter(({ title }) => title?.endsWith('(conflict copy)'));

beforeEach(() => {
  mockIds = 0;
});

test.each(seeds)('history %i converges and loses nothing', async seed => {
  const { phones, owed, server } = await playHistory(seed);
  const [journal, ...others] = phones.map(journalOf);
  others.forEach(other => expect(other).toEqual(journal));

  const kept = keptIn(journal);
  expect([...owed].filter(thing => !kept.includes(thing))).toEqual([]);

  const copies = copiesIn(journal).map(({ title, body, updatedAt, files }) =>
    JSON.stringify([title, body, updatedAt, files]),
  );
  expect(copies).toEqual([...new Set(copies)]);

  const files = journal.ideas.flatMap(idea => idea.files);
  const present = files.filter(({ holds }) => holds !== undefined);
  for (const device of phones) {
    expect(device.status).toMatchObject({ trouble: undefined, waiting: 0 });
    expect(device.files.contents.size).toBe(present.length);
  }
  expect(server?.files.size ?? 0).toBe(
    new Set(files.map(({ name }) => name)).size,
  );
});

test.each(seeds.slice(0, Math.ceil(seeds.length / 3)))(
  'history %i with one writer makes no conflict copy',
  async seed => {
    const { phones } = await playHistory(seed, { writers: 1, restores: false });
    const [journal, ...others] = phones.map(journalOf);
    others.forEach(other => expect(other).toEqual(journal));
    expect(copiesIn(journal)).toEqual([]);
  },
);
