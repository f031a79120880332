import { openedApp, memoryApp } from '../../../standins/memoryApp';
import { memoryDatabases } from '../../../standins/memoryStorage';
import { seedIdeas } from '../../../standins/seed';
import { rowsOf } from '../../journal/table';
import { commit } from '../commit';
import { holdDraft, watchLeaving } from '../drafts';
import { deleteIdea, markIdea } from '../ideas';
import { loadRest, openJournal } from '../load';
import { selectIdea } from '../selectors';

const journalOf = app => app.store.getState().journal;
const bodies = app =>
  journalOf(app).filing.map(
    ({ id }) => selectIdea(app.store.getState(), id).body,
  );
const type = (draft, text) =>
  draft.edit(0, {
    start: draft.textOf(0).length,
    end: draft.textOf(0).length,
    text,
  });
const settle = () => new Promise(done => setImmediate(done));

let databases;
let app;
const rows = () => databases.contents.get('journal-first');
const relaunched = () => openedApp({ databases });
const seed = count =>
  app.store.dispatch(
    seedIdeas(
      Array.from({ length: count }, (_, index) => ({ body: `idea ${index}` })),
    ),
  );

beforeEach(async () => {
  databases = memoryDatabases();
  app = await relaunched();
});

describe('saving', () => {
  test('a blank idea is not stored, even as a favourite', async () => {
    const { draft, release } = app.store.dispatch(holdDraft('a'));
    draft.arrange({ favourite: true });
    type(draft, ' \n');
    release();
    await settle();
    expect([...rows().keys()]).toEqual(['format']);
  });

  test('opening without editing writes nothing', async () => {
    const [id] = await seed(1);
    const { written } = app.faults;
    const { draft, release } = app.store.dispatch(holdDraft(id));
    draft.moveCaret({ field: 0, start: 1, end: 1 });
    release();
    await settle();
    expect(app.faults.written).toBe(written);
  });

  test('text is saved 250 ms after the last key, and within a second of unbroken typing', () => {
    const { draft } = app.store.dispatch(holdDraft('a'));
    type(draft, 'x');
    app.services.clock.advance(249);
    expect(bodies(app)).toEqual([]);
    app.services.clock.advance(1);
    expect(bodies(app)).toEqual(['x']);
    for (let key = 0; key < 10; key++) {
      type(draft, 'y');
      app.services.clock.advance(100);
    }
    expect(bodies(app)).toEqual(['xyyyyyyyyy']);
  });

  test('leaving the foreground saves at once', async () => {
    app.store.dispatch(watchLeaving);
    type(app.store.dispatch(holdDraft('a')).draft, 'kept');
    app.phases.emit('inactive');
    await settle();
    expect(bodies(await relaunched())).toEqual(['kept']);
  });

  test('a failed save is reported, and retried after the draft has closed', async () => {
    app.faults.writes = true;
    const { draft, release } = app.store.dispatch(holdDraft('a'));
    type(draft, 'kept');
    release();
    await expect(app.runtime.vault.drain()).rejects.toThrow();
    expect(journalOf(app).unsaved).toBe(true);
    app.faults.writes = false;
    app.services.clock.advance(1000);
    await settle();
    expect(journalOf(app).unsaved).toBe(false);
    expect(bodies(await relaunched())).toEqual(['kept']);
  });

  test('a tombstone holds no text, and a queued save cannot revive it', async () => {
    const { draft, release } = app.store.dispatch(holdDraft('a'));
    type(draft, 'secret');
    draft.flush();
    type(draft, ' more');
    await app.store.dispatch(deleteIdea('a'));
    type(draft, ' late');
    release();
    await settle();
    expect(bodies(await relaunched())).toEqual([]);
    expect([...rows().values()].join()).not.toContain('secret');
  });

  test('an idea that the user empties is deleted on leaving', async () => {
    const [id] = await seed(1);
    const { draft, release } = app.store.dispatch(holdDraft(id));
    draft.edit(0, { start: 0, end: 6, text: '' });
    release();
    expect(bodies(app)).toEqual([]);
  });

  test('an open draft follows a change made elsewhere, and keeps it when it next saves', async () => {
    const [id] = await seed(1);
    const { draft, release } = app.store.dispatch(holdDraft(id));
    type(draft, '!');
    await app.store.dispatch(markIdea(id, { favourite: true, archived: true }));
    type(draft, '?');
    release();
    expect(selectIdea(app.store.getState(), id)).toMatchObject({
      body: 'idea 0!?',
      favourite: true,
      archived: true,
    });
  });

  test('bytes written for a change do not grow with the journal', async () => {
    const cost = async () => {
      const { written } = app.faults;
      await app.store.dispatch(
        markIdea(journalOf(app).filing[0].id, { archived: true }),
      );
      return app.faults.written - written;
    };
    await seed(100);
    const small = await cost();
    app.services.clock.advance(60_000);
    await seed(3000);
    expect(Math.abs((await cost()) - small)).toBeLessThan(5);
  });
});

describe('loading', () => {
  test('the newest ideas arrive first, and an edit made meanwhile survives the rest', async () => {
    const ids = await seed(1200);
    const next = memoryApp({ databases });
    let first;
    next.runtime.watch(
      state => state.journal.phase,
      phase => {
        if (phase !== 'recent') return;
        first = bodies(next);
        next.store.dispatch(
          commit({
            ideas: [
              { ...selectIdea(app.store.getState(), ids[0]), body: 'edited' },
            ],
          }),
        );
      },
    );
    await next.store.dispatch(openJournal());
    expect(first).toEqual(bodies(app).slice(0, 30));
    expect(bodies(next)).toEqual([...bodies(app).slice(0, -1), 'edited']);
  });

  test.each(['{"body": "torn', '[]', 'null', '{"id":"x"}'])(
    'the damaged record %s is set aside, kept and counted',
    async text => {
      const ids = await seed(3);
      rows().set(`idea:${ids[1]}`, text);
      for (let launch = 0; launch < 2; launch++) {
        const next = await relaunched();
        await settle();
        expect(bodies(next)).toEqual(['idea 2', 'idea 0']);
        expect(journalOf(next).damaged).toBe(1);
      }
      expect(
        [...rows()]
          .filter(([key]) => key.startsWith('damaged:'))
          .map(([, kept]) => kept),
      ).toEqual([text]);
    },
  );

  test('a failed load is not an empty journal, and can be tried again', async () => {
    await seed(2);
    const next = memoryApp({ databases });
    next.faults.reads = true;
    await next.store.dispatch(openJournal());
    expect(journalOf(next).phase).toBe('unreadable');
    next.faults.reads = false;
    await next.store.dispatch(openJournal());
    next.faults.reads = true;
    await next.store.dispatch(loadRest());
    expect(journalOf(next).phase).toBe('stalled');
    expect(rowsOf(journalOf(next).ideas)).toHaveLength(2);
  });

  test('a newer format is never written over', async () => {
    rows().set('format', '2').set('settings', 'of another shape');
    const before = [...rows()];
    const next = await relaunched();
    await expect(
      next.store.dispatch(commit({ entries: { a: 'b' } })),
    ).rejects.toThrow('not open');
    expect(journalOf(next).phase).toBe('newer');
    expect([...rows()]).toEqual(before);
  });
});
