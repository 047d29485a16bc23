import { fitted, JPEG_QUALITY } from '@cadran/common/uploads.js';
import axios from 'axios';
import { fetch } from 'expo/fetch';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { fileAt, pick, sources } from './pickers.js';

const VIDEO_SIDE = 1280;

// React Native's own requests would first turn each chunk into base64, in JavaScript.
async function adapter(config) {
  const { method, headers, data: body, signal } = config;
  const response = await fetch(axios.getUri(config), { method, headers: headers.toJSON(), body, signal });
  return { config, status: response.status, headers: {}, data: await response.text() };
}

function openFiles(memberId) {
  // Only names are stored, because iOS moves the app's folder at each update.
  const folder = new Directory(Paths.document, 'uploads', memberId);
  const fileOf = (name) => new File(folder, name);
  const erase = (entry) => entry.exists && entry.delete();

  /** Pickers and compressors leave a copy in the cache, which the system may empty at any time. */
  async function keep(name, copy) {
    folder.create({ intermediates: true, idempotent: true });
    await copy.move(fileOf(name), { overwrite: true });
    return fileOf(name).size;
  }

  async function image(from, to, { mime }) {
    const context = ImageManipulator.manipulate(fileOf(from).uri);
    const held = [context];
    try {
      held.push(await context.renderAsync());
      held.push(await context.resize(fitted(held.at(-1))).renderAsync());
      const { uri } = await held.at(-1).saveAsync({ format: mime.split('/')[1], compress: JPEG_QUALITY });
      return await keep(to, new File(uri));
    } finally {
      held.forEach((native) => native.release());
    }
  }

  async function video(from, to, { signal }) {
    // Loading it throws in Expo Go, which lacks its native side.
    const { Video } = require('react-native-compressor');
    const original = fileOf(from).uri;
    const uri = await Video.compress(original, {
      maxSize: VIDEO_SIDE,
      getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
    });
    // When it gives up, it answers with the original.
    return uri.endsWith(from) ? null : keep(to, new File(uri));
  }

  async function read(name, offset, length) {
    // Reading blocks, so a scan of a long file would otherwise leave no turn for a tap.
    await new Promise((resolve) => setTimeout(resolve));
    const handle = fileOf(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  return {
    ...{ keep, read, adapter },
    compress: { image, video },
    alone: (id, work) => work(),
    remove: async (name) => erase(fileOf(name)),
    clear: async () => erase(folder),
  };
}

export const uploads = { sources, pick, fileAt, openFiles };
