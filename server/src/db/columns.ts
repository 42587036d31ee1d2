import {
  sql,
  type ColumnBuilderCallback,
  type ColumnDataType,
  type ColumnDefinitionBuilder,
  type Kysely,
} from 'kysely';
import type { Engine } from './database.ts';

// Both engines store the same things: times as epoch ms in `bigint`, flags as 0 or 1, documents as
// JSON text, and fractions in `double precision`.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

declare const content: unique symbol;
/** JSON text that remembers what it holds. */
export type Json<Value> = string & { readonly [content]: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;

export type SchemaChange = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** The row goes when the row that it refers to does, as in `partOf('devices.id')`. */
export const partOf = (reference: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(reference).onDelete('cascade');

/** Who did it. The row outlives the account. */
export const actor = (column: ColumnDefinitionBuilder) =>
  column.references('users.id').onDelete('set null');

/** A key that the database counts up, as in `.addColumn('id', ...countedKey(engine))`. */
export const countedKey = (engine: Engine): [ColumnDataType, ColumnBuilderCallback] =>
  engine === 'postgres'
    ? ['bigserial', (column) => column.primaryKey()]
    : ['integer', (column) => column.primaryKey().autoIncrement()];

/** For a table's `modifyEnd`: SQLite then keeps its rows together by key, for reads of long ranges. */
export const inKeyOrder = (engine: Engine) => sql.raw(engine === 'sqlite' ? 'without rowid' : '');
