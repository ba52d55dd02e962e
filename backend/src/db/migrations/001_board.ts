import type { Kysely } from 'kysely';

/** Kysely does not migrate SQLite in a transaction, so every step is safe to run again after a crash. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('households')
    .ifNotExists()
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('record_count', 'integer', (column) => column.notNull())
    .addColumn('byte_count', 'bigint', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .execute();

  await schema
    .createTable('members')
    .ifNotExists()
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('token_hash', 'text', (column) => column.notNull().unique())
    .addColumn('household_id', 'text')
    .execute();

  await schema
    .createTable('records')
    .ifNotExists()
    .addColumn('household_id', 'text', (column) => column.notNull())
    .addColumn('type', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('deleted', 'smallint', (column) => column.notNull())
    .addColumn('parent_id', 'text')
    .addColumn('lookup', 'text')
    .addColumn('claims', 'text')
    .addColumn('bytes', 'integer', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['household_id', 'type', 'id'])
    .execute();

  await schema
    .createIndex('records_by_seq')
    .ifNotExists()
    .on('records')
    .columns(['household_id', 'seq'])
    .execute();

  await schema
    .createIndex('records_by_parent')
    .ifNotExists()
    .on('records')
    .columns(['household_id', 'type', 'parent_id', 'lookup'])
    .execute();
}
