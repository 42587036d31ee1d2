const FIRST_DELAY_MS = 500;
/** Short enough that a command's 30 s outlast a server restart. */
const LONGEST_DELAY_MS = 10_000;

/** The wait before reconnecting. It is jittered, so that a fleet does not return all at once. */
export function reconnectDelayMs(failures: number): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  return (ceiling / 2) * (1 + Math.random());
}
