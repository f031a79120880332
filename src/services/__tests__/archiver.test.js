// Through the ZIP library's and the picker's own JS, against fakes of their native modules.
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import {
  blankDisk,
  fixturePhone,
  phone,
  SKETCH,
} from '../../backup/__tests__/phone';
import { BrokenArchiveError } from '../../types/archiver';
import { archiver } from '../archiver';
import { files } from '../files';

const mockModules = { RNDocumentPicker: {}, RNZipArchive: {} };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const real = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const ours = name =>
    new Proxy({}, { get: (_, method) => mockModules[name][method] });
  const lookUp = get => name =>
    /^RN(DocumentPicker|ZipArchive)$/.test(name) ? ours(name) : get(name);
  return { get: lookUp(real.get), getEnforcing: lookUp(real.getEnforcing) };
});
jest.mock('../paths', () => ({ absolutePath: path => `/app/${path}` }));
jest.mock('../files', () => ({
  files: require('../../../standins/memoryStorage').memoryFiles(),
}));

const PREVIEW_BACKUP = readFileSync(
  `${__dirname}/../../backup/__tests__/fixtures/backup-1.zip`,
);
const disk = files.contents;
const inApp = absolute => absolute.replace(/^\/app\//, '');
const failure = code => Object.assign(new Error(code), { code });
const progress = fraction =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: fraction });

function opened(archive) {
  try {
    return Object.entries(unzipSync(disk.get(inApp(archive))));
  } catch {
    throw failure('ERR_FILE_NOT_FOUND');
  }
}

/** As RNZipArchive.mm behaves. */
const nativeZip = () => ({
  addListener() {},
  removeListeners() {},
  zipFiles: jest.fn(async ([folder], archive, level) => {
    const parent = inApp(archive).replace(/\/[^/]+$/, '');
    if ((await files.list(parent)).length === 0) throw failure('ERR_ZIP');
    const names = await files.list(inApp(folder));
    const contents = names.map(name => [
      name,
      disk.get(`${inApp(folder)}/${name}`),
    ]);
    disk.set(inApp(archive), zipSync(Object.fromEntries(contents), { level }));
    progress(1);
  }),
  listContents: async archive =>
    opened(archive).map(([path, bytes]) => ({
      path,
      size: bytes.length,
      isDirectory: /[\\/]$/.test(path),
      isEncrypted: false,
    })),
  unzip: jest.fn(async (archive, folder, _charset, wanted) => {
    const slashed = name => `${name.replaceAll('\\', '/')}/`;
    const chosen = opened(archive).filter(
      ([name]) =>
        !name.startsWith('__MACOSX/') &&
        (wanted?.some(one => slashed(name).startsWith(slashed(one))) ?? true),
    );
    if (chosen.length === 0) throw failure('ERR_INVALID_ARGS');
    chosen.forEach(([name, bytes]) =>
      disk.set(`${inApp(folder)}/${name}`, bytes),
    );
    progress(1);
  }),
});

function userPicks(bytes) {
  disk.set('file:///inbox/backup.zip', bytes);
  mockModules.RNDocumentPicker.pick = jest.fn(async () => [
    { uri: 'file:///inbox/backup.zip' },
  ]);
}

const iPhone = (open = phone) => open({ ...blankDisk(), files }, { archiver });

beforeEach(() => {
  jest.restoreAllMocks();
  disk.clear();
  mockModules.RNZipArchive = nativeZip();
});

test('a backup made on the phone has the preview’s layout, and JS reads no media byte', async () => {
  const app = await iPhone(fixturePhone);
  const readBytes = jest.spyOn(files, 'readBytes');
  const steps = [];
  await app.backUp(step => steps.push(step?.fraction));
  const contents = unzipSync(app.shared[0]);
  expect(Object.keys(contents)).toEqual(Object.keys(unzipSync(PREVIEW_BACKUP)));
  expect(contents['media/ferry/sketch.bin']).toEqual(SKETCH);
  expect(mockModules.RNZipArchive.zipFiles.mock.calls[0][2]).toBe(0);
  expect(steps).toEqual([0, 1, undefined]);
  // The one read is this test's own share sheet.
  expect(readBytes.mock.calls).toEqual([[expect.stringMatching(/\.zip$/)]]);
  expect([...disk.keys()]).toEqual(['media/first/ferry/sketch.bin']);
});

test.each([
  ['as the preview made it', name => name],
  ['inside a folder', name => `ideas 2/${name}`],
  ['with backslashes', name => `ideas/${name}`.replaceAll('/', '\\')],
])(
  'a backup restores on the phone %s, and leaves no copy',
  async (_, rename) => {
    const entries = Object.entries({
      ...unzipSync(PREVIEW_BACKUP),
      'media/': new Uint8Array(),
      'extra.txt': strToU8('x'),
    });
    userPicks(
      zipSync(
        Object.fromEntries(
          entries.map(([name, bytes]) => [rename(name), bytes]),
        ),
      ),
    );
    const [readBytes, readText] = ['readBytes', 'readText'].map(name =>
      jest.spyOn(files, name),
    );
    const app = await iPhone();
    expect(await app.restore()).toHaveProperty('done.backupIdeas', 3);
    expect(readBytes).not.toHaveBeenCalled();
    expect(readText.mock.calls).toEqual([
      [expect.stringMatching(/journal\.json$/)],
    ]);
    expect([...disk.values()]).toEqual([SKETCH]);
    expect(await app.contents()).toEqual(
      await (await fixturePhone()).contents(),
    );
    expect(mockModules.RNDocumentPicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({ type: ['public.zip-archive'], mode: 'import' }),
    );
  },
);

test('many files are asked for by their one folder', async () => {
  const names = ['b/media/one/a.jpg', 'b/media/one/b.jpg', 'b/media/two/a.jpg'];
  disk.set(
    'in.zip',
    zipSync(Object.fromEntries(names.map(name => [name, strToU8(name)]))),
  );
  await archiver.unpack(
    'in.zip',
    names.map(name => ({ name, path: `out/${name}` })),
    () => {},
  );
  expect(await files.list('out')).toEqual(names);
  expect(mockModules.RNZipArchive.unzip.mock.calls[0][3]).toEqual(['b/media']);
});

test('cancelling the picker is no error', async () => {
  mockModules.RNDocumentPicker.pick = () =>
    Promise.reject(failure('OPERATION_CANCELED'));
  expect(await archiver.pick('scratch/picked.zip')).toBe(false);
});

test('a truncated archive is named', async () => {
  userPicks(PREVIEW_BACKUP.subarray(0, 500));
  expect(await (await iPhone()).restore()).toEqual({
    refusal: { reason: 'truncated' },
  });
});

test('a failed checksum is a broken archive, and what was unpacked is removed', async () => {
  mockModules.RNZipArchive.unzip = async (_, folder) => {
    disk.set(`${inApp(folder)}/a`, SKETCH);
    throw failure('ERR_CORRUPT_ARCHIVE');
  };
  await expect(
    archiver.unpack('in.zip', [{ name: 'a', path: 'out/a' }], () => {}),
  ).rejects.toThrow(BrokenArchiveError);
  expect(disk.size).toBe(0);
});
