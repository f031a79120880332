// What is left to sync. It follows each change, so that one edit never scans the journal.
import type { Change } from '../journal/format';
import type { SyncedRecord } from '../types/model';
import { recordKey, type RecordKey } from '../types/syncWire';
import type { JournalView } from './host';

const isUnsynced = (record?: SyncedRecord): boolean =>
  record !== undefined && record.syncState !== 'synced';

const mark = <Key>(set: Set<Key>, key: Key, member: boolean): unknown =>
  member ? set.add(key) : set.delete(key);

export class Backlog {
  readonly records = new Set<RecordKey>();
  /** Attachments whose file is not yet known to be both here and on the server. */
  readonly attachments = new Set<string>();
  private readonly sharers = new Map<string, Set<string>>();

  constructor(private readonly journal: JournalView) {}

  /** It goes by the journal, since another listener may already have changed a record again. */
  follow({ ideas = [], cabinets = [], attachments = [] }: Change): void {
    const { journal, records } = this;
    for (const [kind, changed] of [
      ['cabinet', cabinets],
      ['idea', ideas],
    ] as const) {
      for (const { id } of changed)
        mark(records, recordKey({ kind, id }), isUnsynced(journal[kind](id)));
    }
    for (const { id, fileId } of attachments) {
      const item = journal.attachment(id);
      mark(this.attachments, id, isUnsynced(item) && !item?.deleted);
      if (fileId)
        this.sharers.set(fileId, new Set(this.sharers.get(fileId)).add(id));
    }
  }

  /** The ids of the attachments that name this file, deleted ones included. */
  holdersOf(fileId: string): string[] {
    return [fileId, ...(this.sharers.get(fileId) ?? [])];
  }
}
