import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { buildConfig } from '../../constants/config';
import { fakeFileSystem } from './fixtures/fileSystem';

const disk = fakeFileSystem();
const SUPPORT = `${disk.root}/Library/Application Support`;
const ROOT = `${SUPPORT}/${buildConfig.bundleId}/async-storage`;
const opened = new Map();

/** As the library opens a database on its first use in a launch. */
function rowsOf(name) {
  if (!opened.has(name)) {
    if (!fs.existsSync(SUPPORT)) throw new Error('No Application Support');
    const folder = `${ROOT}/databases/${name}`;
    fs.mkdirSync(folder, { recursive: true });
    disk.excluded.add(ROOT).add(folder);
    opened.set(name, new Map());
  }
  return opened.get(name);
}

NativeModules.ReactNativeFs = disk.module;
NativeModules.RNAsyncStorage = {
  getValues: async (name, keys) =>
    keys.map(key => ({ key, value: rowsOf(name).get(key) ?? null })),
  setValues: jest.fn(async (name, entries) =>
    entries.forEach(({ key, value }) => rowsOf(name).set(key, value)),
  ),
  removeValues: async (name, keys) =>
    keys.forEach(key => rowsOf(name).delete(key)),
  getKeys: async name => [...rowsOf(name).keys()],
};
const { databases } = require('../databases');

afterEach(() => {
  disk.erase();
  opened.clear();
});

test("a fresh install opens, and no folder is left out of the phone's backups", async () => {
  await Promise.all([databases.open('device'), databases.open('journal')]);
  expect([...opened.keys()]).toEqual(['device', 'journal']);
  expect([...disk.excluded]).toEqual([]);
});

test('a batch is one native call, and databases keep their keys apart', async () => {
  const one = await databases.open('one');
  const other = await databases.open('other');
  await one.setMany({ a: '想法', b: '2' });
  await one.removeMany(['b']);
  expect(NativeModules.RNAsyncStorage.setValues).toHaveBeenCalledTimes(1);
  expect(await one.getMany(['a', 'b'])).toEqual({ a: '想法', b: null });
  expect([await one.getAllKeys(), await other.getAllKeys()]).toEqual([
    ['a'],
    [],
  ]);
});

test('a failed write rejects', async () => {
  const database = await databases.open('one');
  NativeModules.RNAsyncStorage.setValues.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  await expect(database.setMany({ a: '1' })).rejects.toThrow();
});

test("destroying removes that database's folder alone, and may be repeated", async () => {
  await databases.open('old');
  await databases.open('older');
  await databases.destroy('old');
  await databases.destroy('old');
  expect(fs.readdirSync(`${ROOT}/databases`)).toEqual(['older']);
});
