import { init, type ErrorEvent, type Exception } from '@sentry/react-native';
import { scrub, withoutQueries } from '../utils/scrub';

const scrubbed = ({ value, stacktrace, ...rest }: Exception): Exception => ({
  ...rest,
  value: value && scrub(value),
  stacktrace: stacktrace && {
    frames: stacktrace.frames?.map(({ filename, lineno, colno, function: name, in_app }) => ({
      filename: filename && withoutQueries(filename),
      function: name,
      lineno,
      colno,
      in_app,
    })),
  },
});

/** Lists what may leave, so that whatever a later SDK adds to its events stays on the phone. */
function onlyTheError(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment, sdk },
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubbed) },
  };
}

/** The app captures nothing by hand, so only unhandled errors are ever sent. */
export function startSentry(dsn: string, release: string | undefined) {
  init({
    dsn,
    release,
    // The native SDKs would send past `beforeSend`, and keep on disk what they could not send.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: onlyTheError,
  });
}
