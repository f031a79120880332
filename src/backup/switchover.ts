// Switching journals. The one that loses is marked in the device database, so a kill cannot strand it.
import { databaseNameOf, mediaFolderOf } from '../journal/format';
import { CURRENT_JOURNAL_KEY, type Vault } from '../journal/vault';
import type { Services } from '../types/services';
import { newId } from '../utils/ids';

/** Followed by a journal's id: remove that journal unless it is the current one. */
const LEFTOVER_PREFIX = 'leftover:';

/** Gives the id of a journal to fill. It counts as left over until it is switched to. */
export async function reserveJournal(vault: Vault): Promise<string> {
  const id = newId();
  await (await vault.device()).setMany({ [LEFTOVER_PREFIX + id]: '' });
  return id;
}

/** The one write that a restore turns on. Open the journal again afterwards. */
export async function switchJournal(vault: Vault, id: string): Promise<void> {
  await (
    await vault.device()
  ).setMany({
    [CURRENT_JOURNAL_KEY]: id,
    [LEFTOVER_PREFIX + vault.journalId]: '',
  });
}

export async function removeLeftovers(
  vault: Vault,
  { databases, files }: Pick<Services, 'databases' | 'files'>,
): Promise<void> {
  const device = await vault.device();
  const marks = (await device.getAllKeys()).filter(key =>
    key.startsWith(LEFTOVER_PREFIX),
  );
  if (marks.length === 0) return;
  const open = vault.journalId;
  const stored = await device.getMany([CURRENT_JOURNAL_KEY]);
  // A switch that reported failure may still have been stored. The next launch knows.
  if ((stored[CURRENT_JOURNAL_KEY] ?? open) !== open) return;
  for (const mark of marks) {
    const id = mark.slice(LEFTOVER_PREFIX.length);
    if (id !== open) {
      await databases.destroy(databaseNameOf(id));
      await files.remove(mediaFolderOf(id));
    }
    await device.removeMany([mark]);
  }
}
