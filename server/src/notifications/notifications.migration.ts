import { countedKey, partOf, required, type SchemaChange } from '../db/columns.ts';

const INDEXES = {
  notificationsByUser: ['notifications', 'userId', 'id'],
  notificationsByMember: ['notifications', 'deviceId', 'userId'],
  pushSubscriptionsByUser: ['pushSubscriptions', 'userId'],
  pushSubscriptionsBySignIn: ['pushSubscriptions', 'signInId'],
  deliveriesByDue: ['deliveries', 'dueAt'],
  deliveriesByNotification: ['deliveries', 'notificationId'],
} as const;

export const createNotificationTables: SchemaChange = async ({ schema }, engine) => {
  await schema
    .createTable('notifications')
    .addColumn('id', ...countedKey(engine))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('deviceId', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('notice', 'text', required)
    .addForeignKeyConstraint(
      'notificationsMember',
      ['deviceId', 'userId'],
      'deviceMembers',
      ['deviceId', 'userId'],
      (key) => key.onDelete('cascade'),
    )
    .execute();

  await schema
    .createTable('pushSubscriptions')
    .addColumn('endpoint', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('signInId', 'text', required)
    .addColumn('p256dh', 'text', required)
    .addColumn('auth', 'text', required)
    .addColumn('registeredAt', 'bigint', required)
    .execute();

  await schema
    .createTable('deliveries')
    .addColumn('id', ...countedKey(engine))
    .addColumn('notificationId', 'bigint', partOf('notifications.id'))
    .addColumn('endpoint', 'text', (column) =>
      column.references('pushSubscriptions.endpoint').onDelete('cascade'),
    )
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .execute();

  await schema
    .createTable('silentDevices')
    .addColumn('deviceId', 'text', (column) => partOf('devices.id')(column).primaryKey())
    .execute();

  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
};
