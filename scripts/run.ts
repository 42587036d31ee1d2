import { spawnSync } from 'node:child_process';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in view, and ends this script with its exit code if it fails. */
export function run(command: string, cwd = '.', env: NodeJS.ProcessEnv = {}): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
