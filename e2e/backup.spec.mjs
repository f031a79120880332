import { expect, test } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import {
  button,
  expectAccessible,
  launch,
  openTab,
  seed,
  words,
} from './app.mjs';
import { backUp, chooseBackup, restore } from './backup.mjs';

const fixture = name =>
  readFileSync(
    new URL(`../src/backup/__tests__/fixtures/${name}`, import.meta.url),
  );
const JOURNAL = JSON.parse(fixture('journal.json'));
const SKETCH = Array.from({ length: 256 }, (_, index) => index);

const bodies = page =>
  page.evaluate(() =>
    window.standIns
      .ideas()
      .map(idea => idea.body)
      .sort(),
  );

const filesIn = (page, folder) =>
  page.evaluate(
    name => window.standIns.app.runtime.services.files.list(name),
    folder,
  );

async function openSettings(page, ideas = []) {
  await launch(page);
  await seed(
    page,
    ideas.map(body => ({ body })),
  );
  await openTab(page, 'Settings');
}

async function expectFixtureJournal(page) {
  const { ideas, sketch } = await page.evaluate(async () => {
    const { vault, services } = window.standIns.app.runtime;
    const path = vault.pathOf({ localPath: 'ferry/sketch.bin' });
    return {
      ideas: window.standIns.ideas(),
      sketch: [...(await services.files.readBytes(path))],
    };
  });
  expect(ideas).toHaveLength(JOURNAL.ideas.length);
  expect(ideas).toEqual(expect.arrayContaining(JOURNAL.ideas));
  expect(sketch).toEqual(SKETCH);
}

test('a backup brings back every idea and media byte, and the replaced journal is gone', async ({
  page,
}) => {
  await openSettings(page);
  await page.evaluate(
    async ([journal, bytes]) => {
      const { vault, services } = window.standIns.app.runtime;
      await services.files.write(
        vault.pathOf(journal.attachments[0]),
        new Uint8Array(bytes),
      );
      await window.standIns.commit(journal);
    },
    [JOURNAL, SKETCH],
  );
  const download = await backUp(page);
  expect(download.suggestedFilename()).toMatch(
    /^ideas-backup-\d{4}-\d\d-\d\d\.zip$/,
  );
  const archive = readFileSync(await download.path());
  const unzipped = unzipSync(archive);
  expect(Object.keys(unzipped)).toEqual([
    'journal.json',
    'media/ferry/sketch.bin',
  ]);
  await expect(
    words(page, /One attachment’s file is not on this device/),
  ).toBeVisible();
  await expectAccessible(page);

  await seed(page, [{ body: 'Written after the backup' }]);
  await chooseBackup(page, archive);
  await expect(page.getByRole('alertdialog')).toContainText(
    /The backup from \d+ \w+ \d{4}, .+ holds 3 ideas\. This device holds 4 ideas\./,
  );
  await button(page, 'Replace').click();
  await expect(
    page.getByRole('status').filter({ hasText: 'Restored 3 ideas' }),
  ).toBeVisible();
  expect(await filesIn(page, 'scratch')).toEqual([]);
  expect(await filesIn(page, 'media/first')).toEqual([]);

  await launch(page);
  await expectFixtureJournal(page);
});

test('the format 1 backup restores after being unzipped and zipped again', async ({
  page,
}) => {
  const { 'journal.json': json, ...media } = unzipSync(fixture('backup-1.zip'));
  await openSettings(page);
  await restore(
    page,
    zipSync({
      '备份 2': {
        ...media,
        'journal.json': strToU8(`\ufeff${strFromU8(json)}`),
        '.DS_Store': strToU8('x'),
      },
      __MACOSX: { '备份 2': { '._journal.json': strToU8('x') } },
    }),
  );
  await expectFixtureJournal(page);
});

test('cancelling the question keeps the journal', async ({ page }) => {
  await openSettings(page, ['Keep me']);
  await chooseBackup(page, fixture('backup-1.zip'));
  await button(page, 'Cancel').click();
  await expect(button(page, /Restore from a backup/)).toBeEnabled();
  expect(await bodies(page)).toEqual(['Keep me']);
  expect(await filesIn(page, 'scratch')).toEqual([]);
});

test('a bad archive gets a message that names the cause, and changes nothing', async ({
  page,
}) => {
  const good = fixture('backup-1.zip');
  const unzipped = unzipSync(good);
  const json = strFromU8(unzipped['journal.json']);
  const flipped = Buffer.from(good);
  flipped[good.indexOf('Night ferry')] += 1;
  await openSettings(page, ['Keep me']);

  for (const [archive, message] of [
    [good.subarray(0, good.length - 40), /archive is incomplete/],
    [strToU8('Not an archive at all'), /not a backup of this app/],
    [flipped, /Part of this archive is damaged/],
    [zipSync({ 'holiday.txt': strToU8('sand') }), /not a backup of this app/],
    [
      zipSync({ ...unzipped, '../out.txt': strToU8('x') }),
      /outside its own folder/,
    ],
    [
      zipSync({ 'journal.json': strToU8(json) }),
      /missing from this backup: media\/ferry\/sketch\.bin/,
    ],
    [
      zipSync({
        ...unzipped,
        'journal.json': strToU8(json.replace('"version": 1', '"version": 2')),
      }),
      /format 2, from a newer version/,
    ],
  ]) {
    await chooseBackup(page, archive);
    await expect(words(page, message)).toBeVisible();
  }
  await page.evaluate(() => {
    window.standIns.app.runtime.services.files.freeSpace = async () => 3e6;
  });
  await chooseBackup(page, good);
  await expect(
    words(page, /needs 21 MB of storage, and 3 MB is free/),
  ).toBeVisible();
  await expectAccessible(page);

  await launch(page);
  expect(await bodies(page)).toEqual(['Keep me']);
});

test('a restore shows its progress, and a kill before the switch leaves the old journal whole', async ({
  page,
}) => {
  await openSettings(page, ['Keep me']);
  await page.evaluate(() => {
    window.standIns.app.runtime.services.databases.open = () =>
      new Promise(() => {});
  });
  await chooseBackup(page, fixture('backup-1.zip'));
  await button(page, 'Replace').click();
  await expect(
    page.getByRole('progressbar', { name: 'Restoring your journal…' }),
  ).toBeVisible();
  await expect.poll(() => filesIn(page, 'media')).toHaveLength(1);
  await expectAccessible(page);

  await launch(page);
  expect(await bodies(page)).toEqual(['Keep me']);
  await expect.poll(() => filesIn(page, 'media')).toEqual([]);
});

test('a backup on a full disk says so', async ({ page }) => {
  await openSettings(page, ['Keep me']);
  await page.evaluate(() => (window.standIns.faults.diskFull = true));
  await button(page, /^Back up/).click();
  await expect(words(page, 'No backup was made')).toBeVisible();
  await expect(words(page, /Storage is full/)).toBeVisible();
});
