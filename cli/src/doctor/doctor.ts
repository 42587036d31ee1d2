import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fail, fine, type Check, type Finding } from '@boiler/server/operations/check';
import { dataChecks } from '@boiler/server/operations/dataChecks';
import { networkChecks } from '@boiler/server/operations/networkChecks';
import { systemClock } from '@boiler/shared/clock';
import manifest from '../../../package.json' with { type: 'json' };
import { openBoiler, type BoilerOptions } from '../boilerOptions.ts';
import { describeFailure } from '../failure.ts';
import { folderOf } from '../dataFolder.ts';
import type { ServerFlags } from '../serving.ts';

export type DoctorFlags = ServerFlags & Partial<BoilerOptions>;

const MARKS: Record<Finding['verdict'], string> = { ok: '✓', warning: '!', failed: '✗' };
const OLDEST_NODE = manifest.engines.node.replace('>=', '');

const nodeCheck: Check = {
  name: 'Node',
  run() {
    const { node } = process.versions;
    if (node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) >= 0) return fine(node);
    throw new Error(`${node} is too old`);
  },
  hint: `Install ${OLDEST_NODE} or later.`,
};

const webAppCheck = (webRoot: string): Check => ({
  name: 'Web app',
  run() {
    if (existsSync(join(webRoot, 'index.html'))) return fine('installed');
    throw new Error(`missing from ${webRoot}`);
  },
  hint: 'Install the package again, or in a checkout run: npm run build',
});

const boilerCheck = ({ driver, url }: Partial<BoilerOptions>): Check => ({
  name: 'Boiler',
  async run() {
    if (!driver || !url) throw new Error('it takes both --driver and --url');
    const boiler = openBoiler({ driver, url }, systemClock);
    const { description } = await boiler.read().finally(() => boiler.close());
    return fine(`${description.model} answers`);
  },
  hint: 'Check --driver and --url, and the login in BOILER_USER and BOILER_PASSWORD.',
});

async function findingOf(check: Check): Promise<Finding> {
  try {
    return await check.run();
  } catch (error) {
    const [cause = ''] = describeFailure(error).split('\n');
    return fail(cause, check.hint);
  }
}

/** Prints each check as it ends, and says whether none failed. */
export async function examine(
  flags: DoctorFlags,
  webRoot: string,
  print: (line: string) => void,
): Promise<boolean> {
  const location = { ...flags, dataDir: folderOf(flags.dataDir, 'server') };
  const checks = [
    nodeCheck,
    webAppCheck(webRoot),
    ...dataChecks(location, systemClock.now()),
    ...networkChecks(flags),
    ...(flags.driver || flags.url ? [boilerCheck(flags)] : []),
  ];

  let healthy = true;
  for (const check of checks) {
    const { verdict, text, hint } = await findingOf(check);
    print(`${MARKS[verdict]} ${check.name}: ${text}`);
    if (hint) print(`    ${hint}`);
    healthy &&= verdict !== 'failed';
  }
  return healthy;
}
