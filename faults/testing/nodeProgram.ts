import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { freshFolder } from '@boiler/server/testing/testDatabase';
import { onTestFinished } from 'vitest';
import { Program } from './program.ts';

/** Bundles one of these files, since compiling it at each of a hundred starts would be slow. */
export function bundle(name: string): string {
  const outfile = join(freshFolder(), `${name}.cjs`);
  const entryPoints = [join(import.meta.dirname, `${name}.ts`)];
  const define = { 'import.meta.filename': '__filename' };
  buildSync({ entryPoints, outfile, define, bundle: true, platform: 'node' });
  return outfile;
}

/** A Node process whose wall clock the harness sets. It ends with the test. */
export abstract class NodeProgram extends Program {
  skewMs = 0;
  private readonly preload = bundle('preload');

  constructor() {
    super();
    onTestFinished(() => this.kill());
  }

  setSkew(skewMs: number): void {
    this.skewMs = skewMs;
    this.child.send({ skewMs });
  }

  protected launchNode(args: string[], ready: RegExp) {
    return this.launch({
      command: process.execPath,
      args: ['--require', this.preload, ...args],
      ready,
      env: { PATH: process.env.PATH, SKEW_MS: String(this.skewMs) },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
  }
}
