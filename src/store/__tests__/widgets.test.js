import fc from 'fast-check';
import { memoryApp, openedApp } from '../../../standins/memoryApp';
import { memoryDatabases } from '../../../standins/memoryStorage';
import { seedIdeas } from '../../../standins/seed';
import { chooseSnippets, RECALL_SNIPPETS } from '../../journal/recall';
import { holdDraft, watchLeaving } from '../drafts';
import { entitlementChanged } from '../entitlement';
import { deleteIdea, markIdea } from '../ideas';
import { openJournal } from '../load';
import { selectIdea } from '../selectors';
import { watchWidgets } from '../widgets';

jest.mock('../../utils/ids', () => {
  let count = 0;
  return { newId: () => `id-${count++}` };
});

const numbered = count =>
  Array.from({ length: count }, (_, index) => ({ body: `Idea ${index}` }));
const plan = active => entitlementChanged({ plan: 'yearly', active });

async function relaunched(seeds) {
  const databases = memoryDatabases();
  const ids = await (
    await openedApp({ databases })
  ).store.dispatch(seedIdeas(seeds));
  const feeds = [];
  const publish = jest.fn(async feed => feeds.push(feed));
  const app = memoryApp({ databases, widgets: { publish } });
  const { dispatch } = app.store;
  [watchLeaving, watchWidgets].forEach(watcher => dispatch(watcher));
  const shown = () => feeds.at(-1).snippets.map(({ id }) => id);
  return { ...app, dispatch, ids, feeds, publish, shown };
}

async function proApp(seeds) {
  const app = await relaunched(seeds);
  app.dispatch(plan(true));
  await app.dispatch(openJournal());
  return app;
}

test('launch publishes once: the unarchived ideas that have words', async () => {
  const { feeds, ids } = await proApp([
    { title: 'Kite', body: '\n A red\n\nkite ' },
    { body: 'Archived', archived: true },
    { body: ' ' },
  ]);
  expect(feeds).toEqual([
    {
      pro: true,
      snippets: [{ id: ids[0], title: 'Kite', text: 'A red kite' }],
    },
  ]);
});

test('without Pro the feed holds no text, and a lapse takes it away', async () => {
  const { dispatch, feeds } = await proApp(numbered(3));
  dispatch(plan(false));
  expect(feeds.at(-1)).toEqual({ pro: false, snippets: [] });
  dispatch(plan(true));
  expect(feeds.at(-1).snippets).toHaveLength(3);
});

test('typing publishes nothing until the app is left', async () => {
  const { dispatch, ids, feeds, phases, services } = await proApp(numbered(1));
  const { draft } = dispatch(holdDraft(ids[0]));
  const type = text => draft.edit(0, { start: 0, end: 0, text });
  for (const key of 'cba') {
    type(key);
    services.clock.advance(1000);
  }
  type('>');
  expect(feeds).toHaveLength(1);
  phases.emit('inactive');
  phases.emit('background');
  expect(feeds).toHaveLength(2);
  expect(feeds[1].snippets[0].text).toBe('>abcIdea 0');
});

test('a deleted idea is replaced at once, and the other turns stay', async () => {
  const { dispatch, shown } = await proApp(numbered(100));
  const before = shown();
  void dispatch(deleteIdea(before[5]));
  expect(shown()).toHaveLength(RECALL_SNIPPETS);
  expect(before.filter((id, turn) => id !== shown()[turn])).toEqual([
    before[5],
  ]);
});

test("a deletion while the journal loads withdraws the last launch's feed", async () => {
  const { dispatch, runtime, ids, feeds } = await relaunched(numbered(3));
  const inRecent = new Promise(done =>
    runtime.watch(state => state.journal.phase, done),
  );
  void dispatch(openJournal());
  expect(await inRecent).toBe('recent');
  void dispatch(deleteIdea(ids[0]));
  expect(feeds).toEqual([{ pro: true, snippets: [] }]);
});

test('closing the journal for a restore empties the feed', async () => {
  const { dispatch, shown } = await proApp(numbered(3));
  const opening = dispatch(openJournal());
  expect(shown()).toEqual([]);
  await opening;
  expect(shown()).toHaveLength(3);
});

test('a feed that was not written is sent again on leaving', async () => {
  const { dispatch, ids, publish, phases, shown } = await proApp(numbered(2));
  publish.mockRejectedValueOnce(new Error('full'));
  await dispatch(deleteIdea(ids[0]));
  phases.emit('background');
  expect(shown()).toEqual([ids[1]]);
});

test('the choice holds for a day, and is then made again', async () => {
  const { phases, services, shown } = await proApp(numbered(200));
  const first = shown();
  phases.emit('background');
  expect(shown()).toEqual(first);
  services.clock.advance(86_400_000);
  phases.emit('background');
  expect(shown()).not.toEqual(first);
});

test('whatever is done, the feed never holds a deleted, archived or repeated idea', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(29), fc.constantFrom('delete', true, false))),
      async steps => {
        const { store, dispatch, ids, shown, phases } = await proApp(
          numbered(30),
        );
        const showable = id =>
          selectIdea(store.getState(), id)?.archived === false;
        for (const [index, act] of steps) {
          void dispatch(
            act === 'delete'
              ? deleteIdea(ids[index])
              : markIdea(ids[index], { archived: act }),
          );
          expect([...new Set(shown())].filter(showable)).toEqual(shown());
        }
        phases.emit('background');
        expect(shown()).toHaveLength(
          Math.min(RECALL_SNIPPETS, ids.filter(showable).length),
        );
      },
    ),
  ));

describe('choosing', () => {
  const snippetOf = body =>
    chooseSnippets([], [{ id: 'a' }], id => ({ id, body }))[0].text;

  test('reads only the ideas that it picks, out of 20,000', () => {
    const filing = numbered(20_000).map((_, index) => ({ id: `${index}` }));
    const ideaOf = jest.fn(id => ({ id, body: 'Words' }));
    expect(chooseSnippets([], filing, ideaOf)).toHaveLength(RECALL_SNIPPETS);
    expect(ideaOf).toHaveBeenCalledTimes(RECALL_SNIPPETS);
  });

  test('cuts between characters, and leaves no half of a pair', () => {
    expect(snippetOf('👨‍👩‍👧'.repeat(300))).toBe(`${'👨‍👩‍👧'.repeat(200)}…`);
    expect(snippetOf('a\uD83Db')).toBe('ab');
  });
});
