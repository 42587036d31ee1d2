import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

it('goes on when its lines cannot be written, as on a full disk', async () => {
  const program = `import { createLog } from '${new URL('log.ts', import.meta.url).href}';
    const log = createLog('info');
    log.info('First');
    setTimeout(() => log.info('Second'));`;
  const unwritable = openSync(import.meta.filename, 'r');
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
    stdio: ['ignore', unwritable, 'inherit'],
  });
  closeSync(unwritable);
  onTestFinished(() => void child.kill('SIGKILL'));
  expect(await once(child, 'exit')).toEqual([0, null]);
});
