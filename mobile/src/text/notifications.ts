export const notifications = {
  channel: 'Alarms and warnings',
  toast: '{{title}}. {{body}}',
  open: 'Open',
  invite: 'Hear of alarms at once',
  inviteHint: 'Allow notifications for alarms, a low hopper and a boiler that falls silent.',
  allow: 'Allow notifications',
} as const;
