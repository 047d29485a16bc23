import { fitted, JPEG_QUALITY } from '@cadran/common/uploads.js';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { onDropped, pickedOf } from './drops.js';

const INPUTS = {
  files: { multiple: '' },
  table: { accept: '.csv,.tsv,.txt,.xlsx' },
  // Some systems have no type for HEIC.
  photos: { multiple: '', accept: 'image/*,video/*,.heic,.heif' },
  camera: { accept: 'image/*', capture: 'environment' },
};

const forOneOf = (types) => ({
  files: { accept: [...types.map((type) => type.replace(/\/$/, '/*')), '.heic,.heif'].join() },
  photos: { accept: 'image/*,.heic,.heif' },
  camera: INPUTS.camera,
});

// Expo's pickers load each file to measure it, and refuse them all if one has no type.
function pick(source, oneOf) {
  const attributes = (oneOf ? forOneOf(oneOf) : INPUTS)[source];
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files].map(pickedOf));
    input.click();
  }).finally(() => input.remove());
}

async function fileAt(uri) {
  const content = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return { content, size: content.size, mime: content.type.split(';')[0], discard: () => null };
}

const database = createStore('cadran-uploads', 'files');

function openFiles(memberId) {
  const keyOf = (name) => `${memberId}/${name}`;
  // A file that the browser has no room for is still sent, for as long as this page stays open.
  const unstored = new Map();
  const blobOf = async (name) => unstored.get(name) ?? get(keyOf(name), database);
  const slice = async (name, offset, length) => (await blobOf(name)).slice(offset, offset + length);

  // Leaving the page before the copy is made would lose the file.
  async function keep(name, blob) {
    const copying = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: copying.signal });
    await set(keyOf(name), blob, database).catch(() => unstored.set(name, blob));
    copying.abort();
  }

  async function image(from, to, { mime }) {
    const bitmap = await createImageBitmap(await blobOf(from));
    const { width, height } = fitted(bitmap);
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await context.canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
    await keep(to, blob);
    return blob.size;
  }

  return {
    keep,
    slice,
    compress: { image },
    alone: (id, work) => navigator.locks.request(keyOf(id), work),
    read: async (...part) => new Uint8Array(await (await slice(...part)).arrayBuffer()),
    remove: async (name) => unstored.delete(name) || del(keyOf(name), database),
    clear: async () =>
      delMany(
        (await keys(database)).filter((key) => key.startsWith(keyOf(''))),
        database,
      ),
  };
}

export const atDesk = !window.matchMedia('(pointer: coarse)').matches;

export const uploads = {
  // At a desk, asking for the camera would only open the file dialog again.
  sources: atDesk ? ['files', 'photos'] : ['files', 'photos', 'camera'],
  pick,
  onDropped,
  fileAt,
  openFiles,
};
