export const commands = {
  accepted: {
    powerOn: 'Boiler switched on',
    powerOff: 'Boiler switched off',
    boilerSet: 'Boiler setpoint changed to {{value}}',
    dhwSet: 'Hot water setpoint changed to {{value}}',
    controlMode: 'Mode changed to {{mode}}',
    clearAlarm: 'Alarm cleared',
    schedule: '{{circuit}} schedule saved',
    override: '{{circuit}} held at {{value}}',
    overrideEnded: '{{circuit}} is back to normal',
    settings: 'Controller settings changed',
  },
  rejected: 'Rejected. {{reason}}',
  timeout: 'No reply. The boiler may still have made the change.',
} as const;
