// The fixture is a database as format 1 stores it. It never changes: a new format gets a new one.
import { openedApp } from '../../../standins/memoryApp';
import { memoryDatabases } from '../../../standins/memoryStorage';
import { COLLECTION_NAMES, encodeChange } from '../../journal/format';
import { rowsOf } from '../../journal/table';
import { selectStanding } from '../review';
import { selectAttachments, selectIdea } from '../selectors';
import stored from './fixtures/journal-v1.json';

const parsed = entries =>
  Object.fromEntries(
    Object.entries(entries).map(([key, text]) => [key, JSON.parse(text)]),
  );

test('a format 1 journal opens whole and unchanged', async () => {
  const rows = new Map(Object.entries(stored));
  const { store, runtime } = await openedApp({
    databases: memoryDatabases(new Map([['journal-first', rows]])),
  });
  await runtime.vault.drain();
  const state = store.getState();
  const { id } = state.journal.filing[0];

  expect(state.journal).toMatchObject({ phase: 'whole', damaged: 0 });
  expect(selectIdea(state, id)).toMatchObject({
    title: 'Fig tree',
    body: 'By the south wall.\n南墙边 🌳',
  });
  expect(selectAttachments(state, id)).toMatchObject([
    { name: 'Wall.JPG', order: 1 },
  ]);
  expect(selectStanding(state)).toMatchObject({
    card: { id },
    handled: 1,
    left: 1,
  });

  const collections = Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, rowsOf(state.journal[name])]),
  );
  expect(
    parsed({
      format: '1',
      ...encodeChange({ ...state.journal, ...collections }),
    }),
  ).toEqual(parsed(stored));
  expect(Object.fromEntries(rows)).toEqual(stored);
});
