import { sizeInWords } from '../fileSize';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1250, '1.3 KB'],
  [999_600, '1 MB'],
  [48_400_000, '48 MB'],
  [2e12, '2000 GB'],
])('%d bytes read as %s', (bytes, words) =>
  expect(sizeInWords(bytes)).toBe(words),
);
