import { buildConfig } from './config.service';

/** Without a DSN, Sentry's code never runs, and a browser never downloads it. */
export async function startCrashReports() {
  const { sentryDsn, version } = buildConfig;
  if (!sentryDsn) return;
  try {
    const { startSentry } = await import('./sentry.service');
    startSentry(sentryDsn, version);
  } catch (error) {
    console.warn('The app carries on without crash reports.', error);
  }
}
