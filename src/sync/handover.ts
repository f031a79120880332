// After a pull: conflict copies get files of their own, and only then do dropped attachments go.
import type { Attachment } from '../types/model';
import type { Files } from '../types/storage';
import { inChunks } from '../utils/chunks';
import type { Backlog } from './backlog';
import type { Host } from './host';
import { fileIdOf } from './wire';

const TOMBSTONES_A_COMMIT = 1000;

export const isDropped = (host: Host, { id, ideaId }: Attachment): boolean =>
  host.idea(ideaId)?.attachmentIds.includes(id) === false;

/** A file of another size is the remains of a write that was cut short. */
export const hasFile = async (
  host: Host,
  files: Files,
  item: Attachment,
): Promise<boolean> => (await files.size(host.pathOf(item))) === item.bytes;

/** Commits the record again, so that views look for its file. */
export async function noteArrival(
  host: Host,
  files: Files,
  item: Attachment,
): Promise<void> {
  const now = host.attachment(item.id);
  if (!now || now.deleted) return files.remove(host.pathOf(item));
  const syncState = now.revision === undefined ? 'pending' : 'synced';
  await host.commit({ attachments: [{ ...now, syncState }] });
}

export async function handOverFiles(
  host: Host,
  files: Files,
  backlog: Backlog,
): Promise<void> {
  const live = (ids: Iterable<string>): Attachment[] =>
    [...ids].flatMap(id => {
      const item = host.attachment(id);
      return item && !item.deleted ? item : [];
    });

  for (const item of live(backlog.attachments)) {
    const others = live(backlog.holdersOf(fileIdOf(item))).filter(
      ({ id }) => id !== item.id,
    );
    if (others.length === 0 || isDropped(host, item)) continue;
    for (const other of others) {
      if (await hasFile(host, files, item)) break;
      if (!(await hasFile(host, files, other))) continue;
      await files.copy(host.pathOf(other), host.pathOf(item));
      await noteArrival(host, files, item);
    }
  }

  for (const ids of inChunks([...backlog.attachments], TOMBSTONES_A_COMMIT)) {
    const attachments = live(ids)
      .filter(item => isDropped(host, item))
      .map((item): Attachment => {
        return { ...item, name: '', deleted: true, syncState: 'synced' };
      });
    if (attachments.length > 0) await host.commit({ attachments });
  }
}
