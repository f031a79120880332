// The journal as sync sees it.
import type { Change } from '../journal/format';
import type { Attachment, Cabinet, Idea } from '../types/model';

/** Lookups give tombstones too. */
export interface JournalView {
  idea(id: string): Idea | undefined;
  cabinet(id: string): Cabinet | undefined;
  attachment(id: string): Attachment | undefined;
}

export type SyncedRecords = Required<
  Pick<Change, 'ideas' | 'cabinets' | 'attachments'>
>;

export interface Host extends JournalView {
  everything(): SyncedRecords;
  /** How many damaged records have been set aside. */
  damaged(): number;
  /** Puts the open drafts' unsaved words into the journal, and returns the ids of the ideas that had any. */
  flush(): string[];
  /** Shows in lookups at once, and resolves when on disk. Throws once the session has ended. */
  commit(change: Change): Promise<void>;
  readEntry(key: string): Promise<string | null>;
  pathOf(attachment: Attachment): string;
  /** What ends a conflict copy's title, in the app's language. */
  copyMark(): string;
  isPro(): boolean;
  refreshEntitlement(): Promise<void>;
  noteSynced(): Promise<void>;
}
