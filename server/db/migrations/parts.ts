import { sql, type ColumnDefinitionBuilder, type SchemaModule } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = column => column.notNull();
export const primary: Constraint = column => column.primaryKey().notNull();
export const ofUser: Constraint = column =>
  column.notNull().references('users.id').onDelete('cascade');

export const partsFor = (engine: Engine, schema: SchemaModule) => ({
  /** Ranges of keys need byte order, which is SQLite's own. */
  orderedText: engine === 'postgres' ? sql`text collate "C"` : ('text' as const),
  clustered: sql.raw(engine === 'sqlite' ? 'without rowid' : ''),
  index: (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns),
});
