import fc from 'fast-check';
import { countShelves, refile, shelfTest } from '../filing';
import { blankIdea, edited } from '../records';
import { spliceBetween, spliced } from '../splice';
import { EMPTY_TABLE, rowOf, rowsOf, withRows } from '../table';

const id = fc.constantFrom(
  'a',
  'b',
  'cd',
  'ef1',
  'ef2',
  'constructor',
  '__proto__',
);
const idea = fc
  .record({
    id,
    now: fc.nat(3),
    cabinetId: fc.constantFrom(undefined, 'kept', 'gone'),
    favourite: fc.boolean(),
    archived: fc.boolean(),
    deleted: fc.boolean(),
  })
  .map(({ now, ...rest }) => ({ ...blankIdea(rest.id, { now }), ...rest }));

test('after any changes the table, the filing and the counts agree with a plain map', () => {
  fc.assert(
    fc.property(fc.array(fc.array(idea, { maxLength: 5 })), batches => {
      const model = new Map();
      let table = EMPTY_TABLE;
      let filing = [];
      for (const batch of batches) {
        const before = table;
        filing = refile(filing, batch, one => rowOf(before, one));
        table = withRows(table, batch);
        batch.forEach(one => model.set(one.id, one));
      }
      const live = [...model.values()]
        .filter(one => !one.deleted)
        .sort(
          (a, b) =>
            Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
            (a.id < b.id ? -1 : 1),
        );
      expect(new Set(rowsOf(table))).toEqual(new Set(model.values()));
      expect(live).toMatchObject(filing);
      const cabinets = new Set(['kept']);
      for (const shelf of [
        'all',
        'favourites',
        'archived',
        'unfiled',
        'cabinet:kept',
      ]) {
        expect(countShelves(filing, cabinets).get(shelf) ?? 0).toBe(
          live.filter(shelfTest(shelf, cabinets)).length,
        );
      }
    }),
  );
});

test('saving text leaves the filing as it is', () => {
  const first = blankIdea('a', { now: 5 });
  const filing = refile([], [first], () => undefined);
  expect(refile(filing, [{ ...first, body: 'more' }], () => first)).toBe(
    filing,
  );
});

test('an edit advances updatedAt even when the clock was set back', () => {
  expect(edited(blankIdea('a', { now: 5000 }), {}, { now: 0 }).updatedAt).toBe(
    new Date(5001).toISOString(),
  );
});

test('the splice between two texts gives the second, and splits no surrogate pair', () => {
  const text = fc
    .array(fc.constantFrom('a', 'b', '😀', '😁', '𠮷'))
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(text, text, fc.nat(20), (before, after, near) => {
      const splice = spliceBetween(
        before,
        after,
        Math.min(near, before.length),
      );
      expect(spliced(before, splice)).toBe(after);
      expect(splice.text.isWellFormed()).toBe(true);
    }),
  );
});
