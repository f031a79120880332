import fc from 'fast-check';
import { openedApp } from '../../../standins/memoryApp';
import { memoryDatabases } from '../../../standins/memoryStorage';
import { seedIdeas } from '../../../standins/seed';
import { withDay, WHOLE_JOURNAL } from '../../journal/review';
import { deleteCabinet, saveCabinet } from '../cabinets';
import { entitlementChanged } from '../entitlement';
import { deleteIdea, markIdea } from '../ideas';
import {
  resumeRound,
  selectCardsLeft,
  selectScope,
  selectStanding,
  startRound,
  swipeCard,
  undoSwipe,
  watchScope,
} from '../review';
import { selectCabinets, selectIdea, selectShelfCounts } from '../selectors';

const pro = active =>
  entitlementChanged({
    plan: active ? 'lifetime' : 'none',
    active,
    lastCheckedAt: new Date(0).toISOString(),
  });

async function reviewing(seeds, databases = memoryDatabases()) {
  const { store, services, runtime, faults } = await openedApp({ databases });
  const act = store.dispatch;
  await act(
    seedIdeas(
      seeds.map(seed => ({
        body: 'text',
        ...(typeof seed === 'string' ? { id: seed } : seed),
      })),
    ),
  );
  act(resumeRound());
  const standing = () => selectStanding(store.getState());
  return {
    act,
    faults,
    runtime,
    standing,
    select: (selector, ...args) => selector(store.getState(), ...args),
    queue: () => store.getState().journal.reviewSession.queue.join(''),
    place: () =>
      `${standing().card?.id} ${standing().handled + 1}/${standing().handled + standing().left}`,
    swipe(verdict) {
      services.clock.advance(1000);
      return act(swipeCard(standing().card.id, verdict));
    },
  };
}

test('each swipe handles the card and advances, and only two of them edit the idea', async () => {
  const app = await reviewing([...'abcde']);
  const before = app.select(selectIdea, 'a');
  app.swipe('seen');
  app.swipe('favourite');
  app.swipe('archive');
  expect(app.place()).toBe('d 4/5');
  expect(app.select(selectIdea, 'a')).toBe(before);
  expect(app.select(selectIdea, 'b').favourite).toBe(true);
  expect(app.select(selectIdea, 'c').archived).toBe(true);
});

test('a new round puts the longest unseen first, and takes in new ideas', async () => {
  const app = await reviewing([...'abc']);
  app.swipe('seen');
  await app.act(seedIdeas([{ id: 'n', body: 'new' }]));
  app.act(resumeRound());
  expect([app.queue(), app.select(selectCardsLeft)]).toEqual(['abc', 2]);
  app.swipe('seen');
  await app.act(startRound());
  expect(app.queue()).toBe('cnab');
});

test('undo restores the card, its marks and its place in the next round', async () => {
  const app = await reviewing([{ id: 'a', favourite: true }, 'b']);
  app.act(undoSwipe(app.swipe('favourite')));
  app.act(undoSwipe(app.swipe('archive')));
  expect(app.place()).toBe('a 1/2');
  expect(app.select(selectIdea, 'a')).toMatchObject({
    favourite: true,
    archived: false,
  });
  await app.act(startRound());
  expect(app.queue()).toBe('ab');
});

test('a swipe writes as much in a large journal as in a small one', async () => {
  const cost = async count => {
    const app = await reviewing(Array.from({ length: count }, () => ({})));
    await app.runtime.vault.drain();
    const { written } = app.faults;
    app.swipe('seen');
    await app.runtime.vault.drain();
    return app.faults.written - written;
  };
  expect(await cost(2000)).toBe(await cost(20));
});

test('a scope combines its conditions, over whole local days', async () => {
  const on = (day, ...time) => new Date(2026, 4, day, ...time).toISOString();
  const app = await reviewing([
    { id: 'a', favourite: true, createdAt: on(9, 23, 59, 59) },
    { id: 'b', favourite: true, createdAt: on(10, 0, 0, 0) },
    { id: 'c', createdAt: on(10, 12) },
    { id: 'd', favourite: true, createdAt: on(11, 23, 59, 59) },
    { id: 'e', favourite: true, createdAt: on(12, 0, 0, 0) },
  ]);
  await app.act(
    startRound({
      cabinetIds: [],
      favouritesOnly: true,
      from: '2026-05-10',
      to: '2026-05-11',
    }),
  );
  expect(app.queue()).toBe('bd');
  expect(withDay(app.select(selectScope), 'from', '2026-06-01')).toMatchObject({
    from: '2026-06-01',
    to: '2026-06-01',
  });
});

test('on a lapse handled cards stay handled, and the rest is every unarchived idea', async () => {
  const app = await reviewing([
    'a',
    { id: 'b', favourite: true },
    'c',
    { id: 'd', favourite: true },
  ]);
  app.act(watchScope);
  app.act(pro(true));
  await app.act(startRound({ cabinetIds: [], favouritesOnly: true }));
  app.swipe('seen');
  app.act(pro(false));
  expect([app.queue(), app.place(), app.select(selectScope)]).toEqual([
    'bacd',
    'a 2/4',
    WHOLE_JOURNAL,
  ]);
});

test('under any swipes, deletions and relaunches each card comes once, in order', async () => {
  const ids = [...'abcdefgh'];
  const step = fc.tuple(
    fc.constantFrom(
      'seen',
      'favourite',
      'archive',
      'undone',
      'delete',
      'archiveElsewhere',
      'relaunch',
    ),
    fc.constantFrom(...ids),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14 }), async steps => {
      const databases = memoryDatabases();
      let app = await reviewing(ids, databases);
      let left = ids;
      let handled = 0;
      for (const [action, id] of steps) {
        if (action === 'relaunch') {
          await app.runtime.vault.drain();
          app = await reviewing([], databases);
        } else if (action === 'delete' || action === 'archiveElsewhere') {
          await app.act(
            action === 'delete'
              ? deleteIdea(id)
              : markIdea(id, { archived: true }),
          );
          left = left.filter(one => one !== id);
        } else if (left.length > 0 && action === 'undone') {
          app.act(undoSwipe(app.swipe('archive')));
        } else if (left.length > 0) {
          app.swipe(action);
          left = left.slice(1);
          handled++;
        }
        expect(app.place()).toBe(
          `${left[0]} ${handled + 1}/${handled + left.length}`,
        );
        expect(app.select(selectCardsLeft)).toBe(left.length);
      }
    }),
  );
});

describe('cabinets', () => {
  const look = name => ({ name, colour: '#6366F1', icon: 'folder' });

  test('a fifth needs Pro, and after a lapse all stay usable', async () => {
    const app = await reviewing([]);
    expect([...'abcde'].map(name => app.act(saveCabinet(look(name))))).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
    app.act(pro(true));
    expect(app.act(saveCabinet(look('e')))).toBe(true);
    app.act(pro(false));
    expect(app.act(saveCabinet(look('f')))).toBe(false);
    expect(
      app.act(saveCabinet(look(' E '), app.select(selectCabinets)[4].id)),
    ).toBe(true);
    expect(app.select(selectCabinets).map(({ name }) => name)).toEqual([
      ...'abcdE',
    ]);
  });

  test('a name is 1 to 20 characters as a person counts them', async () => {
    const app = await reviewing([]);
    expect(
      [' ', '👩‍👩‍👧'.repeat(20), '柜'.repeat(21)].map(name =>
        app.act(saveCabinet(look(name))),
      ),
    ).toEqual([false, true, false]);
  });

  test('the ideas of a deleted cabinet are unfiled', async () => {
    const app = await reviewing([]);
    app.act(saveCabinet(look('Travel')));
    const [{ id }] = app.select(selectCabinets);
    await app.act(seedIdeas([{ body: 'ferry', cabinetId: id }]));
    await app.act(deleteCabinet(id));
    expect(app.select(selectShelfCounts).get('unfiled')).toBe(1);
  });
});
