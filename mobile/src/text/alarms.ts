export const alarms = {
  clear: 'Clear',
  clearNamed: 'Clear {{text}}',
  none: 'No active alarms',
  filter: 'Show',
  filters: { all: 'All', alarm: 'Alarms', mode: 'Modes', command: 'Commands', refill: 'Refills' },
  empty: 'Nothing here yet',
  emptyHint: 'Alarms, mode changes, commands and refills appear here as they happen.',
  about: {
    raisedAlarm: 'Alarm · code {{code}} · raised',
    clearedAlarm: 'Alarm · code {{code}} · cleared',
    mode: 'Mode change',
    command: 'Command by {{who}}',
    refill: 'Refill by {{who}}',
    sensedRefill: 'Noticed by the level sensor',
  },
  you: 'you',
  formerMember: 'a former member',
} as const;
