// Driving the Export screen, for its tests, its benchmark and its picture in the docs.
import { expect } from '@playwright/test';
import { shown } from './app.mjs';

/** Runs in the page: a JPEG of one flat colour or, without one, of hills at dusk. */
async function paint({ width, height, colour }) {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  const sky = pen.createLinearGradient(0, 0, 0, height * 0.7);
  ['#3D5A98', '#E58F7B', '#FBD9A0'].forEach((stop, at) =>
    sky.addColorStop(at / 2, stop),
  );
  pen.fillStyle = colour ?? sky;
  pen.fillRect(0, 0, width, height);
  if (!colour) {
    pen.fillStyle = '#FFF4D6';
    pen.arc(width * 0.68, height * 0.5, height * 0.1, 0, 7);
    pen.fill();
    ['#A5708A', '#6B5580', '#3B3F66', '#1F2947'].forEach((hill, row) => {
      pen.beginPath();
      pen.moveTo(0, height);
      for (let x = 0; x <= width; x += 4) {
        const along = (x / width) * (5 + row) + row * 2;
        const swell = Math.sin(along) * 0.05 + Math.sin(along * 2.7) * 0.015;
        pen.lineTo(x, height * (0.56 + row * 0.11 + swell));
      }
      pen.lineTo(width, height);
      pen.fillStyle = hill;
      pen.fill();
    });
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return [...new Uint8Array(await blob.arrayBuffer())];
}

export async function photo(page, order, look = {}) {
  const { width = 1200, height = 700, colour } = look;
  const data = await page.evaluate(paint, { width, height, colour });
  return { kind: 'photo', name: 'photo.jpg', order, width, height, data };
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
