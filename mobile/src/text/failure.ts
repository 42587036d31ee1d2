export const failure = {
  offline: 'This phone is offline. Connect, then try again.',
  unreachable: 'The server cannot be reached. Try again in a moment.',
  timeout: 'The server did not answer within 15 seconds.',
  unreadable: 'The answer could not be read. The app may need an update.',
  internal: 'Something went wrong on the server. Try again.',
  unauthorized: 'Your sign-in has ended. Sign in again.',
  forbidden: 'Not permitted',
  notSent: 'It did not reach the server, so nothing changed.',
  signIn: 'Signing in did not finish. Try again.',
  insecure: 'Browsers allow signing in only over HTTPS. Open the server’s https:// address.',
  hotspot: 'The controller’s hotspot does not answer. Stand near it, and start its set-up mode.',
  hotspotInBrowser:
    'A browser cannot join the controller’s hotspot. Use the phone app for this step.',
  locationOff: 'Turn on Location. A phone joins Wi-Fi for an app only while it is on.',
} as const;
