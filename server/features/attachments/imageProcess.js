// Runs in a process of its own, for images.js.
import { readFile, stat } from 'node:fs/promises';
import { MIB } from '@cadran/common/limits.js';
import { fitted } from '@cadran/common/uploads.js';
import sharp from 'sharp';

const MOST = { bytes: 100 * MIB, pixels: 120e6, heicPixels: 52e6, animatedPixels: 50e6 };
const THUMBNAIL_SIDE = 480;

// Cameras write files with small faults that every viewer forgives.
const READING = { limitInputPixels: MOST.pixels, failOn: 'error', autoOrient: true };

sharp.concurrency(1);
sharp.cache(false);

async function openHeic(buffer) {
  const { default: decode } = await import('heic-decode');
  const [first] = await decode.all({ buffer });
  if (first.width * first.height > MOST.heicPixels) throw new Error('too many pixels');
  const { data, width, height } = await first.decode();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

const shrunk = (image, size) =>
  image
    .resize({ ...size, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 1 })
    .toBuffer();

export default async function render({ file, isHeic }) {
  if ((await stat(file)).size > MOST.bytes) throw new Error('too many bytes');
  // Given bytes and no path, an SVG can't draw other files into itself.
  const bytes = await readFile(file);
  const still = isHeic ? await openHeic(bytes) : sharp(bytes, READING);
  const { autoOrient: size, pages, delay } = await still.metadata();
  const moves = delay?.length > 1 && size.width * size.height * pages <= MOST.animatedPixels;
  const image = await shrunk(moves ? sharp(bytes, { animated: true }) : still, fitted(size));
  const thumbnail = await shrunk(sharp(image), { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE });
  return { ...size, parts: { image, thumbnail } };
}
