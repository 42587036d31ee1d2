import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { build } from 'esbuild';
import { run } from './run.ts';

const NOT_SHIPPED = /\.test\.tsx?$|[\\/]testing[\\/]/;
const NOT_KEPT_OFFLINE = /(sentry[^\\/]*|service-worker\.js|metadata\.json)$/;

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];

/** Builds one part, unless it was last built from the same sources. */
async function buildIfChanged(part: string, sources: string[], task: () => unknown) {
  const hash = createHash('sha256').update(process.env.SENTRY_DSN ?? '');
  const paths = ['package-lock.json', 'scripts', 'shared/src', ...sources].filter(existsSync);
  for (const file of paths.flatMap(filesIn)) {
    if (!NOT_SHIPPED.test(file)) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');

  const stamp = `dist/.built-${part}`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await task();
  writeFileSync(stamp, digest);
}

const bundleExecutable = () =>
  build({
    entryPoints: { cli: 'cli/src/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', 'pg-native'],
    define: { __filename: 'import.meta.filename' },
    banner: {
      js: [
        '#!/usr/bin/env node',
        // The CommonJS packages in the bundle call `require` for Node's own modules.
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });

/** Tells the service worker which files make up the app. Crash reports need a network anyway. */
function listAppFiles(folder: string) {
  const files = filesIn(folder).filter((file) => !NOT_KEPT_OFFLINE.test(file));
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(file));
  const app = {
    version: hash.digest('hex').slice(0, 16),
    files: files.map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`),
  };
  writeFileSync(join(folder, 'app-files.js'), `self.APP = ${JSON.stringify(app)};\n`);
}

function exportWebApp() {
  run('expo export --platform web --output-dir ../dist/web', 'mobile');
  listAppFiles('dist/web');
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
