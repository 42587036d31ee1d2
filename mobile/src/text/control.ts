export const control = {
  power: {
    name: 'Boiler',
    on: 'Boiler is on',
    off: 'Boiler is off',
    onHint: 'Turning off starts a slow burn-out',
    offHint: 'It will not heat until you turn it on',
    turningOn: 'Turning on',
    turningOff: 'Turning off',
  },
  setpoint: { ch: 'Boiler setpoint', dhw: 'Hot water setpoint' },
  range: '{{min}}–{{max}}°',
  sending: 'Sending {{value}}',
  waiting: '{{action}}. Waiting for the controller…',
  modeTitle: 'Mode',
  mode: { auto: 'Auto by schedule', manual: 'Manual', summer: 'Summer' },
  modeHint: {
    auto: 'Follows both weekly schedules',
    manual: 'Holds the setpoints all day',
    summer: 'Hot water only',
  },
  noReading: 'No readings yet',
  noReadingHint: 'The controls appear once the controller has reported.',
} as const;
