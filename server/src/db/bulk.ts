import { CompiledQuery, sql, type Insertable, type SqlBool } from 'kysely';
import type { Database, Engine } from './database.ts';
import type { Tables } from './tables.ts';

interface BulkStyle {
  rowsInNextStatement(rowsLeft: number): number;
  placeholder(index: number): string;
}

const BULK_STYLES: Record<Engine, BulkStyle> = {
  sqlite: {
    // Powers of two give few different statements, so each is prepared once.
    rowsInNextStatement: (rowsLeft) => Math.min(128, 2 ** Math.floor(Math.log2(rowsLeft))),
    placeholder: () => '?',
  },
  postgres: {
    // Each statement is a round trip, and takes at most 65,535 values.
    rowsInNextStatement: (rowsLeft) => Math.min(1000, rowsLeft),
    placeholder: (index) => `$${index + 1}`,
  },
};

function placeholders(style: BulkStyle, rows: number, columns: number): string {
  let text = `(${style.placeholder(0)}`;
  for (let index = 1; index < rows * columns; index++) {
    text += (index % columns === 0 ? '),(' : ',') + style.placeholder(index);
  }
  return `${text})`;
}

/**
 * Inserts many rows at a fraction of the query builder's cost. All rows have the same columns.
 * `onConflict` is SQL that follows those words, such as `do nothing`; PostgreSQL refuses an
 * update if two of the rows have one key.
 */
export async function insertRows<Table extends keyof Tables>(
  { db, engine }: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  onConflict?: string,
): Promise<void> {
  const style = BULK_STYLES[engine];
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number] & string)[];
  const head = `insert into "${table}" ("${columns.join('","')}") values`;
  const tail = onConflict ? `on conflict ${onConflict}` : '';

  for (let done = 0; done < rows.length;) {
    const count = style.rowsInNextStatement(rows.length - done);
    const values: unknown[] = [];
    for (const row of rows.slice(done, done + count)) {
      for (const column of columns) values.push(row[column]);
    }
    const text = `${head} ${placeholders(style, count, columns.length)} ${tail}`;
    await db.executeQuery(CompiledQuery.raw(text, values));
    done += count;
  }
}

/** The `onConflict` that overwrites these columns of the row with the same key. */
export const overwriting = (key: string[], columns: string[]) =>
  `("${key.join('","')}") do update set ${columns.map((name) => `"${name}" = excluded."${name}"`).join(', ')}`;

/** `column in (…)` as one statement with one value, however long the list. It may be empty. */
export const isAnyOf = (engine: Engine, column: string, values: readonly string[]) =>
  engine === 'postgres'
    ? sql<SqlBool>`${sql.ref(column)} = any(${values})`
    : sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
