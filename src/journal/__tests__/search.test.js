import fc from 'fast-check';
import { blankIdea } from '../records';
import { refile } from '../filing';
import { Finder, FoldedTexts } from '../finder';
import { fold, termsOf } from '../fold';
import { highlighted, rowTextOf } from '../snippet';
import cases from './fixtures/search.json';

const unarchived = entry => !entry.archived;
const litIn = spans => spans.filter(span => span.lit).map(span => span.text);

function journalOf(seeds) {
  const ideas = seeds.map((seed, index) => ({
    ...blankIdea(`id${index}`, { now: 1e12 - index }),
    ...seed,
  }));
  const folded = new FoldedTexts();
  folded.take(ideas);
  return {
    ideas,
    folded,
    filing: refile([], ideas, () => undefined),
    finder: new Finder(folded),
  };
}

test.each(cases.map(one => [one.name, one]))(
  '%s',
  (_name, { ideas: seeds, query, found, lit }) => {
    const { ideas, filing, finder } = journalOf(seeds);
    const terms = termsOf(query);
    const { entries } = finder.find(filing, terms, unarchived, 20);
    const rows = entries.map(({ id }) =>
      rowTextOf(
        ideas.find(idea => idea.id === id),
        terms,
      ),
    );
    expect(entries).toHaveLength(found);
    expect(
      rows.flatMap(row => litIn([...row.heading, ...row.detail])).sort(),
    ).toEqual([...lit].sort());
  },
);

test.each([
  ['がっこう', 'か', false],
  ['か\u3099っこう', 'が', true],
  ['ｶﾞｯｺｳ', 'ガッコウ', true],
  ['한국', '하', false],
  ['한국'.normalize('NFD'), '한', true],
  ['мой', 'мои', false],
  ['Straße', 'STRASSE', true],
  ['ΟΔΟΣ', 'οδοσ', true],
  ['İstanbul', 'istanbul', true],
  ['Łódź', 'lodz', true],
  ['I ❤️ it', '❤ it', true],
  ['咖啡 散步', '散步\u3000咖啡', true],
])('%s, searched for %s, matches: %s', (body, query, matches) => {
  expect(termsOf(query).every(term => fold(body).includes(term))).toBe(matches);
});

const PIECES = [
  'a',
  'b',
  'A',
  'é',
  'e\u0301',
  'ß',
  'Ａ',
  '’',
  ' ',
  ' ',
  '\n',
  '河',
  '边',
  '𠮷',
  'か\u3099',
  '한',
  '👩‍👩‍👧',
  '🇵🇹',
  '…',
  'ﬁ',
];
const text = (maxLength, minLength = 0) =>
  fc
    .array(fc.constantFrom(...PIECES), { minLength, maxLength, size: 'max' })
    .map(parts => parts.join(''));
const charactersOf = source =>
  Array.from(new Intl.Segmenter().segment(source), ({ segment }) => segment);

test('as a query is typed and deleted, the results are those of a naive search', () => {
  const seeds = fc.array(
    fc.record({ title: text(4), body: text(20), archived: fc.boolean() }),
    { maxLength: 60, size: 'max' },
  );
  const keys = fc.array(
    fc.tuple(
      fc.constantFrom(...PIECES, '⌫', '⌫', '⌫', '⌫'),
      fc.integer({ min: 1, max: 8 }),
    ),
    { maxLength: 10 },
  );
  fc.assert(
    fc.property(seeds, keys, (list, typed) => {
      const { ideas, filing, finder } = journalOf(list);
      const query = [];
      for (const [key, count] of typed) {
        if (key === '⌫') query.pop();
        else query.push(key);
        const terms = termsOf(query.join(''));
        const naive = ideas.filter(
          idea =>
            !idea.archived &&
            terms.every(
              term =>
                fold(idea.title).includes(term) ||
                fold(idea.body).includes(term),
            ),
        );
        const { entries, complete } = finder.find(
          filing,
          terms,
          unarchived,
          count,
        );
        expect(entries.map(({ id }) => id)).toEqual(
          naive.slice(0, count).map(({ id }) => id),
        );
        expect(complete && naive.length > count).toBe(false);
      }
    }),
  );
});

test('a snippet is whole characters of the text, and lights exactly those that a naive search finds', () => {
  fc.assert(
    fc.property(text(500), text(3, 1), text(30), (before, needle, after) => {
      const source = `${before} Z${needle}${after}`;
      const [term] = termsOf(`Z${needle}`).filter(one => one.startsWith('z'));
      const characters = charactersOf(source);
      const first = characters.indexOf('Z');
      let last = first;
      while (fold(characters.slice(first, last).join('')).length < term.length)
        last++;

      const spans = highlighted(source, [term]);
      expect(litIn(spans)).toEqual([characters.slice(first, last).join('')]);
      const shown = charactersOf(
        spans
          .map(span => span.text)
          .join('')
          .replace(/^…|\s/g, ''),
      ).join('');
      const whole = characters.filter(one => one.trim());
      expect(
        whole.some((_, start) => whole.slice(start).join('') === shown),
      ).toBe(true);
    }),
  );
});

test('an edit and a deletion show in the next search', () => {
  const { ideas, filing, finder, folded } = journalOf([
    { body: 'fox' },
    { body: 'owl' },
  ]);
  expect(finder.find(filing, ['fox'], unarchived, 5).entries).toHaveLength(1);
  folded.take([
    { ...ideas[0], deleted: true },
    { ...ideas[1], body: 'foxes' },
  ]);
  expect(
    finder.find(filing, ['fox'], unarchived, 5).entries.map(({ id }) => id),
  ).toEqual(['id1']);
});

test('an untitled row shows its first line, then the rest', () => {
  expect(rowTextOf({ body: '\n First line\n\nand\nmore' })).toEqual({
    heading: [{ text: 'First line' }],
    detail: [{ text: 'and more' }],
  });
});
