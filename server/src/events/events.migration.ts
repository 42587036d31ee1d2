import { actor, countedKey, partOf, required, type SchemaChange } from '../db/columns.ts';

export const createEventTables: SchemaChange = async ({ schema }, engine) => {
  await schema
    .createTable('events')
    .addColumn('id', ...countedKey(engine))
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('byUserId', 'text', actor)
    .addColumn('detail', 'text', required)
    .execute();
  await schema.createIndex('eventsByTime').on('events').columns(['deviceId', 'at', 'id']).execute();
  await schema
    .createIndex('eventsByKind')
    .on('events')
    .columns(['deviceId', 'kind', 'at', 'id'])
    .execute();
  await schema
    .createIndex('eventsByUser')
    .on('events')
    .column('byUserId')
    .where('byUserId', 'is not', null)
    .execute();
};
