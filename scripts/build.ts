import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleExecutable } from './bundleExecutable.ts';
import { exportWebApp } from './exportWebApp.ts';
import { filesIn } from './files.ts';

const NOT_SHIPPED = /\.test\.tsx?$|[\\/]testing[\\/]/;

/** Builds one part, unless it was last built from the same sources. */
async function buildIfChanged(part: string, sources: string[], task: () => unknown) {
  const hash = createHash('sha256').update(process.env.SENTRY_DSN ?? '');
  const paths = ['package.json', 'package-lock.json', 'scripts', 'shared/src', ...sources];
  for (const file of paths.flatMap(filesIn)) {
    if (!NOT_SHIPPED.test(file)) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');

  const stamp = `dist/.built-${part}`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await task();
  writeFileSync(stamp, digest);
}

mkdirSync('dist', { recursive: true });
const [only] = process.argv.slice(2);
if (only !== 'web') {
  await buildIfChanged('cli', ['cli/src', 'server/src', 'controller/src'], bundleExecutable);
}
if (only !== 'cli') {
  const sources = ['src', 'public', 'assets', 'index.ts', 'app.config.ts'];
  await buildIfChanged(
    'web',
    sources.map((name) => join('mobile', name)),
    exportWebApp,
  );
}
