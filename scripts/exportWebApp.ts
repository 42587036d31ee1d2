import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { SCREEN_PATHS } from '@boiler/shared/contract/screens';
import { OAUTH } from '@boiler/shared/contract/user';
import { filesIn } from './files.ts';
import { run } from './run.ts';

const FOLDER = 'dist/web';
const NOT_KEPT_OFFLINE = /(sentry[^\\/]*|service-worker\.js|metadata\.json)$/;
const COMPRESSIBLE = /\.(js|wasm|ttf)$/;
/** The top quality, 11, takes ten times as long for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const PAGES = [...Object.values(SCREEN_PATHS), OAUTH.webRedirectPath];

/** Tells the service worker the app's files and addresses. Crash reports need a network anyway. */
function listAppFiles(folder: string) {
  const files = filesIn(folder).filter((file) => !NOT_KEPT_OFFLINE.test(file));
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(file));
  const app = {
    version: hash.digest('hex').slice(0, 16),
    files: files.map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`),
    screenRoots: [...new Set(PAGES.map((path) => path.split('/')[1]))],
  };
  writeFileSync(join(folder, 'app-files.js'), `self.APP = ${JSON.stringify(app)};\n`);
}

/** The server sends these in place of the file, so it compresses nothing while it runs. */
function precompress(folder: string) {
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

export function exportWebApp(): void {
  run(`expo export --platform web --output-dir ../${FOLDER}`, 'mobile');
  listAppFiles(FOLDER);
  precompress(FOLDER);
}
