import { partOf, required, type SchemaChange } from '../db/columns.ts';

export const createSharingTables: SchemaChange = async ({ schema }) => {
  await schema
    .createTable('shares')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('email', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('tokenHash', 'text', (column) => column.unique())
    .addColumn('invitedAt', 'bigint', required)
    .addColumn('admitted', 'integer', required)
    .addPrimaryKeyConstraint('sharesKey', ['deviceId', 'email'])
    .execute();
  await schema.createIndex('sharesByUser').on('shares').column('userId').execute();
};
