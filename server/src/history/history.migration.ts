import { inKeyOrder, partOf, required, type SchemaChange } from '../db/columns.ts';

export const createHistoryTables: SchemaChange = async ({ schema }, engine) => {
  await schema
    .createTable('recentReadings')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('samples', 'text', required)
    .addPrimaryKeyConstraint('recentReadingsKey', ['deviceId', 'at'])
    .execute();

  await schema
    .createTable('thinnedReadings')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('widthMs', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('bucket', 'text', required)
    .addPrimaryKeyConstraint('thinnedReadingsKey', ['deviceId', 'widthMs', 'at'])
    .modifyEnd(inKeyOrder(engine))
    .execute();
};
