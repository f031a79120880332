// The cases are model-written, except the "real speech" ones: PocketSphinx's partial results on the
// recordings in Debian's pocketsphinx-testdata. None was recorded on an iPhone.
import cases from './fixtures/cases.json';
import { play } from './play';

const wordsOf = text =>
  text
    .toLowerCase()
    .match(/[\p{L}\p{N}\p{Extended_Pictographic}]+/gu)
    .join(' ');

test.each(cases.map(one => [one.name, one]))('%s', async (_name, one) => {
  const { input, speech, dictation, saves, seen } = await play(one);
  seen.forEach(([shown, wanted]) => expect(shown).toBe(wanted));
  if (one.after === null) return;
  const plain = one.match === 'words' ? wordsOf : text => text;
  expect(plain(input.text)).toBe(plain(one.after));
  expect(saves.at(-1)?.body ?? one.after).toBe(input.text);
  expect(speech.open).toBe(one.listening ?? false);
  expect(dictation.view().trouble !== undefined).toBe(one.note ?? false);
});

/** "p:" is a partial result, "s:" a settled one, "f:" a final; "…" is a pause, "■" the mic button. */
function stepsOf(script) {
  const kinds = { p: 'partial', s: 'settled', f: 'final', t: 'type' };
  const marks = {
    '…': ['wait', 1500],
    '·': ['wait', 700],
    '■': ['mic'],
    '↶': ['undo'],
  };
  return [
    ['mic'],
    ...script
      .split(' / ')
      .map(step => marks[step] ?? [kinds[step[0]], step.slice(2)]),
  ];
}

const textAfter = async (before, script, locale) =>
  (await play({ before, steps: stepsOf(script), locale })).input.text;
const LONG =
  'The kitchen needs a shelf above the door for the big pans that never fit anywhere and a rail under it for the ladles and the sieve and the old whisk from the market in town';

test.each([
  ['p:Buy milk / … / p:Buy / p:Buy eggs', 'Buy milk buy eggs'],
  ['p:I need tea / … / p:I need / p:I need rest', 'I need tea I need rest'],
  ['p:Call the vet / … / p:Call the bank', 'Call the vet call the bank'],
  ['p:Item one / … / p:Item two', 'Item one item two'],
  ['s:Yes. / … / p:Yes / s:Yes.', 'Yes. Yes.'],
  ['s:Call Tom. / … / s:Call Tim.', 'Call Tom. Call Tim.'],
  ['s:Go home now. / … / s:Go home.', 'Go home now. Go home.'],
  ['s:Buy milk. / … / p:Buy milk. / p:Buy milk. Call', 'Buy milk. Call'],
  [
    's:Keep going on and on. / … / p:Keep going on and on. / s:Keep going on and on.',
    'Keep going on and on. Keep going on and on.',
  ],
  ['s:Keep going. / … / s:Keep going.', 'Keep going.'],
  ['s:好 / … / p:好 / s:好', '好好'],
  [
    'p:He was not fun builds / … / p:He was not until exposed young',
    'He was not until exposed young',
  ],
  [
    'p:I need to buy milk / … / p:I need to call the vet',
    'I need to buy milk I need to call the vet',
  ],
  ['p:Remember the milk / ■ / f:Uh', 'Remember the milk'],
  ['p:Hello / ■ / f:.', 'Hello'],
  [
    'p:Buy some milk and eggs / ■ / … / f:By some milk',
    'Buy some milk and eggs',
  ],
  ['s:A list. / … / s:\n / … / s:Bread', 'A list.\nBread'],
  ['s:Buy milk and eggs. / s:Buy tea.', 'Buy milk and eggs. Buy tea.'],
  ['p:Lemons. / … / p:Lemon / p:Melon soup', 'Lemon melon soup'],
  ['p:Fries minding / … / p:Reminding', 'Fries minding reminding'],
  ['p:Note book / … / p:Notebook', 'Notebook'],
  [
    'p:I think we can / … / p:I think we can not / p:I think we cannot go.',
    'I think we cannot go.',
  ],
  ['s:房租是2000 / … / p:房租是2500元', '房租是2500元'],
  [
    's:Her number is 415 / … / p:Her number is 415-555-1234.',
    'Her number is 415-555-1234.',
  ],
  [
    's:Her number is 415 / … / p:Her number is 415555 / s:Her number is 415555 / … / p:Her number is 415-555-1234.',
    'Her number is 415-555-1234.',
  ],
  ['s:Meet at three / … / p:Meet at 3:30 tomorrow', 'Meet at 3:30 tomorrow'],
  [
    's:Hello. / … / p:Hello. I need a note / … / p:Hello. I need a note book / p:Hello. I need a notebook today. / ↶',
    'Hello.',
  ],
  [
    'p:Call the dentist / · / p:Call the dentist. / · / p:Buy / p:Buy milk',
    'Call the dentist. Buy milk',
  ],
  ['p:买牛奶 / · / p:买牛奶。 / · / p:明天开会', '买牛奶。明天开会'],
  [
    'p:Call the dentist about the appointment on Monday / ■ / f:Call the dentist about the appointment',
    'Call the dentist about the appointment on Monday',
  ],
  [
    'p:Go forward ten metres the / s:Go forward ten metres.',
    'Go forward ten metres.',
  ],
  [
    'p:Call mum / … / p:Call mum then buy milk and eggs / ■ / f:Then buy milk and eggs and bread.',
    'Call mum then buy milk and eggs and bread.',
  ],
  ['p:百分之五十 / … / s:50%', '百分之五十'],
  ['p:Half past three / … / s:3:30', 'Half past three'],
  ['s:No. / p:Not / p:Not today', 'No. Not today'],
  ['p:I scream / … / p:Ice cream', 'Ice cream'],
  ['p:I scream / … / p:Ice cream for dinner', 'Ice cream for dinner'],
  ['p:Twenty five / … / s:25.', '25.'],
  [
    'p:It costs twenty five dollars / … / p:It costs $25 a month',
    'It costs $25 a month',
  ],
  ['p:Buy milk / … / p:Buy milk. Call the vet', 'Buy milk. Call the vet'],
  ['s:Buy milk / … / p:Buy milk, then rest', 'Buy milk, then rest'],
  ['s:Buy milk. / … / p:Buy milk and eggs', 'Buy milk. And eggs'],
  ['p:I work at / … / p:I work at Apple', 'I work at Apple'],
  ['p:Hello there / ■ / f:Hello', 'Hello there'],
  [
    's:Buy milk. / … / p:Call / ■ / f:Buy milk. Call the vet.',
    'Buy milk. Call the vet.',
  ],
  [
    's:By milk. / … / p:Call / s:Call a vet. / ■ / f:Buy milk, call the vet.',
    'By milk. Call a vet.',
  ],
  ['s:Buy milk. / … / p:Call / ■ / f:Buy milk.', 'Buy milk. Call'],
  ['s:Go on. / … / p:Go / s:Go on. / ■ / f:Go on. Go on.', 'Go on. Go on.'],
  ['s:Go on. / … / p:Go / p:Go on / ■ / f:Go on.', 'Go on. Go on.'],
  ['s:Buy milk. / … / ■ / f:Thanks.', 'Buy milk. Thanks.'],
  [`p:${LONG} / p:Also / p:Also paint`, `${LONG} also paint`],
  [`p:${LONG} / p:The / p:The hall too`, `${LONG} the hall too`],
  [
    `s:${LONG}. / … / p:${LONG.replace('The kitchen', 'Our little kitchen')}. Then paint`,
    `${LONG}. Then paint`,
  ],
  ['s:今天下雨。 / … / p:今天下雨，记得带伞', '今天下雨。记得带伞'],
  ['p:记得带山 / … / s:记得带伞。', '记得带伞。'],
  ['p:One thing / … / p:One thing and another / ↶', 'One thing'],
  ['p:Not this / ↶ / p:Not this but that', 'But that'],
  ['s:One. / … / s:Two. / ↶ / ↶ / ↶', ''],
  ['s:Spoken. / t: Typed. / … / ↶', ' Typed.'],
  ['p:Buy milk / t:! / s:Buy milk.', 'Buy milk!'],
  ['p:Buy milk / t: (oat) / s:Buy milk.', 'Buy milk (oat)'],
])('%s', async (script, wanted) => {
  expect(await textAfter('|', script)).toBe(wanted);
});

test.each([
  ['Tell|', 'Mark to call.', 'Tell Mark to call.'],
  ['Fly to|', 'New York', 'Fly to New York'],
  ['A|', 'New idea', 'A new idea'],
  ['Ask|', 'NASA', 'Ask NASA'],
  ['|', 'iPhone first', 'iPhone first'],
  ['So|', 'Don’t go', 'So don’t go'],
  ['So|', "Can't go", "So can't go"],
  ['So|', "It's late", "So it's late"],
  ['So|', 'A plan', 'So a plan'],
  ['Fruit, e.g.|', 'figs', 'Fruit, e.g. figs'],
  ['Meet at | sharp', '9 a.m.', 'Meet at 9 a.m. sharp'],
  ['She said "|"', 'Come in.', 'She said "come in"'],
  ['- |', 'bread', '- Bread'],
  ['One|, two', 'And a half.', 'One and a half, two'],
  ['Top|\nNext', 'Line ends.', 'Top line ends.\nNext'],
  ['Wo|rd', 'More', 'Word more'],
  ['Don|’t', 'Stop', 'Don’t stop'],
  ['我用|写字', 'iPad', '我用iPad写字'],
  ['好。|明天见', '下雨了。', '好。下雨了。明天见'],
  ['今天|很好', '天气。', '今天天气很好'],
  ['안녕|', '하세요', '안녕 하세요'],
  ['Keep [this] word', '.', 'Keep this word'],
  ['No caret', 'Goes last.', 'No caret goes last.'],
])('fit: %j takes %j', async (before, spoken, wanted) => {
  expect(await textAfter(before, `s:${spoken}`)).toBe(wanted);
});

test('fit: another language keeps its capitals', async () => {
  expect(await textAfter('Die|', 's:Hand', 'de-DE')).toBe('Die Hand');
});
