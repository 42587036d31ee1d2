import { sql } from 'kysely';
import { actor, partOf, required, type SchemaChange } from '../db/columns.ts';

export const createCommandTables: SchemaChange = async ({ schema }) => {
  await schema
    .createTable('commands')
    .addColumn('deviceId', 'text', partOf('devices.id'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('slot', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('byUserId', 'text', actor)
    .addColumn('state', 'text', required)
    .addColumn('error', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('deadline', 'text')
    .addColumn('answered', 'integer', required)
    .addPrimaryKeyConstraint('commandsKey', ['deviceId', 'id'])
    .execute();
  await schema
    .createIndex('openCommands')
    .on('commands')
    .columns(['deviceId', 'position'])
    .where(sql.ref('resolvedAt'), 'is', null)
    .execute();
  await schema.createIndex('commandsByUser').on('commands').column('byUserId').execute();
};
