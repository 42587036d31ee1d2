export const devices = {
  title: 'Controllers',
  add: 'Add controller',
  empty: 'No controllers yet',
  emptyHint: 'Add one with the serial and the pairing code from its display.',
  appSettings: 'App settings',
  settings: 'Device settings',
  missingTitle: 'Controller',
  missing: 'This controller is not in your list',
  missingHint: 'It was removed, or is no longer shared with you.',
  tabs: {
    Status: 'Status',
    Control: 'Control',
    Alarms: 'Alarms',
    Schedules: 'Schedules',
    Pellets: 'Pellets',
  },
  alarmsTab: 'Alarms, {{count}} active',
} as const;
