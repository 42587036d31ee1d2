import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const ROOT = 0;

export const IN_HOME = /^~(?=$|[\\/])/;

/** Each part has a folder of its own, so that a demo never touches a real server's data. */
type Part = 'server' | 'gateway' | 'demo';

/** The home folder is asked for only when needed, since a service's user may have none. */
export const folderOf = (dataDir: string, part: Part) =>
  join(
    dataDir.replace(IN_HOME, () => homedir()),
    part,
  );

/** For a verb that writes there. What it leaves under `sudo` would lock out the service that owns it. */
export function enterFolder(dataDir: string, part: Part): string {
  const folder = folderOf(dataDir, part);
  const owner = statSync(folder, { throwIfNoEntry: false });
  if (owner && owner.uid !== ROOT && process.geteuid?.() === ROOT) {
    process.once('exit', () => execFileSync('chown', ['-RP', `${owner.uid}:${owner.gid}`, folder]));
  }
  return folder;
}

/** Only its owner may read it: it holds secrets. */
export function makeFolder(dataDir: string, part: Part): string {
  const folder = enterFolder(dataDir, part);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}
