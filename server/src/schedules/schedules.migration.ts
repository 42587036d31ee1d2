import { actor, partOf, required, type SchemaChange } from '../db/columns.ts';

export const createScheduleTables: SchemaChange = ({ schema }) =>
  schema
    .createTable('schedules')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('circuit', 'text', required)
    .addColumn('days', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('byUserId', 'text', actor)
    .addPrimaryKeyConstraint('schedulesKey', ['deviceId', 'circuit'])
    .execute();
