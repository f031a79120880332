import fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LineBreaker } from '../lineBreaker';
import { isBlankLine, paginate } from '../pagination';

/** A text engine in which every character is one unit wide. */
function wrap(text, columns) {
  const lines = [];
  let line = [];
  for (const character of splitGraphemes(text)) {
    if (line.length >= columns && !/^\s+$/.test(character)) {
      const cut = line.lastIndexOf(' ') + 1 || line.length;
      lines.push(line.splice(0, cut).join(''));
    }
    line.push(character);
    if (character.endsWith('\n')) lines.push(line.splice(0).join(''));
  }
  return line.length > 0 ? [...lines, line.join('')] : lines;
}

function measure(texts, engine) {
  const breaker = new LineBreaker(texts);
  const shown = [];
  while (!breaker.lines) {
    for (const { text, answer } of breaker.samples(3).reverse()) {
      shown.push(text);
      answer(engine(text).map(line => line.length));
    }
  }
  return { lines: breaker.lines, shown };
}

const EMOJI = ['👨‍👩‍👧‍👦', '🇳🇿', '👍🏽', 'e\u0301'];
const textOf = units =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...units), { maxLength: 60, size: 'max' }),
      fc.integer({ min: 1, max: 60 }),
    )
    .map(([parts, times]) => parts.join('').repeat(times));
const anyText = fc.oneof(
  textOf(['idea ', 'a ', 'lighthouse ', '. ', '\n', '\r\n', ...EMOJI]),
  textOf(['想', '法', '灯塔', '，', '。', '\n', ...EMOJI]),
  textOf(['x', 'W', '想', ...EMOJI]),
);

test('pages join to the source, with no line or emoji cut', () =>
  fc.assert(
    fc.property(
      fc.array(anyText, { maxLength: 3 }),
      fc.integer({ min: 6, max: 50 }),
      fc.integer({ min: 30, max: 700 }),
      (texts, columns, height) => {
        const { lines } = measure(texts, text => wrap(text, columns));
        expect(lines).toEqual(texts.map(text => wrap(text, columns)));
        const parts = paginate(
          lines.map((own, tag) => ({ tag, lines: own, lineHeight: 24 })),
          height,
          10,
        ).flatMap(page => page.parts);
        texts.forEach((text, index) => {
          const paged = parts
            .filter(({ tag }) => tag === index)
            .flatMap(part => part.lines);
          expect(paged).toEqual(lines[index]);
          expect(paged.flatMap(line => [...splitGraphemes(line)])).toEqual([
            ...splitGraphemes(text),
          ]);
        });
      },
    ),
    { numRuns: 60 },
  ));

test('parts stay in order, apart and inside their page, and no page ends early', () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(
          fc.record({
            lines: fc.array(fc.constantFrom('word ', '\n'), { size: 'medium' }),
            lineHeight: fc.constant(20),
          }),
          fc.record({ height: fc.integer({ min: 1, max: 900 }) }),
        ),
      ),
      fc.integer({ min: 20, max: 500 }),
      (plain, height) => {
        const blocks = plain.map((block, tag) => ({ ...block, tag }));
        const pages = paginate(blocks, height, 8);
        const tags = pages.flatMap(page => page.parts.map(part => part.tag));
        expect([...new Set(tags)]).toEqual(
          blocks.filter(one => one.lines?.length !== 0).map(one => one.tag),
        );
        pages.forEach(({ parts, used }, index) => {
          let edge = 0;
          for (const part of parts) {
            expect(part.top).toBeGreaterThanOrEqual(edge);
            edge = part.top + part.height;
            const unseen = part.lines?.slice(part.height / 20) ?? [];
            expect(unseen.every(isBlankLine)).toBe(true);
          }
          expect(edge).toBe(used);
          expect(used).toBeLessThanOrEqual(height);
          const next = pages[index + 1]?.parts[0];
          if (!next) return;
          expect(next.lines?.[0]).not.toBe('\n');
          const needed = next.lines ? 20 : blocks[next.tag].height;
          expect(used + 8 + needed).toBeGreaterThan(height);
        });
      },
    ),
  ));

test('a tall box shrinks to a page, or to the room left when it allows that', () => {
  const line = { tag: 'text', lines: ['a'], lineHeight: 20 };
  const heights = box =>
    paginate([line, { tag: 'photo', ...box }], 100).map(page =>
      page.parts.map(part => part.height),
    );
  expect(heights({ height: 300 })).toEqual([[20], [100]]);
  expect(heights({ height: 300, least: 70 })).toEqual([[20, 80]]);
});

test('pages can differ in height, and nothing still gives one page', () => {
  const block = { tag: 0, lines: [...'abcdef'], lineHeight: 10 };
  expect(
    paginate([block], index => (index === 0 ? 10 : 30)).map(page =>
      page.parts[0].lines.join(''),
    ),
  ).toEqual(['a', 'bcd', 'ef']);
  expect(paginate([], 100)).toEqual([{ parts: [], used: 0 }]);
});

test.each([
  ['one paragraph', 'x'.repeat(200_000)],
  ['blank lines', '\n'.repeat(200_000)],
])('the longest body of %s is measured in short samples', (_name, body) => {
  const { lines, shown } = measure([body], text => wrap(text, 40));
  expect(lines[0].join('')).toBe(body);
  expect(Math.max(...shown.map(text => text.length))).toBeLessThan(2001);
  expect(shown.join('').length).toBeLessThan(body.length * 1.1);
});

test('an engine that drops lines, or chokes on a character, loses no text', () => {
  const text = 'one two\0 three \ud83d four five six';
  const forgetful = measure([text], sample => wrap(sample, 8).slice(0, -1));
  expect(forgetful.lines[0].join('')).toBe(text);
  expect(forgetful.shown[0]).toBe('one two\ufffd three \ufffd four five six');
});
