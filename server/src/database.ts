// The rows: in SQLite, or in PostgreSQL when DATABASE_URL is set.
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
} from 'kysely';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import type { Config } from './config';
import * as first from './migrations/001-first';

const MIGRATIONS = { '001-first': first };

export interface Tables {
  /** `id` is the SHA-256 of the user's token. `counter` numbers revisions and positions. */
  accounts: {
    id: string;
    epoch: string;
    counter: number;
    text_bytes: number;
    media_bytes: number;
  };
  /**
   * `position` orders pulls. It passes `revision` when one of the record's files arrives.
   * `body` is JSON in a text column, since PostgreSQL's own JSON type refuses NUL.
   */
  records: {
    account: string;
    key: string;
    revision: number;
    position: number;
    size: number;
    tags: string;
    body: string;
  };
  /** Which ideas name which files. A conflict copy shares its source's. */
  attachments: { account: string; key: string; file: string };
  /** `blob` is the name in the media folder. Nothing that a user sends goes into it. */
  files: {
    account: string;
    id: string;
    blob: string;
    bytes: number;
    received: number;
  };
  /** Blobs still to be removed from the folder. */
  discarded: { blob: string };
}

export type Rows = Kysely<Tables>;
export type Account = Tables['accounts'];

/** SQLite can roll a migration back, though Kysely assumes not. A kill then leaves no half of one. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteIn(folder: string): Dialect {
  const database = new Sqlite(join(folder, 'sync.sqlite'));
  // A write-ahead log would keep deleted text, so the journal is emptied at each commit.
  database.pragma('journal_mode = TRUNCATE');
  database.pragma('secure_delete = ON');
  database.pragma('synchronous = FULL');
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrations(),
  });
}

function postgresAt(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString });
  // A lost connection fails its own query, and the pool opens another. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export async function openRows({
  DATABASE_URL,
  DATA_DIR,
}: Config): Promise<Rows> {
  const db = new Kysely<Tables>({
    dialect: DATABASE_URL ? postgresAt(DATABASE_URL) : sqliteIn(DATA_DIR),
  });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
  return db;
}

/** Runs `work` in a transaction that holds the account's row, so that its numbers commit in order. */
export function withAccount<Result>(
  db: Rows,
  id: string,
  work: (rows: Rows, account: Account) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async rows => {
    const account = await rows
      .insertInto('accounts')
      .values({
        id,
        epoch: randomUUID(),
        counter: 0,
        text_bytes: 0,
        media_bytes: 0,
      })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          counter: ref('accounts.counter'),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const result = await work(rows, account);
    const { counter, text_bytes, media_bytes } = account;
    await rows
      .updateTable('accounts')
      .set({ counter, text_bytes, media_bytes })
      .where('id', '=', id)
      .execute();
    return result;
  });
}
