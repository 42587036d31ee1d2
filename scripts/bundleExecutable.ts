import { readdirSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

export async function bundleExecutable(): Promise<void> {
  for (const name of readdirSync('dist')) if (name.endsWith('.js')) rmSync(`dist/${name}`);

  await build({
    entryPoints: { cli: 'cli/src/main.ts' },
    outdir: 'dist',
    bundle: true,
    // A verb loads only its own part, so a gateway on a small computer never parses the server.
    splitting: true,
    // Names stay, so that a stack trace in a bug report can be read.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Native modules. `ws` unmasks frames with `bufferutil` where that could be installed.
    external: ['better-sqlite3', 'bufferutil', 'pg-native'],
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
}
