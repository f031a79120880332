import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('epoch', 'text', column => column.notNull())
    .addColumn('counter', 'bigint', column => column.notNull())
    .addColumn('text_bytes', 'bigint', column => column.notNull())
    .addColumn('media_bytes', 'bigint', column => column.notNull())
    .execute();

  await schema
    .createTable('records')
    .addColumn('account', 'text', column => column.notNull())
    .addColumn('key', 'text', column => column.notNull())
    .addColumn('revision', 'bigint', column => column.notNull())
    .addColumn('position', 'bigint', column => column.notNull())
    .addColumn('size', 'integer', column => column.notNull())
    .addColumn('tags', 'text', column => column.notNull())
    .addColumn('body', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['account', 'key'])
    .execute();
  await schema
    .createIndex('records_by_position')
    .on('records')
    .columns(['account', 'position'])
    .execute();

  await schema
    .createTable('attachments')
    .addColumn('account', 'text', column => column.notNull())
    .addColumn('key', 'text', column => column.notNull())
    .addColumn('file', 'text', column => column.notNull())
    .addPrimaryKeyConstraint('attachments_key', ['account', 'key', 'file'])
    .execute();
  await schema
    .createIndex('attachments_by_file')
    .on('attachments')
    .columns(['account', 'file'])
    .execute();

  await schema
    .createTable('files')
    .addColumn('account', 'text', column => column.notNull())
    .addColumn('id', 'text', column => column.notNull())
    .addColumn('blob', 'text', column => column.notNull())
    .addColumn('bytes', 'bigint', column => column.notNull())
    .addColumn('received', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('files_key', ['account', 'id'])
    .execute();

  await schema
    .createTable('discarded')
    .addColumn('blob', 'text', column => column.primaryKey())
    .execute();
}
