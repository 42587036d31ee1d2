import { join } from 'node:path';
import type { DatabaseLocation } from '@boiler/server/db/database';
import { NodeProgram } from './nodeProgram.ts';

const EXECUTABLE = join(import.meta.dirname, '../../dist/cli.js');
/** A server that hoards what it is sent dies of this cap, and fails the test. */
const HEAP_CAP_MB = 128;

/** The built `boiler-monitor serve`, on a new port at each start. */
export class ServerProgram extends NodeProgram {
  url = '';

  constructor(private readonly location: DatabaseLocation) {
    super();
  }

  async start(): Promise<void> {
    const { dataDir, databaseUrl = '' } = this.location;
    const serve = [EXECUTABLE, 'serve', '--port', '0', '--open-sign-up'];
    const data = ['--data-dir', dataDir, '--database-url', databaseUrl];
    const args = [`--max-old-space-size=${HEAP_CAP_MB}`, ...serve, ...data];
    this.url = (await this.launchNode(args, /ready at (\S+)\n/))[1]!;
  }
}
