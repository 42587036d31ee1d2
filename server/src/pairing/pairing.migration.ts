import { partOf, required, type SchemaChange } from '../db/columns.ts';

export const createPairingTables: SchemaChange = async ({ schema }) => {
  await schema
    .createTable('controllers')
    .addColumn('serial', 'text', (column) => column.primaryKey())
    .addColumn('secretHash', 'text', required)
    .addColumn('linkId', 'text')
    .addColumn('greetedAt', 'bigint', required)
    .addColumn('boiler', 'text', required)
    .addColumn('windowId', 'text')
    .addColumn('code', 'text')
    .addColumn('windowClosesAt', 'bigint', required)
    .addColumn('wrongTries', 'integer', required)
    .execute();

  await schema
    .createTable('pairingClaims')
    .addColumn('serial', 'text', required)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('code', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('pairingClaimsKey', ['serial', 'userId', 'code'])
    .execute();
  await schema.createIndex('pairingClaimsByUser').on('pairingClaims').column('userId').execute();
};
