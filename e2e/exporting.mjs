// Driving the Export screen, for its tests and its benchmark.
import { expect } from '@playwright/test';
import { shown } from './app.mjs';
import { photoFile } from './media.mjs';

/** A photo for `storeIdea`, after this many paragraphs. */
export function photo(order, colour) {
  const size = { width: 1200, height: 700 };
  const { name, buffer } = photoFile({ ...size, colour });
  return { kind: 'photo', name, order, ...size, data: [...buffer] };
}

/** Stores an idea with its media. An attachment without `data` has no file. */
export const storeIdea = (page, fields, media = []) =>
  page.evaluate(
    async ([idea, items]) => {
      const { app, seed, commit } = window.standIns;
      const { services, vault } = app.runtime;
      const ideaId = crypto.randomUUID();
      const attachments = [];
      for (const { data, ...item } of items) {
        const id = crypto.randomUUID();
        const record = {
          id,
          ideaId,
          localPath: `${ideaId}/${id}.${item.name.split('.').pop()}`,
          mime: 'application/octet-stream',
          bytes: data?.length ?? 0,
          updatedAt: new Date().toISOString(),
          deleted: false,
          syncState: 'local',
          ...item,
        };
        attachments.push(record);
        await commit({ attachments: [record] });
        if (data)
          await services.files.write(
            vault.pathOf(record),
            new Uint8Array(data),
          );
      }
      await seed([
        { ...idea, id: ideaId, attachmentIds: attachments.map(({ id }) => id) },
      ]);
    },
    [fields, media],
  );

export const option = (page, name) =>
  page.getByRole('radio', { name, exact: true });

export const laidOut = page =>
  expect(shown(page, 'save-export')).toBeEnabled({ timeout: 60000 });

/** From Home, opens the export of the idea in this row. */
export async function openExport(page, row = 0) {
  await shown(page, 'idea-row').nth(row).click();
  await shown(page, 'export').click();
  await laidOut(page);
}

export async function choose(page, ...names) {
  for (const name of names) await option(page, name).click();
  await laidOut(page);
}

export const pageCount = async page =>
  Number((await shown(page, 'page-count').textContent()).split('/')[1]);

/** Taps Save, and resolves with the paths of that many downloads. */
export async function save(page, count = 1) {
  const downloads = [];
  const take = download => downloads.push(download);
  page.on('download', take);
  await shown(page, 'save-export').click();
  await expect.poll(() => downloads.length, { timeout: 80000 }).toBe(count);
  await laidOut(page);
  page.off('download', take);
  return Promise.all(downloads.map(download => download.path()));
}

export const scratchFiles = page =>
  page.evaluate(() =>
    window.standIns.app.runtime.services.files.list('scratch'),
  );
