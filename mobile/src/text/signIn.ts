export const signIn = {
  title: 'Boiler Monitoring',
  tagline: 'See what your pellet boiler is doing, and change it from anywhere.',
  invited: 'You are invited to share a boiler. Continue to sign in or to create an account.',
  continue: 'Continue with account',
  server: 'Server: {{host}}',
  changeServer: 'Change server',
  address: 'Server address',
  addressHint: 'Where your Boiler Monitoring server runs, such as boiler.example.com',
  notAnAddress: 'Enter an address, such as boiler.example.com',
  needsHttps: 'Use https:// for a server on the internet. Plain http would expose your password',
} as const;
