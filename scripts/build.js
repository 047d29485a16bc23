// Builds the browser app into dist/, with its service worker and a compressed copy of each file.
import { createHash, hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expoExport, ROOT } from './expoExport.js';

const DIST = path.join(ROOT, 'dist');
const COMPRESSIBLE = /\.(js|html|ttf)$/;

expoExport('--platform', 'web', '--output-dir', DIST);

const files = readdirSync(DIST, { recursive: true }).filter((file) =>
  statSync(path.join(DIST, file)).isFile(),
);
const fingerprint = createHash('sha256');

for (const file of files.map((name) => path.join(DIST, name))) {
  const bytes = readFileSync(file);
  fingerprint.update(bytes);
  if (!COMPRESSIBLE.test(file)) continue;
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

const build = {
  name: `cadran-${fingerprint.digest('hex').slice(0, 16)}`,
  files: files.map((file) => `/app/${file.replaceAll(path.sep, '/')}`),
  page: `sha256-${hash('sha256', readFileSync(path.join(DIST, 'index.html')), 'base64')}`,
};
const worker = readFileSync(path.join(ROOT, 'src/platform/browser/offlineWorker.js'), 'utf8');
writeFileSync(path.join(DIST, 'offline.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
