// Making, editing and deleting the records that sync.
import type { Attachment, Cabinet, Idea, SyncedRecord } from '../types/model';

/** When an edit is made, and whether a server is waiting for it. */
export interface Stamp {
  now: number;
  syncing: boolean;
}

type SyncFields = Pick<SyncedRecord, 'updatedAt' | 'deleted' | 'syncState'>;

export const freshFields = ({ now, syncing }: Stamp): SyncFields => ({
  updatedAt: new Date(now).toISOString(),
  deleted: false,
  syncState: syncing ? 'pending' : 'local',
});

export function blankIdea(id: string, stamp: Stamp): Idea {
  const fields = freshFields(stamp);
  return {
    ...fields,
    id,
    body: '',
    favourite: false,
    archived: false,
    createdAt: fields.updatedAt,
    attachmentIds: [],
  };
}

/** `updatedAt` always advances, even when the clock has been set back. */
export function edited<Kind extends SyncedRecord>(
  record: Kind,
  changes: Partial<NoInfer<Kind>>,
  { now, syncing }: Stamp,
): Kind {
  return {
    ...record,
    ...changes,
    updatedAt: new Date(
      Math.max(now, Date.parse(record.updatedAt) + 1),
    ).toISOString(),
    syncState: syncing || record.syncState !== 'local' ? 'pending' : 'local',
  };
}

export const ideaTombstone = (idea: Idea, stamp: Stamp): Idea =>
  edited(
    idea,
    {
      deleted: true,
      title: undefined,
      body: '',
      cabinetId: undefined,
      attachmentIds: [],
    },
    stamp,
  );

export const attachmentTombstone = (
  attachment: Attachment,
  stamp: Stamp,
): Attachment => edited(attachment, { deleted: true, name: '' }, stamp);

export const cabinetTombstone = (cabinet: Cabinet, stamp: Stamp): Cabinet =>
  edited(cabinet, { deleted: true, name: '' }, stamp);
