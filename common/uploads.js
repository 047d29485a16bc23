import { LIMITS, MIB } from './limits.js';

export const JPEG_QUALITY = 0.8;

const IMAGE = { pixels: 6e6, side: 8192 };

/** Without the marks that can show "exe.pdf" for "fdp.exe". */
export const plainName = (name) => name.normalize().replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '_');

/** Also without what would make a path of it where the file is saved. */
export const safeName = (name) => plainName(name).replace(/[/\\]|^\.+$/g, '_');

/** A name as `[stem, extension]`. The extension has its dot, or is empty. */
export function splitName(name) {
  const [, stem, extension = ''] = /^(.*?)(\.[a-z\d]{1,10})?$/is.exec(name);
  return [stem, extension];
}

/** A name's stem with another `ending`, cut to fit if it has to be. */
export const withEnding = (name, ending) =>
  splitName(name)[0]
    .slice(0, LIMITS.name - ending.length)
    .replace(/[\ud800-\udbff]$/, '') + ending;

/** The size at which an image is sent and shown. It goes by area, so that a long screenshot stays readable. */
export function fitted({ width, height }) {
  const scale = Math.min(1, Math.sqrt(IMAGE.pixels / (width * height)), IMAGE.side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/**
 * Why a file can't be used, as `[translation key, params]`, or null. What a use accepts is its most `bytes`, and
 * the starts of its `types`, as in `{ types: ['image/', 'application/pdf'], bytes: 10 * MIB }`.
 */
export function objectionTo({ mime, size }, { types = [''], bytes = LIMITS.uploadBytes } = {}) {
  if (!types.some((type) => mime.startsWith(type))) return ['invalid.fileType'];
  if (size <= bytes) return null;
  return bytes === LIMITS.uploadBytes ? ['invalid.uploadSize'] : ['invalid.fileSize', { limit: bytes / MIB }];
}
