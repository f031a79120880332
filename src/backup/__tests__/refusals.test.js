import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { holdDraft } from '../../store/drafts';
import {
  fixturePhone,
  idea,
  textOf,
  usedPhone,
  withJson,
  withText,
} from './phone';

const GOOD = readFileSync(`${__dirname}/fixtures/backup-1.zip`);
const FILES = unzipSync(GOOD);
const SKETCH_NAME = 'media/ferry/sketch.bin';
const x = strToU8('x');

const snapshot = ({ databases, files }) => ({
  databases: [...databases.contents].map(([name, rows]) => [name, [...rows]]),
  files: [...files.contents],
});

/** The refusal, after checking that nothing was asked and the disk is as it was. */
async function refusalOf(archive, prepare = () => {}) {
  const app = await usedPhone();
  prepare(app.services);
  const before = snapshot(app.disk);
  const confirm = jest.fn();
  const { refusal } = await app.restore(archive, confirm);
  expect(confirm).not.toHaveBeenCalled();
  expect(snapshot(app.disk)).toEqual(before);
  return refusal;
}

/** Changes what the archive's index says of each file. */
const listedAs =
  change =>
  ({ archiver }) => {
    const { list } = archiver;
    archiver.list = async path =>
      (await list(path)).map(file => ({ ...file, ...change }));
    archiver.unpack = () =>
      Promise.reject(new Error('Nothing may be unpacked'));
  };

test.each([
  ['a file that is no archive', strToU8('Dear diary'), { reason: 'notBackup' }],
  [
    'an archive of something else',
    zipSync({ 'a.txt': x }),
    { reason: 'notBackup' },
  ],
  [
    'another app’s journal.json',
    withText(GOOD, '{"entries": []}'),
    { reason: 'notBackup' },
  ],
  [
    'two backups in one archive',
    zipSync({ a: FILES, b: FILES }),
    { reason: 'several' },
  ],
  [
    'a newer version',
    withJson(GOOD, json => Object.assign(json, { version: 2, ideas: 0 })),
    { reason: 'newer', version: 2 },
  ],
  [
    'no version',
    withJson(GOOD, json => delete json.version),
    { reason: 'invalid', place: 'version' },
  ],
  [
    'JSON that is cut short',
    withText(GOOD, textOf(GOOD).slice(0, -9)),
    { reason: 'notJson' },
  ],
  [
    'JSON in Latin-1',
    withText(GOOD, Buffer.from(textOf(GOOD), 'latin1')),
    { reason: 'notUtf8' },
  ],
  [
    'JSON in UTF-16',
    withText(GOOD, Buffer.from(`\ufeff${textOf(GOOD)}`, 'utf16le')),
    { reason: 'notUtf8' },
  ],
  [
    'an idea with no body',
    withJson(GOOD, json => delete json.ideas[1].body),
    { reason: 'invalid', place: 'ideas[1].body' },
  ],
  ...['2026-03-02T21:15:00', '2026-03-02', '2026-02-30T21:15:00Z'].map(time => [
    `the time ${time}`,
    withJson(GOOD, json => (json.ideas[0].createdAt = time)),
    { reason: 'invalid', place: 'ideas[0].createdAt' },
  ]),
  [
    'two ideas with one id',
    withJson(GOOD, json => (json.ideas[2].id = json.ideas[0].id)),
    { reason: 'duplicate', place: 'ideas[2].id' },
  ],
  [
    'a set-aside entry under another key',
    withJson(GOOD, json => (json.damaged[0].key = 'settings')),
    { reason: 'invalid', place: 'damaged[0].key' },
  ],
  [
    'an attachment outside the media folder',
    withJson(GOOD, json => (json.attachments[0].localPath = '../first/a')),
    { reason: 'unsafePath' },
  ],
  [
    'a listed file outside the media folder',
    withJson(GOOD, json => (json.files[0].localPath = '/a/b')),
    { reason: 'unsafePath' },
  ],
  [
    'a missing file',
    zipSync({ 'journal.json': FILES['journal.json'] }),
    { reason: 'missingFile', file: SKETCH_NAME },
  ],
  [
    'a file of another size',
    zipSync({ ...FILES, [SKETCH_NAME]: x }),
    { reason: 'wrongSize', file: SKETCH_NAME },
  ],
])('%s is refused by name', async (_, archive, refusal) => {
  expect(await refusalOf(archive)).toEqual(refusal);
});

test.each(['../a', 'media/../../a', '/a', '..\\a', 'C:\\a', 'media/..'])(
  'an entry named %s is refused',
  async name => {
    expect(await refusalOf(zipSync({ ...FILES, [name]: x }))).toEqual({
      reason: 'unsafePath',
    });
  },
);

test('an archive cut short anywhere is called incomplete', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(GOOD.length - 1), async length => {
      expect(await refusalOf(GOOD.subarray(0, length))).toEqual({
        reason: 'truncated',
      });
    }),
    { examples: [[0], [1], [GOOD.length - 1]] },
  ));

test.each([
  [
    'contents larger than the free space',
    { bytes: 2 ** 40 },
    { reason: 'noSpace', needed: 3 * 2 ** 40 + 20e6, free: 2 ** 36 },
  ],
  [
    'more text than can be read',
    { bytes: 250e6 + 1 },
    { reason: 'tooMuchText', most: 250e6 },
  ],
  ['a password', { encrypted: true }, { reason: 'encrypted' }],
])('%s: refused before anything is unpacked', async (_, change, refusal) => {
  expect(await refusalOf(GOOD, listedAs(change))).toEqual(refusal);
});

test('backing out of the picker or the question changes nothing', async () => {
  const app = await usedPhone();
  const before = snapshot(app.disk);
  expect(await app.restore(undefined)).toEqual({ done: undefined });
  expect(await app.restore(GOOD, async () => false)).toEqual({
    done: undefined,
  });
  expect(snapshot(app.disk)).toEqual(before);
});

test('a restore does not go ahead of a save that is failing', async () => {
  const app = await usedPhone();
  app.faults.writes = true;
  void app.fill({ ideas: [idea('late')] });
  expect(await app.restore(GOOD)).toEqual({ refusal: { reason: 'unsaved' } });
  expect(app.journal().filing).toHaveLength(2);
});

test.each([
  ['is still open', () => {}],
  ['has been closed again', held => held.release()],
])('an idea started during a restore is kept when it %s', async (_, leave) => {
  const app = await usedPhone();
  const outcome = await app.restore(GOOD, undefined, step => {
    if (step?.fraction !== 1) return;
    const held = app.dispatch(holdDraft('caught'));
    held.draft.write(
      'title',
      { start: 0, end: 0, text: 'From the widget' },
      { start: 0, end: 0 },
    );
    leave(held);
  });
  expect(outcome).toEqual({ refusal: { reason: 'busy' } });
  expect([...app.disk.databases.contents.keys()]).toEqual([
    'device',
    'journal-first',
  ]);
});

test('one job runs at a time', async () => {
  const app = await usedPhone();
  const restoring = app.restore(GOOD);
  expect(await app.backUp()).toEqual({ refusal: { reason: 'busy' } });
  expect(await restoring).toHaveProperty('done');
});

test('a file that was unpacked short stops the restore', async () => {
  const app = await usedPhone();
  const before = await app.contents();
  const { write } = app.disk.files;
  app.disk.files.write = (path, bytes) =>
    write(path, path.startsWith('media/') ? bytes.slice(1) : bytes);
  expect(await app.restore(GOOD)).toEqual({ refusal: { reason: 'failed' } });
  expect(await app.contents()).toEqual(before);
});

test('a disk that fills during a restore is named, whatever the error was', async () => {
  const app = await usedPhone();
  app.services.databases.open = async () => {
    app.faults.diskFull = true;
    throw new Error('SQLite error 13');
  };
  expect(await app.restore(GOOD)).toEqual({ refusal: { reason: 'diskFull' } });
});

test.each([
  [
    'too little space',
    ({ files }) => (files.freeSpace = async () => 1000),
    'noSpace',
  ],
  [
    'a file that the archiver silently dropped',
    ({ archiver }) => {
      const { pack } = archiver;
      archiver.pack = (path, members, onProgress) =>
        pack(path, members.slice(0, -1), onProgress);
    },
    'failed',
  ],
])(
  'after %s no backup is shared or left behind',
  async (_, prepare, reason) => {
    const app = await fixturePhone();
    prepare(app.services);
    expect(await app.backUp()).toMatchObject({ refusal: { reason } });
    expect(app.shared).toEqual([]);
    expect(await app.disk.files.list('scratch')).toEqual([]);
  },
);
