// Backing up and restoring from the Settings screen.
import { button, words } from './app.mjs';

/** Resolves with the download. */
export async function backUp(page) {
  const download = page.waitForEvent('download');
  await button(page, /^Back up/).click();
  return download;
}

/** `archive` is the file's bytes, or its path. */
export async function chooseBackup(page, archive) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Restore from a backup/).click();
  await (
    await chooser
  ).setFiles(
    typeof archive === 'string'
      ? archive
      : {
          name: 'backup.zip',
          mimeType: 'application/zip',
          buffer: Buffer.from(archive),
        },
  );
}

export async function restore(page, archive) {
  await chooseBackup(page, archive);
  await button(page, 'Replace').click();
  await words(page, /^Restored [\d,]+ idea/).waitFor();
}
