import { partOf, required, type SchemaChange } from '../db/columns.ts';

export const createDeviceTables: SchemaChange = async ({ schema }) => {
  await schema
    .createTable('devices')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('serial', 'text', (column) => column.notNull().unique())
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('pairedAt', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .addColumn('model', 'text', required)
    .addColumn('firmware', 'text', required)
    .addColumn('capabilities', 'text', required)
    .addColumn('boilerUnreachable', 'integer', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('reportIntervalS', 'integer', required)
    .addColumn('cloudEnabled', 'integer', required)
    .addColumn('hopperCapacityKg', 'double precision', required)
    .addColumn('bagSizeKg', 'double precision', required)
    .addColumn('lowPelletPct', 'integer', required)
    .addColumn('feederRateGps', 'double precision', required)
    .addColumn('feederCalibrated', 'integer', required)
    .addColumn('ignoreLevelSensor', 'integer', required)
    .execute();
  await schema.createIndex('devicesByOwner').on('devices').column('ownerId').execute();

  await schema
    .createTable('deviceMembers')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('deviceMembersKey', ['deviceId', 'userId'])
    .execute();
  await schema.createIndex('deviceMembersByUser').on('deviceMembers').column('userId').execute();
};
