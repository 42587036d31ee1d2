import { UNSUPPORTED_REASONS } from '@boiler/shared/contract/capabilities';
import { COMMAND_ERRORS } from '@boiler/shared/contract/command';
import { CIRCUIT_WORDS } from '@boiler/shared/contract/common';
import { MODE_WORDS } from '@boiler/shared/contract/status';

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  unknown: 'unknown',
  ownerOnly: 'Only the owner can change this.',
  needsConnection: 'This needs a connection to the server.',
  notSaved: 'This is not saved on this phone. It loads when you are back online.',
  lower: 'Lower {{name}}',
  raise: 'Raise {{name}}',
  circuit: CIRCUIT_WORDS,
  mode: MODE_WORDS,
  unsupported: UNSUPPORTED_REASONS,
  commandError: COMMAND_ERRORS,
  degrees: { C: '{{value}} degrees Celsius', F: '{{value}} degrees Fahrenheit' },
  kg: '{{value}} kg',
  span: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    days: '{{count}} days',
  },
  typed: {
    empty: 'Enter a value',
    notANumber: 'Enter a number, such as 15',
    ambiguousSeparator: 'That could be a thousand or a fraction. Write it like 1000 or 1.5',
    notWhole: 'Enter a whole number',
    outOfRange: 'Must be from {{min}} to {{max}}',
    notATime: 'Enter a time, such as 6:30 or 18:00',
    startAtEndOfDay: '24:00 can only be an end. Midnight starts at 00:00',
  },
} as const;
