import fc from 'fast-check';
import { ManualClock } from '../../../standins/clock';
import { Draft } from '../draft';
import { fromFlow, toFlow } from '../stretches';

const text = fc.string({
  unit: fc.constantFrom('a', 'b', '想', ' ', '\n', '\n'),
  maxLength: 8,
});
const content = fc
  .tuple(text, fc.array(fc.nat(6), { maxLength: 4 }))
  .map(([body, orders]) => ({
    title: '',
    favourite: false,
    body,
    attachments: orders.map((order, index) => ({ id: `old${index}`, order })),
  }));
const step = fc.record({
  type: fc.constantFrom('edit', 'caret', 'attach', 'detach', 'up', 'down'),
  which: fc.nat(),
  from: fc.nat(),
  length: fc.nat(4),
  text,
});

const open = stored => new Draft('idea', stored, () => {}, new ManualClock());
/** What the user sees, top to bottom: lines that show something, and `<id>` for an attachment. */
const seen = ({ stretches, attachments }) =>
  stretches.flatMap((stretch, index) => [
    ...stretch.split('\n').filter(line => line.trim() !== ''),
    ...(attachments[index] ? [`<${attachments[index].id}>`] : []),
  ]);
const without = (lines, id) => lines.filter(line => line !== `<${id}>`);

/** Runs the steps on a draft, and has `check` look at each. */
const forEachStep = check =>
  fc.assert(
    fc.property(content, fc.array(step, { maxLength: 12 }), (stored, steps) => {
      const draft = open(stored);
      steps.forEach((one, index) => {
        const before = draft.view();
        const { caret } = draft;
        const field = one.which % before.stretches.length;
        const { length } = before.stretches[field];
        const start = one.from % (length + 1);
        const end = Math.min(length, start + one.length);
        const id =
          one.type === 'attach'
            ? `new${index}`
            : before.attachments[one.which % before.attachments.length]?.id;
        if (one.type === 'edit')
          draft.edit(field, { start, end, text: one.text });
        else if (one.type === 'caret') draft.moveCaret({ field, start, end });
        else if (one.type === 'attach') draft.attach([{ id }]);
        else if (id === undefined) return;
        else if (one.type === 'detach') draft.detach(id);
        else draft.shift(id, one.type === 'up' ? -1 : 1);
        check({
          type: one.type,
          id,
          field,
          caret,
          before,
          after: draft.view(),
          draft,
        });
      });
    }),
  );

test('an idea reopens as it was left', () =>
  forEachStep(({ draft, after }) => {
    const reopened = open(draft.content()).view();
    expect(reopened.stretches).toEqual(after.stretches);
    expect(seen(reopened)).toEqual(seen(after));
  }));

test('each stored order is the number of paragraphs before it', () =>
  forEachStep(({ draft, after }) => {
    const { body, attachments } = draft.content();
    attachments.forEach(({ order }, index) =>
      expect(body.split('\n').slice(0, order).join('\n')).toBe(
        after.stretches
          .slice(0, index + 1)
          .filter(Boolean)
          .join('\n'),
      ),
    );
  }));

test('an edit changes its own stretch and never an attachment', () =>
  forEachStep(({ type, field, before, after }) => {
    if (type !== 'edit') return;
    const others = ({ stretches }) =>
      stretches.filter((_, index) => index !== field);
    expect(others(after)).toEqual(others(before));
    expect(after.attachments).toBe(before.attachments);
  }));

test('adding, moving or removing an attachment leaves all else in its order', () =>
  forEachStep(({ type, id, before, after }) => {
    if (type === 'edit' || type === 'caret') return;
    expect(without(seen(after), id)).toEqual(without(seen(before), id));
    expect(seen(after).includes(`<${id}>`)).toBe(type !== 'detach');
  }));

test('a new attachment goes after the caret’s paragraph, and before the next', () =>
  forEachStep(({ type, id, caret, before, after }) => {
    if (type !== 'attach') return;
    const stretch = before.stretches[caret.field];
    const lineEnd = `${stretch}\n`.indexOf('\n', caret.end);
    const lines = list => list.filter(line => !line.startsWith('<'));
    const wanted = seen({
      stretches: [
        ...before.stretches.slice(0, caret.field),
        stretch.slice(0, lineEnd),
      ],
      attachments: [],
    });
    expect(lines(seen(after).slice(0, seen(after).indexOf(`<${id}>`)))).toEqual(
      wanted,
    );
  }));

test('a move passes one thing at most, in its own direction', () =>
  forEachStep(({ type, id, before, after }) => {
    if (type !== 'up' && type !== 'down') return;
    const moved =
      seen(after).indexOf(`<${id}>`) - seen(before).indexOf(`<${id}>`);
    expect([0, type === 'up' ? -1 : 1]).toContain(moved);
  }));

test('repeated moves take an attachment to either end', () =>
  fc.assert(
    fc.property(
      content,
      fc.nat(),
      fc.constantFrom(-1, 1),
      (stored, which, direction) => {
        fc.pre(stored.attachments.length > 0);
        const { id } = stored.attachments[which % stored.attachments.length];
        const draft = open(stored);
        for (let tap = 0; tap < 20; tap++) draft.shift(id, direction);
        const edge = direction < 0 ? 0 : -1;
        expect(draft.view().attachments.at(edge).id).toBe(id);
        expect(draft.view().stretches.at(edge)).toBe('');
      },
    ),
  ));

test('the caret is always inside its stretch', () =>
  forEachStep(({ draft, after }) =>
    expect(draft.caret.end).toBeLessThanOrEqual(
      after.stretches[draft.caret.field].length,
    ),
  ));

test('any stored body and orders show every line and every attachment', () =>
  fc.assert(
    fc.property(content, ({ body, attachments }) => {
      const again = fromFlow(toFlow(body, attachments));
      const lines = whole => whole.split('\n').filter(Boolean);
      expect(lines(again.body)).toEqual(lines(body));
      expect(again.attachments.map(({ id }) => id).sort()).toEqual(
        attachments.map(({ id }) => id),
      );
    }),
  ));
