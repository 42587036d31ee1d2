/** Time for a slow boiler to take its base setpoints back, and well within systemd's 90 s. */
const STOP_DEADLINE_MS = 45_000;

const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Resolves once a signal has come and `stop` is done. A second signal ends the process at once. */
export async function runUntilSignal(stop: () => Promise<void>): Promise<void> {
  await new Promise<void>((resolve) => {
    const onSignal = () => {
      for (const signal of SIGNALS) process.off(signal, onSignal);
      resolve();
    };
    for (const signal of SIGNALS) process.on(signal, onSignal);
  });

  setTimeout(() => {
    console.error('error: Stopping took too long, so it was cut short.');
    process.exit(1);
  }, STOP_DEADLINE_MS).unref();
  await stop();
}
