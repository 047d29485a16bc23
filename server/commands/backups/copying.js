import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import { MIB } from '@cadran/common/limits.js';
import { StartError } from '../../core/errors.js';
import { hasRoom } from '../../features/attachments/storage.js';

const AT_ONCE = 8;

/** Reads a file, or its first `length` bytes, and gives the `{ size, sha256 }` of that. */
export async function measure(file, { signal, length = Infinity, onPiece }) {
  const hash = createHash('sha256');
  let size = 0;
  // With an `end`, a small file takes a small buffer.
  const end = Math.max(0, Math.min(length, (await fs.stat(file)).size) - 1);
  for await (const piece of createReadStream(file, { end, highWaterMark: MIB })) {
    signal.throwIfAborted();
    hash.update(piece);
    await onPiece?.(piece);
    size += piece.length;
  }
  return { size, sha256: hash.digest('hex') };
}

/** As `measure`, while it writes the bytes to a new file. */
export async function copy(from, to, options) {
  const target = await fs.open(to, 'wx');
  try {
    const content = await measure(from, { ...options, onPiece: (piece) => target.appendFile(piece) });
    await target.sync();
    return content;
  } finally {
    await target.close();
  }
}

export const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

export async function demandRoomIn(folder, bytes) {
  if (!(await hasRoom(folder, bytes)))
    throw new StartError(`The disk of ${folder} is too full for ${Math.ceil(bytes / MIB)} MiB more.`);
}

/** Works on a few items at a time. After a failure it starts no more, and throws once the others have ended. */
export async function forEach(items, work) {
  const queue = items.values();
  let failure;
  async function drain() {
    for (const item of queue) if (!failure) await work(item).catch((error) => (failure ??= error));
  }
  await Promise.all(Array.from({ length: AT_ONCE }, drain));
  if (failure) throw failure;
}
