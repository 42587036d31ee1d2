export const pairing = {
  title: 'Add controller',
  wifiTitle: 'Wi-Fi setup',
  step: 'Step {{step}} of 3',
  identify: {
    heading: 'Which controller?',
    intro: 'Start pairing at the controller. Its display then shows a serial and a code.',
    serial: 'Serial',
    serialHint: '8 to 16 letters and digits',
    code: 'Pairing code',
    codeHint: 'The 6 digits on the controller’s display',
    submit: 'Pair',
  },
  wifi: {
    heading: 'Connect it to Wi-Fi',
    intro:
      'The controller is not online yet. Your phone can join its hotspot, {{hotspot}}, and tell it your home network. If it should be online already, go back and check the serial.',
    introAgain:
      'Start set-up at the controller. Your phone then joins its hotspot, {{hotspot}}, and tells it your home network.',
    find: 'Find networks',
    skip: 'Skip Wi-Fi setup',
    networks: 'Networks in reach',
    none: 'The controller sees no network. Type the name of a hidden one, or move the router closer.',
    signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
    open: '{{signal}}, no password',
    denied: 'Location permission is off',
    deniedHint:
      'A phone lets apps join Wi-Fi only with it. Join {{hotspot}} in your Wi-Fi settings, come back, and type your home network below.',
    name: 'Network name',
    password: 'Wi-Fi password',
    passwordHint: 'It goes only to the controller.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Send to controller',
  },
  wait: {
    heading: 'Waiting for the controller',
    hint: 'It usually comes online within a minute.',
    left: '{{seconds}} s left',
    timedOut: 'The controller has not come online',
    timedOutHint:
      'Check its power and its Wi-Fi. If it connects within 15 minutes, it will still appear in your list.',
    wifiAgain: 'Set up Wi-Fi',
    later: 'Enter manually later',
  },
  online: '{{name}} is online',
} as const;
