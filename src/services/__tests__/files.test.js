import fc from 'fast-check';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import { DiskFullError } from '../../types/storage';
import { fakeFileSystem } from './fixtures/fileSystem';

const disk = fakeFileSystem();
NativeModules.ReactNativeFs = disk.module;
const { files } = require('../files');
const { absolutePath, fileUrl, pathOfUrl } = require('../paths');

afterEach(disk.erase);

const AWKWARD = 'scratch/100% 想法 #1?.txt';

test('scratch files are in the temporary folder, and the rest in Documents', () => {
  expect(['scratch/a', 'scratchy/a'].map(absolutePath)).toEqual([
    `${disk.root}/tmp/scratch/a`,
    `${disk.root}/Documents/scratchy/a`,
  ]);
});

test("a file's address leads back to it, whatever its name", () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      const path = `media/a${name.replaceAll('/', '')}`;
      expect(fileURLToPath(fileUrl(path))).toBe(absolutePath(path));
      expect(pathOfUrl(fileUrl(path))).toBe(absolutePath(path));
    }),
  ));

test('text is written, replaced and appended to, in folders made on the way', async () => {
  await files.write(AWKWARD, 'An earlier, longer text');
  await files.write(AWKWARD, '想法 ');
  await files.append(AWKWARD, '💡');
  expect(await files.readText(AWKWARD)).toBe('想法 💡');
  expect(await files.size(AWKWARD)).toBe(11);
  expect(fs.existsSync(new URL(await files.uri(AWKWARD)))).toBe(true);
});

test('any range of bytes reads back, the empty one too', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array(),
      fc.nat(12),
      fc.nat(12),
      async (bytes, offset, length) => {
        await files.write('a/b', bytes);
        expect(await files.readBytes('a/b')).toEqual(bytes);
        expect(await files.readBytes('a/b', { offset, length })).toEqual(
          bytes.slice(offset, offset + length),
        );
      },
    ),
  ));

test('what is missing has no size, address or contents, and removing it is no error', async () => {
  await files.remove('gone');
  expect(
    await Promise.all([
      files.size('gone'),
      files.uri('gone'),
      files.list('gone'),
    ]),
  ).toEqual([undefined, undefined, []]);
});

test('a folder is listed and removed with all that is below it', async () => {
  for (const path of ['m/a', 'm/b/c/d', 'n/e']) await files.write(path, '');
  expect((await files.list('m')).sort()).toEqual(['a', 'b/c/d']);
  await files.remove('m');
  expect([await files.list('m'), await files.list('n')]).toEqual([[], ['e']]);
});

test.each([
  ['move', undefined],
  ['copy', 3],
])('%s replaces its target, but not with a missing file', async (act, left) => {
  await files.write('from', 'new');
  await files.write('to/file', 'old');
  await expect(files[act]('gone', 'to/file')).rejects.toThrow();
  expect(await files.readText('to/file')).toBe('old');
  await files[act]('from', 'to/file');
  expect(await files.readText('to/file')).toBe('new');
  expect(await files.size('from')).toBe(left);
});

test("a picker's file is taken over from its encoded address", async () => {
  await files.write(AWKWARD, 'picked');
  await files.adopt(pathToFileURL(absolutePath(AWKWARD)).href, 'media/1/2');
  expect(await files.readText('media/1/2')).toBe('picked');
  expect(await files.size(AWKWARD)).toBeUndefined();
});

test.each([
  ['write', () => files.write('kept', 'Too much text')],
  ['append', () => files.append('kept', new Uint8Array(9))],
  ['copy', () => files.copy('kept', 'copy')],
])('a full disk is named by %s, and what was there stays', async (_, act) => {
  await files.write('kept', 'Kept');
  disk.free = 2;
  await expect(act()).rejects.toBeInstanceOf(DiskFullError);
  expect(await files.readText('kept')).toBe('Kept');
});
