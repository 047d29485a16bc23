// Each attachment has a folder under DATA_DIR, named after its id. Nothing that a member typed is in a path.
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import { MIB } from '@cadran/common/limits.js';
import { runPrepared, takeTurn } from '../../core/database/connection.js';
import { ApiError } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';

// PostgreSQL may share the disk, and a punch matters more than a file.
const KEPT_FREE = { share: 0.05, atMost: 512 * MIB };

export const root = () => path.resolve(runtime.config.dataDir, 'attachments');
const folderOf = (id) => path.join(root(), id.slice(0, 2), id);

/** `part` is `original`, or for an image also `image` and `thumbnail`. */
export const pathOf = (id, part = 'original') => path.join(folderOf(id), part);

const diskFull = () => new ApiError(507, 'disk_full');

function explainFailure(error) {
  // Node has no name for EDQUOT, a full quota, before version 22.
  throw ['ENOSPC', 'EDQUOT'].includes(error.code) || error.errno === -122 ? diskFull() : error;
}

export async function hasRoom(folder, bytes) {
  const { bavail, blocks, bsize } = await fs.statfs(folder);
  return bavail * bsize - bytes >= Math.min(blocks * bsize * KEPT_FREE.share, KEPT_FREE.atMost);
}

export async function demandRoom(bytes) {
  await fs.mkdir(root(), { recursive: true, mode: 0o700 }).catch(explainFailure);
  if (!(await hasRoom(root(), bytes))) throw diskFull();
}

export async function syncFolder(folder) {
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Makes an empty original whose name, like its bytes, outlasts a power cut. */
export async function createOriginal(id) {
  const folder = folderOf(id);
  await fs.mkdir(folder, { recursive: true }).catch(explainFailure);
  // It empties nothing: a server that stalled may get here after another has taken the upload over.
  await fs.appendFile(pathOf(id), '').catch(explainFailure);
  await Promise.all([folder, path.dirname(folder), root()].map(syncFolder));
}

export const sizeOnDisk = (id) =>
  fs.stat(pathOf(id)).then(
    ({ size }) => size,
    (error) => (error.code === 'ENOENT' ? 0 : Promise.reject(error)),
  );

/** Streams `pieces` into the original from `start`. Gives how many bytes they were, once those are on disk. */
export async function writeAt(id, start, pieces) {
  const file = createWriteStream(pathOf(id), { flags: 'r+', start, flush: true, highWaterMark: MIB });
  // Also after a failure, nothing may still be writing when the next chunk is let in.
  const outcomes = await Promise.allSettled([pipeline(pieces, file), finished(file)]);
  for (const { reason } of outcomes) if (reason) explainFailure(reason);
  return file.bytesWritten;
}

export const writePart = (id, part, bytes) =>
  fs.writeFile(pathOf(id, part), bytes, { flush: true }).catch(explainFailure);

const HOLD = 'files on hold';

/** No server removes a file until the transaction ends. Those that ask for this take turns. */
export const holdFiles = (transaction) => takeTurn(HOLD, transaction);

/**
 * For an attachment whose discarding is committed, so that a backup which starts later does not look for it.
 * Gives false while files are on hold.
 */
export async function removeFiles(id, transaction) {
  const ask = 'SELECT pg_try_advisory_xact_lock_shared(hashtextextended($1, 0)) AS free';
  const [{ free }] = await runPrepared(ask, [HOLD], transaction);
  if (free) await fs.rm(folderOf(id), { recursive: true, force: true, maxRetries: 3 });
  return free;
}
