// The stored journal: which one is current, reading it, and writing to it.
import type { Attachment } from '../types/model';
import type { Database, Databases } from '../types/storage';
import { inChunks } from '../utils/chunks';
import type { Clock } from '../utils/clock';
import { Emitter } from '../utils/emitter';
import { newId } from '../utils/ids';
import {
  COLLECTION_NAMES,
  DAMAGED_PREFIX,
  databaseNameOf,
  decodeEntries,
  encodeChange,
  FORMAT_KEY,
  FORMAT_VERSION,
  isKeyIn,
  keyOf,
  mediaFolderOf,
  type Change,
  type Entries,
  type Records,
} from './format';
import { Writer } from './writer';

const LOAD_BATCH = 500;
const FIRST_JOURNAL = 'first';
/** In the device database: the id of the current journal. A restore switches by writing it. */
export const CURRENT_JOURNAL_KEY = 'journal';

export class NewerFormatError extends Error {}

export class Vault {
  /** After each try at a write: whether it was stored. */
  readonly attempts = new Emitter<boolean>();
  /** The keys found damaged since opening, and the keys that they are kept under. */
  private readonly setAside = new Map<string, string>();
  private deviceDatabase?: Database;
  private current?: { id: string; database: Database; writer: Writer };

  constructor(
    private readonly databases: Databases,
    private readonly clock: Clock,
  ) {}

  get journalId(): string {
    return this.opened().id;
  }

  /** For reading entries that are not records. Write with `write`, which keeps the order. */
  get database(): Pick<Database, 'getMany' | 'getAllKeys'> {
    return this.opened().database;
  }

  /** What belongs to this device and outlives a restore. */
  async device(): Promise<Database> {
    return (this.deviceDatabase ??= await this.databases.open('device'));
  }

  pathOf({ localPath }: Pick<Attachment, 'localPath'>): string {
    return `${mediaFolderOf(this.journalId)}/${localPath}`;
  }

  /** Opens the current journal and reads only what Home needs. */
  async open(): Promise<Records> {
    this.current = undefined;
    this.setAside.clear();
    const pointer = await (await this.device()).getMany([CURRENT_JOURNAL_KEY]);
    const id = pointer[CURRENT_JOURNAL_KEY] ?? FIRST_JOURNAL;
    const database = await this.databases.open(databaseNameOf(id));
    const head = await database.getMany([FORMAT_KEY, 'settings', 'recent']);
    const format = head[FORMAT_KEY];
    if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();

    const writer = new Writer(database, this.clock, stored =>
      this.attempts.emit(stored),
    );
    this.current = { id, database, writer };
    if (format === null)
      void writer.write({ [FORMAT_KEY]: String(FORMAT_VERSION) });

    const { settings, recent = [] } = this.decode(head);
    const { ideas = [] } = await this.read(
      recent.map(ideaId => keyOf('ideas', ideaId)),
    );
    const referred = ideas.flatMap(({ cabinetId, attachmentIds }) => [
      ...(cabinetId ? [keyOf('cabinets', cabinetId)] : []),
      ...attachmentIds.map(attachmentId => keyOf('attachments', attachmentId)),
    ]);
    return {
      ...(await this.read([...new Set(referred)])),
      settings,
      recent,
      ideas,
    };
  }

  /** Reads every record, a batch at a time. Resolves with the number that are set aside. */
  async readAll(onBatch: (records: Records) => void): Promise<number> {
    const keys = await this.database.getAllKeys();
    const ordered = COLLECTION_NAMES.flatMap(name =>
      keys.filter(key => isKeyIn(name, key)),
    );
    for (const batch of [
      ['reviewSession', 'reviewProgress'],
      ...inChunks(ordered, LOAD_BATCH),
    ]) {
      onBatch(await this.read(batch));
    }
    return new Set([
      ...keys.filter(key => key.startsWith(DAMAGED_PREFIX)),
      ...this.setAside.values(),
    ]).size;
  }

  /** Resolves once the change is on disk. A failed write is retried until it is. */
  write(change: Change): Promise<void> {
    return this.opened().writer.write(encodeChange(change));
  }

  /** Resolves once every queued write is on disk, or rejects with `NotSavedError`. */
  async drain(): Promise<void> {
    await this.current?.writer.drain();
  }

  private opened(): NonNullable<Vault['current']> {
    if (!this.current) throw new Error('The journal is not open');
    return this.current;
  }

  private async read(keys: string[]): Promise<Records> {
    return keys.length === 0
      ? {}
      : this.decode(await this.database.getMany(keys));
  }

  private decode(entries: Entries): Records {
    const { records, damaged } = decodeEntries(entries);
    for (const [key, text] of Object.entries(damaged)) {
      if (this.setAside.has(key)) continue;
      const keptAs = `${DAMAGED_PREFIX}${key}:${newId()}`;
      this.setAside.set(key, keptAs);
      void this.write({ entries: { [keptAs]: text, [key]: null } });
    }
    return records;
  }
}
