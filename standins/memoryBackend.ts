// The sync backend in memory. It can be set to delay, to fail or to answer 403.
import { BackendError, type Backend, type Caller } from '../src/types/sync';
import {
  attachmentsIn,
  CHUNK_BYTES,
  MAX_BATCH_RECORDS,
  MAX_RECORD_CHARACTERS,
  pushSchema,
  recordKey,
  REMEMBERED_TAGS,
  tokenSchema,
  type Page,
  type Pulled,
  type Pushed,
  type Receipt,
} from '../src/types/syncWire';
import { systemClock, type Clock } from '../src/utils/clock';
import { newId } from '../src/utils/ids';

interface Account {
  epoch: string;
  cursor: number;
  rows: Map<string, Pulled & { position: number }>;
  files: Map<string, { data: Uint8Array; received: number }>;
}

const refuse = (reason: BackendError['reason']): never => {
  throw new BackendError(reason);
};

const asSent = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

const wholeFiles = (
  { files }: Account,
  rows: Pick<Pulled, 'record'>[],
): string[] =>
  [
    ...new Set(
      rows.flatMap(row => attachmentsIn(row.record).map(item => item.fileId)),
    ),
  ].filter(id => files.get(id)?.received === files.get(id)?.data.length);

export class MemoryBackend implements Backend {
  /** How long each call takes. */
  delayMs = 0;
  /** Calls fail without reaching it. */
  failing = false;
  /** Pushes and uploads get 403, whatever their transaction. */
  refusing = false;
  pageRecords = MAX_BATCH_RECORDS;
  /** The name of each call made to it, in order. */
  readonly calls: (keyof Backend)[] = [];
  readonly accounts = new Map<string, Account>();

  constructor(private readonly clock: Clock = systemClock) {}

  async push(caller: Caller, sent: Pushed[]): Promise<Receipt> {
    await this.admit('push', caller);
    const { changes } =
      pushSchema.safeParse(asSent({ changes: sent })).data ??
      refuse('malformed');
    const account: Account = this.accounts.get(caller.token) ?? {
      epoch: newId(),
      cursor: 0,
      rows: new Map(),
      files: new Map(),
    };
    const { rows } = account;
    const fresh = changes.filter(
      ({ record, tag }) => rows.get(recordKey(record))?.tags.at(-1) !== tag,
    );
    for (const { record, base } of fresh) {
      if (rows.get(recordKey(record))?.revision !== base) refuse('stale');
      if (JSON.stringify(record).length > MAX_RECORD_CHARACTERS)
        refuse('tooLarge');
    }

    this.accounts.set(caller.token, account);
    const from = account.cursor;
    for (const { record, tag } of fresh) {
      const key = recordKey(record);
      const revision = ++account.cursor;
      const tags = [...(rows.get(key)?.tags ?? []), tag];
      rows.set(key, {
        record,
        revision,
        position: revision,
        tags: tags.slice(-REMEMBERED_TAGS),
      });
    }
    const named = [...rows.values()].flatMap(row => attachmentsIn(row.record));
    account.files = new Map(
      named.map(({ fileId, bytes }) => [
        fileId,
        account.files.get(fileId) ?? {
          data: new Uint8Array(bytes),
          received: 0,
        },
      ]),
    );
    return {
      epoch: account.epoch,
      from,
      cursor: account.cursor,
      revisions: changes.map(
        ({ record }) => rows.get(recordKey(record))?.revision ?? 0,
      ),
      files: wholeFiles(account, changes),
    };
  }

  async pull(caller: Caller, cursor: number): Promise<Page> {
    await this.admit('pull', caller);
    const account = this.accounts.get(caller.token);
    if (!account) return { rows: [], files: [], cursor: 0, more: false };
    const later = [...account.rows.values()]
      .filter(({ position }) => position > cursor)
      .sort((a, b) => a.position - b.position);
    const page = later.slice(0, this.pageRecords);
    return asSent({
      epoch: account.epoch,
      rows: page.map(({ revision, tags, record }) => ({
        revision,
        tags,
        record,
      })),
      files: wholeFiles(account, page),
      cursor: page.at(-1)?.position ?? Math.min(cursor, account.cursor),
      more: later.length > page.length,
    });
  }

  async upload(
    caller: Caller,
    fileId: string,
    offset: number,
    chunk: Uint8Array,
  ): Promise<number> {
    await this.admit('upload', caller);
    if (chunk.length > CHUNK_BYTES) refuse('tooLarge');
    const account = this.accounts.get(caller.token) ?? refuse('missing');
    const file = account.files.get(fileId) ?? refuse('missing');
    if (offset + chunk.length > file.data.length) refuse('malformed');
    if (offset !== file.received || chunk.length === 0) return file.received;
    file.data.set(chunk, offset);
    file.received += chunk.length;
    if (file.received === file.data.length) {
      for (const row of account.rows.values()) {
        if (attachmentsIn(row.record).some(item => item.fileId === fileId))
          row.position = ++account.cursor;
      }
    }
    return file.received;
  }

  async download(
    caller: Caller,
    fileId: string,
    offset: number,
  ): Promise<Uint8Array> {
    await this.admit('download', caller);
    const { data, received } =
      this.accounts.get(caller.token)?.files.get(fileId) ?? refuse('missing');
    if (received < data.length) refuse('missing');
    if (offset >= data.length) refuse('malformed');
    return data.slice(offset, offset + CHUNK_BYTES);
  }

  private async admit(call: keyof Backend, caller: Caller): Promise<void> {
    this.calls.push(call);
    if (this.delayMs > 0)
      await new Promise<void>(done => this.clock.after(this.delayMs, done));
    if (this.failing) refuse('unreachable');
    if (!tokenSchema.safeParse(caller.token).success) refuse('anonymous');
    const writes = call === 'push' || call === 'upload';
    if (writes && (this.refusing || !caller.transaction?.startsWith('local:')))
      refuse('notPro');
  }
}
