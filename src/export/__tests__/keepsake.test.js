import fc from 'fast-check';
import { PALETTES } from '../palettes';
import { judgeLength, videoBar } from '../refusals';
import { pixelsOf, setupOf, STYLE_NAMES, STYLES } from '../styles';
import { keepsakeOf } from './fixtures/pages';

const text = fc
  .array(fc.constantFrom('lamp ', '想法', '👨‍👩‍👧‍👦', 'x'.repeat(70), '\n', '\n\n'), {
    maxLength: 120,
    size: 'max',
  })
  .map(parts => parts.join(''));
const side = fc.option(fc.integer({ min: 0, max: 9000 }), { nil: undefined });
const anyExport = fc.constantFrom(...STYLE_NAMES).chain(style =>
  fc.record({
    style: fc.constant(style),
    layout: fc.constantFrom(...STYLES[style].layouts),
    fontSize: fc.integer({ min: 12, max: 28 }),
    interleaveImages: fc.boolean(),
    output: fc.constantFrom('pdf', STYLES[style].video ? 'video' : 'images'),
    title: fc.oneof(
      fc.constantFrom('', 'A lamp', 'A lamp on the long ridge'),
      text,
    ),
    body: text,
    media: fc.array(
      fc.record({
        kind: fc.constantFrom('photo', 'photo', 'audio', 'video', 'file'),
        order: fc.nat(30),
        width: side,
        height: side,
      }),
      { maxLength: 5 },
    ),
  }),
);

const partsOf = keepsake => keepsake.leaves.flatMap(leaf => leaf.parts);
const textOf = (parts, ...kinds) =>
  parts
    .flatMap(part => (kinds.includes(part.content.kind) ? part.lines : []))
    .join('');
const unbroken = words => words.replaceAll('\n', '');

test('in every style the pages hold the whole idea, with each attachment after its paragraph', () =>
  fc.assert(
    fc.property(anyExport, wanted => {
      const parts = partsOf(keepsakeOf(wanted));
      expect(textOf(parts, 'title', 'headline')).toBe(wanted.title.trim());
      // An attachment stands in for the line end between the paragraphs that it parts.
      if (wanted.interleaveImages && wanted.media.length > 0)
        expect(unbroken(textOf(parts, 'body'))).toBe(unbroken(wanted.body));
      else expect(textOf(parts, 'body')).toBe(wanted.body);

      wanted.media.forEach(({ kind, order }, index) => {
        const isIt = part => part.content.attachment?.id === `item${index}`;
        const plays = kind === 'video' && wanted.output === 'video';
        expect(parts.filter(isIt)).toHaveLength(plays ? 0 : 1);
        if (plays) return;
        const before = wanted.body
          .split('\n')
          .slice(0, wanted.interleaveImages ? order : undefined);
        expect(
          unbroken(textOf(parts.slice(0, parts.findIndex(isIt)), 'body')),
        ).toBe(before.join(''));
      });
    }),
  ));

test('nothing overlaps or leaves its page, and a receipt slice is at most 2,000 px', () =>
  fc.assert(
    fc.property(anyExport, wanted => {
      const { leaves, screen } = keepsakeOf(wanted);
      const style = STYLES[wanted.style];
      const faults = leaves.flatMap(leaf => {
        const boxes = [...leaf.parts, screen ?? []].flat();
        const floor = Math.min(leaf.height, leaf.area.y + leaf.area.height);
        return boxes.filter(
          (a, index) =>
            !(a.x + a.width <= leaf.width && a.y + a.height <= floor) ||
            boxes
              .slice(0, index)
              .some(
                b =>
                  a.x < b.x + b.width &&
                  b.x < a.x + a.width &&
                  a.y < b.y + b.height &&
                  b.y < a.y + a.height,
              ),
        );
      });
      expect(faults).toEqual([]);
      const heights = leaves.map(leaf => pixelsOf(wanted.style, leaf).height);
      if (style.strip) expect(Math.max(...heights)).toBeLessThanOrEqual(2000);
      else expect(new Set(heights)).toEqual(new Set([style.height * 3]));
    }),
  ));

test('a photo takes the width of the text, and a tall one shrinks to one page', () => {
  const [wide, tall] = keepsakeOf({
    media: [
      { kind: 'photo', width: 2800, height: 1400 },
      { kind: 'photo', width: 1000, height: 9000 },
    ],
  }).leaves;
  expect(wide.parts).toMatchObject([{ width: 280, height: 156 }]);
  expect(tall.parts).toMatchObject([{ height: tall.area.height }]);
});

test('a line of text and a photo of any shape share one page', () =>
  fc.assert(
    fc.property(anyExport, side, side, ({ style, layout }, width, height) => {
      fc.pre(!STYLES[style].strip);
      const media = [{ kind: 'photo', order: 1, width, height }];
      expect(
        keepsakeOf({ style, layout, body: 'A lamp', media }).leaves,
      ).toHaveLength(1);
    }),
  ));

test('a newspaper runs a short title across the page and ends its columns level', () => {
  const [{ parts }] = keepsakeOf({
    style: 'newspaper',
    title: 'Lamp',
    body: 'line\n'.repeat(10),
  }).leaves;
  expect(parts.map(part => [part.content.kind, part.lines.length])).toEqual([
    ['headline', 1],
    ['body', 5],
    ['body', 5],
  ]);
});

test('each style has its own three palettes, two layouts and two materials', () => {
  const counted = name =>
    new Set(STYLE_NAMES.flatMap(style => STYLES[style][name])).size;
  expect(['palettes', 'layouts', 'materials'].map(counted)).toEqual([
    15, 10, 10,
  ]);
});

test('ink and accent reach 4.5:1 on every paper', () => {
  const light = colour =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
      const level = parseInt(colour.slice(1 + at * 2, 3 + at * 2), 16) / 255;
      return sum + weight * ((level + 0.055) / 1.055) ** 2.4;
    }, 0.05);
  const faint = Object.values(PALETTES).flatMap(({ paper, ink, accent }) =>
    [ink, accent].filter(
      colour =>
        Math.abs(Math.log(light(paper) / light(colour))) < Math.log(4.5),
    ),
  );
  expect(faint).toEqual([]);
});

test('a stored choice that the style does not offer takes its default', () =>
  expect(
    setupOf({
      style: 'receipt',
      palette: 'ivory',
      layout: 'ticket',
      material: 'constructor',
    }),
  ).toMatchObject({
    palette: 'white',
    layout: 'ticket',
    material: 'thermal',
  }));

test('10:00 has no warning and 30:00 is allowed', () =>
  expect(
    [600_000, 600_040, 601_000, 1_800_040, 1_801_000].map(judgeLength),
  ).toEqual(['fine', 'fine', 'long', 'long', 'tooLong']));

test('video needs a clip, a letter or a calculator, and at most 30 minutes in all', () => {
  const clip = { kind: 'audio', durationMs: 900_000 };
  expect(STYLE_NAMES.filter(style => !videoBar(style, [clip, clip]))).toEqual([
    'letter',
    'calculator',
  ]);
  expect(videoBar('letter', [{ kind: 'photo' }, { kind: 'file' }])).toBe(
    'noClips',
  );
  expect(
    videoBar('letter', [clip, clip, { kind: 'video', durationMs: 1000 }]),
  ).toBe('tooLong');
});
