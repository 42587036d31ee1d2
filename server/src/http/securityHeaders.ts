import type { FastifyHelmetOptions } from '@fastify/helmet';

export const securityHeadersFor = (publicUrl: string): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The web app's cache is SQLite, compiled to WebAssembly and run in a worker.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // The app also talks to a controller's hotspot, and to the Sentry that it was built for.
      connectSrc: ['*', 'ws:', 'wss:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Isolation would cut the sign-in window off from the app that opened it.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // Under `no-referrer`, browsers post forms with the origin `null`.
  referrerPolicy: { policy: 'same-origin' },
  strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});
