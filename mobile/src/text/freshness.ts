export const freshness = {
  pill: {
    live: 'Live',
    connecting: 'Updating',
    phoneOffline: 'Offline',
    serverUnreachable: 'Offline',
    controllerOffline: 'Offline',
    boilerUnreachable: 'No reply',
    cloudOff: 'Paused',
  },
  withAge: '{{state}} · {{age}}',
  spoken: '{{state}}. Last update {{age}} ago',
  lastUpdate: 'Last update {{time}}.',
  phoneOffline: {
    title: 'Offline',
    detail: 'This phone has no connection, so this is what it last saw.',
  },
  serverUnreachable: {
    title: 'Offline',
    detail: 'The server does not answer. The app keeps trying.',
  },
  controllerOffline: {
    title: 'Controller offline',
    titleSince: 'Controller offline since {{time}}',
    detail: 'Check its power and Wi-Fi.',
  },
  boilerUnreachable: {
    title: 'Boiler not answering',
    titleSince: 'Boiler not answering since {{time}}',
    detail: 'The gateway is online. Check the boiler’s power and network.',
  },
  cloudOff: {
    title: 'Cloud link off',
    titleSince: 'Cloud link off since {{time}}',
    detail: 'No readings or alarms arrive. The owner can switch it on in Cloud settings.',
  },
} as const;
