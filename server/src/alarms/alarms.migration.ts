import { partOf, required, type SchemaChange } from '../db/columns.ts';

export const createAlarmTables: SchemaChange = async ({ schema }) => {
  await schema
    .createTable('alarms')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('id', 'text', required)
    .addColumn('code', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('advice', 'text')
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('clearedAt', 'bigint')
    .addColumn('awaitsClearing', 'integer', required)
    .addColumn('resettable', 'integer', required)
    .addPrimaryKeyConstraint('alarmsKey', ['deviceId', 'id'])
    .execute();
  await schema
    .createIndex('alarmsByRaising')
    .on('alarms')
    .columns(['deviceId', 'raisedAt'])
    .execute();
  await schema
    .createIndex('alarmsByClearing')
    .on('alarms')
    .columns(['deviceId', 'clearedAt'])
    .execute();
};
