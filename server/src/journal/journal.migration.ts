import { countedKey, partOf, required, type SchemaChange } from '../db/columns.ts';

export const createJournalTables: SchemaChange = async ({ schema }, engine) => {
  await schema
    .createTable('journal')
    .addColumn('id', ...countedKey(engine))
    .addColumn('lines', 'text', required)
    .execute();

  await schema
    .createTable('waitingReadings')
    .addColumn('id', ...countedKey(engine))
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('entries', 'text', required)
    .execute();
  await schema
    .createIndex('waitingReadingsByDevice')
    .on('waitingReadings')
    .column('deviceId')
    .execute();
};
