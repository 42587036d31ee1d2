import { partOf, required, type SchemaChange } from '../db/columns.ts';

export const createStatusTables: SchemaChange = ({ schema }) =>
  schema
    .createTable('statuses')
    .addColumn('deviceId', 'text', (column) => partOf('devices.id')(column).primaryKey())
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('snapshot', 'text')
    .addColumn('memory', 'text', required)
    .execute();
