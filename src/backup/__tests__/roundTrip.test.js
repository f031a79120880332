import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { changeSettings } from '../../store/commit';
import { holdDraft } from '../../store/drafts';
import { deleteIdea } from '../../store/ideas';
import { loadRest } from '../../store/load';
import JOURNAL from './fixtures/journal.json';
import {
  attachment,
  fixturePhone,
  idea,
  phone,
  SKETCH,
  textOf,
  usedPhone,
  withText,
} from './phone';

const FORMAT_1 = readFileSync(`${__dirname}/fixtures/backup-1.zip`);

/** Restores over another journal, then relaunches. */
async function restored(archive) {
  const app = await usedPhone();
  expect(await app.restore(archive)).toHaveProperty('done.createdAt');
  return phone(app.disk);
}

test('the format 1 fixture restores whole', async () => {
  const app = await restored(FORMAT_1);
  expect(await app.contents()).toEqual(await (await fixturePhone()).contents());
  expect(app.journal()).toMatchObject({
    recent: ['bread', 'ferry'],
    damaged: 1,
  });
});

test('any text and any bytes come back unchanged', async () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(
        '\0',
        '\r\n',
        '\ufeff',
        '\ufffd',
        '\\ufffd',
        '\ud83d',
        '\u2028',
        '"',
        '\\',
      ),
    ),
  });
  const id = fc.oneof(
    fc.uuid(),
    fc.constantFrom('__proto__', 'constructor', 'media', 'journal'),
  );
  const entry = fc.record({
    id,
    title: fc.option(text, { nil: undefined }),
    body: text,
    archived: fc.boolean(),
    media: fc.array(fc.uint8Array(), { maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(entry, { selector: one => one.id, maxLength: 5 }),
      text,
      async (entries, homeLine) => {
        const app = await phone();
        await app.dispatch(changeSettings({ homeLine }));
        for (const { media, ...fields } of entries) {
          const attachments = media.map((bytes, index) =>
            attachment(fields.id, `${fields.id}-${index}`, {
              name: fields.body,
              bytes: bytes.length,
            }),
          );
          await app.fill(
            {
              ideas: [
                idea(fields.id, {
                  ...fields,
                  attachmentIds: attachments.map(one => one.id),
                }),
              ],
              attachments,
            },
            Object.fromEntries(
              attachments.map((one, index) => [one.localPath, media[index]]),
            ),
          );
        }
        const copy = await restored(await app.archive());
        expect(await copy.contents()).toEqual(await app.contents());
      },
    ),
    { numRuns: 60 },
  );
});

test('more records than one transaction takes', async () => {
  const app = await phone();
  for (const part of ['a', 'b'])
    await app.fill({
      ideas: Array.from({ length: 17000 }, (_, index) => idea(part + index)),
    });
  expect((await restored(await app.archive())).journal().filing).toHaveLength(
    34000,
  );
});

describe('an archive that was unzipped and zipped again', () => {
  const renamed = rename =>
    Object.fromEntries(
      Object.entries(unzipSync(FORMAT_1)).map(([name, bytes]) => [
        rename(name),
        bytes,
      ]),
    );
  const junk = strToU8('junk');
  test.each([
    [
      'by Finder',
      zipSync({
        'ideas 2/': new Uint8Array(),
        ...renamed(name => `ideas 2/${name}`),
        'ideas 2/media/.DS_Store': junk,
        '__MACOSX/ideas 2/._journal.json': junk,
      }),
    ],
    ['inside two folders', zipSync(renamed(name => `备份/ideas/${name}`))],
    ['from the current folder', zipSync(renamed(name => `./${name}`))],
    [
      'with backslashes',
      zipSync(renamed(name => `ideas/${name}`.replaceAll('/', '\\'))),
    ],
    [
      'with a byte-order mark and CRLF',
      withText(FORMAT_1, `\ufeff${textOf(FORMAT_1).replaceAll('\n', '\r\n')}`),
    ],
    ...[
      time => time.replace('.000', ''),
      time => time.replace('T', ' ').replace('Z', '+0000'),
      time =>
        new Date(Date.parse(time) + 5.5 * 3_600_000)
          .toISOString()
          .replace('Z', '+05:30'),
    ].map(respell => [
      `with times such as ${respell('2026-03-02T21:15:00.000Z')}`,
      withText(FORMAT_1, textOf(FORMAT_1).replace(/[\d-]+T[\d:.]+Z/g, respell)),
    ]),
  ])('%s restores the same', async (_, archive) => {
    expect(await (await restored(archive)).contents()).toEqual(
      await (await fixturePhone()).contents(),
    );
  });
});

test('a backup holds no deleted content, stray file, sync state or device setting', async () => {
  const app = await usedPhone();
  await app.fill(
    {
      ideas: [
        idea('kept', { syncState: 'synced', revision: 7 }),
        idea('gone', { body: 'Regret' }),
      ],
      attachments: [attachment('gone', 'orphan', { name: 'Regret.txt' })],
      entries: { 'sync:cursor': 'CURSOR' },
      settings: { homeLine: '', syncEnabled: true, language: 'zh' },
    },
    { 'kept/stray.bin': SKETCH, 'gone/orphan.bin': SKETCH },
  );
  await app.dispatch(deleteIdea('gone'));
  await app.dispatch(deleteIdea('mine'));
  const archive = await app.archive();
  expect(Object.keys(unzipSync(archive))).toEqual(['journal.json']);
  expect(JSON.parse(textOf(archive)).ideas.map(({ id }) => id)).toEqual([
    'kept',
  ]);
  expect(textOf(archive)).not.toMatch(
    /Regret|Old words|CURSOR|sync|revision|language/,
  );
  expect(await app.disk.files.list('scratch')).toEqual([]);
});

test('a restore switches sync off, makes every record new to the server and keeps the languages', async () => {
  const app = await phone();
  await app.fill({
    ideas: [idea('one', { syncState: 'synced', revision: 7 })],
    cabinets: [1, 2, 3, 4, 5].map(n => ({
      ...JOURNAL.cabinets[0],
      id: `c${n}`,
      syncState: 'pending',
    })),
  });
  const archive = await app.archive();
  const languages = { language: 'zh', dictationLocale: 'zh-CN' };
  await app.dispatch(
    changeSettings({
      ...languages,
      syncEnabled: true,
      lastSyncAt: '2027-01-01T00:00:00.000Z',
    }),
  );
  await app.restore(archive);
  const { ideas, cabinets, settings } = await app.contents();
  expect(ideas).toEqual([idea('one', { syncState: 'local' })]);
  expect(cabinets.map(one => one.syncState)).toEqual(Array(5).fill('local'));
  expect(settings).toEqual({ ...languages, homeLine: '', syncEnabled: false });
  expect(app.runtime.vault.journalId).not.toBe('first');
});

test('an attachment that has lost its file is counted, and stops nothing', async () => {
  expect(await (await fixturePhone()).backUp()).toEqual({
    done: { missing: 1 },
  });
});

test('a damaged attachment travels with its file', async () => {
  const app = await usedPhone();
  app.disk.databases.contents
    .get('journal-first')
    .set('attachment:note', '{"torn');
  const relaunched = await phone(app.disk);
  await relaunched.runtime.vault.drain();
  const { damaged, media } = await (
    await restored(await relaunched.archive())
  ).contents();
  expect(Object.values(damaged)).toEqual(['{"torn']);
  expect(media).toEqual({ 'mine/note.bin': strToU8('Old file') });
});

test('a record that breaks its schema is set aside, and the rest restores', async () => {
  const app = await usedPhone();
  await app.fill({
    ideas: [idea('odd', { body: 'Still mine', createdAt: 'yesterday' })],
  });
  const { ideas, damaged } = await (
    await restored(await app.archive())
  ).contents();
  expect(ideas.map(({ id }) => id)).toEqual(['mine']);
  expect(Object.values(damaged)).toEqual([
    expect.stringContaining('Still mine'),
  ]);
});

test('words that storage has not taken yet are backed up', async () => {
  const app = await usedPhone();
  app.faults.writes = true;
  app
    .dispatch(holdDraft('mine'))
    .draft.write(
      'title',
      { start: 0, end: 0, text: 'Just typed' },
      { start: 0, end: 0 },
    );
  expect(textOf(await app.archive())).toContain('Just typed');
});

test('a backup waits for the whole journal, and refuses part of one', async () => {
  const app = await usedPhone();
  void app.dispatch(loadRest());
  expect(await app.backUp()).toHaveProperty('done');

  app.faults.reads = true;
  await app.dispatch(loadRest());
  expect(await app.backUp()).toEqual({ refusal: { reason: 'unloaded' } });
  app.faults.reads = false;
  expect(await app.backUp()).toHaveProperty('done');
});

test('the question gives the date and both counts, and progress runs to the end', async () => {
  const archive = await (await fixturePhone()).archive();
  const confirm = jest.fn(async () => true);
  const steps = [];
  await (await usedPhone()).restore(archive, confirm, step => steps.push(step));
  expect(confirm).toHaveBeenCalledWith({
    createdAt: '2027-01-06T12:00:00.000Z',
    backupIdeas: 3,
    currentIdeas: 1,
  });
  const fractions = steps
    .filter(step => step?.stage === 'restoring')
    .map(step => step.fraction);
  expect(fractions).toEqual([0, expect.any(Number), expect.closeTo(1)]);
});
