import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { crc32, gzip } from 'node:zlib';
import { notFound } from '../../core/errors.js';

const beside = (module, folder = '.') => fileURLToPath(new URL(folder, import.meta.resolve(module)));
const inPdfjs = (folder) => beside('pdfjs-dist/package.json', folder);

export const FOLDERS = {
  page: path.join(import.meta.dirname, 'page'),
  pdf: inPdfjs('legacy/build'),
  viewer: inPdfjs('legacy/web'),
  images: inPdfjs('legacy/web/images'),
  cmaps: inPdfjs('cmaps'),
  fonts: inPdfjs('standard_fonts'),
  iccs: inPdfjs('iccs'),
  wasm: inPdfjs('wasm'),
  docx: beside('docx-preview'),
  zip: beside('jszip/dist/jszip.min.js'),
};

const kept = new Map();

async function load(folder, file) {
  const entries = await readdir(FOLDERS[folder], { withFileTypes: true });
  if (!entries.some((entry) => entry.isFile() && entry.name === file) || file.endsWith('.map'))
    throw notFound();
  const location = path.join(FOLDERS[folder], file);
  const packed = await promisify(gzip)(await readFile(location));
  return { location, packed, tag: `W/"${crc32(packed)}"` };
}

/** Sends a file of the page or of its libraries, which is compressed once. */
export async function sendAsset({ params: { folder, file }, req, res }) {
  const key = `${folder}/${file}`;
  if (!kept.has(key)) kept.set(key, await load(folder, file));
  const { location, packed, tag } = kept.get(key);
  res.type(path.extname(file)).vary('Accept-Encoding').set({ ETag: tag, 'Cache-Control': 'no-cache' });
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(packed);
  else res.send(await readFile(location));
}
