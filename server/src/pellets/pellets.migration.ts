import {
  actor,
  countedKey,
  inKeyOrder,
  partOf,
  required,
  type SchemaChange,
} from '../db/columns.ts';

export const createPelletTables: SchemaChange = async ({ schema }, engine) => {
  await schema
    .createTable('pelletLedgers')
    .addColumn('deviceId', 'text', (column) => partOf('devices.id')(column).primaryKey())
    .addColumn('ledger', 'text', required)
    .execute();

  await schema
    .createTable('refills')
    .addColumn('position', ...countedKey(engine))
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('kg', 'double precision', required)
    .addColumn('setsLevel', 'integer', required)
    .addColumn('sensed', 'integer', required)
    .addColumn('byUserId', 'text', actor)
    .addUniqueConstraint('refillsById', ['deviceId', 'id'])
    .execute();
  await schema.createIndex('refillsByTime').on('refills').columns(['deviceId', 'at']).execute();
  await schema.createIndex('refillsByUser').on('refills').column('byUserId').execute();

  await schema
    .createTable('consumption')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('at', 'bigint', required)
    .addColumn('firstReportAt', 'bigint', required)
    .addColumn('lastReportAt', 'bigint', required)
    .addColumn('feederSeconds', 'double precision', required)
    .addColumn('rateGps', 'double precision', required)
    .addColumn('weighedKg', 'double precision', required)
    .addColumn('observedMs', 'double precision', required)
    .addPrimaryKeyConstraint('consumptionKey', ['deviceId', 'at'])
    .modifyEnd(inKeyOrder(engine))
    .execute();
};
