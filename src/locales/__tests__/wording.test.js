import i18next from 'i18next';
import { speakLanguage } from '..';

const flattened = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, value]) =>
        flattened(value, `${path}.${key}`),
      );
const slotsIn = language =>
  flattened(i18next.getResourceBundle(language, 'translation')).map(
    ([key, text]) => [key, [...new Set(text.match(/{{(?!count)\w+/g))].sort()],
  );

test('both languages have the same strings, with the same slots', () => {
  expect(Object.fromEntries(slotsIn('zh'))).toEqual(
    Object.fromEntries(slotsIn('en')),
  );
});

test('a user’s text stays text in a message', () => {
  speakLanguage('en');
  const name = '{{name}} $t(common.ok) <b> $&';
  expect(i18next.t('cabinets.deleteQuestion', { name })).toBe(
    `Delete “${name}”?`,
  );
});
