import { LIMITS } from '@cadran/common/limits.js';
import sql from 'sql-template-tag';
import { findRepeat, insert, newRecord } from '../../core/database/records.js';
import { ApiError, notFound } from '../../core/errors.js';
import { typeOf } from './contentTypes.js';
import { renderImage } from './images.js';
import { takeLease, wrongOffset } from './lease.js';
import { Attachment } from './models.js';
import { attachmentsWhere, discard, isVisible, present } from './service.js';
import {
  createOriginal,
  demandRoom,
  pathOf,
  removeFiles,
  sizeOnDisk,
  writeAt,
  writePart,
} from './storage.js';

const progressOf = (viewer, upload) => ({
  id: upload.id,
  offset: Number(upload.received),
  ...(upload.state !== 'arriving' && { attachment: present(viewer, upload) }),
});

async function findOwn(viewer, id) {
  const [upload] = await attachmentsWhere(sql`id = ${id} AND "createdById" = ${viewer.id}`);
  if (!upload || (upload.state !== 'arriving' && !(await isVisible(viewer, upload)))) throw notFound();
  return upload;
}

export const getUpload = async (viewer, id) => progressOf(viewer, await findOwn(viewer, id));

/** Sent again, it tells how far the upload has come. */
export async function startUpload(viewer, { id, name, size, durationSec = null }) {
  if (size > LIMITS.uploadBytes) throw new ApiError(413, 'file_too_large');
  const record = newRecord(viewer, id);
  let upload = await findRepeat(Attachment, viewer, id);
  if (!upload) {
    await demandRoom(size);
    const row = { ...record, name, size, durationSec, received: 0, state: 'arriving', changedAt: new Date() };
    upload = await insert(Attachment, row, { ignoreDuplicates: true });
    upload ??= await findRepeat(Attachment, viewer, id);
  }
  // An empty file has no chunk to wait for. A conflict means that a repeat of this request has finished it.
  if (upload.state === 'arriving' && Number(upload.size) === 0) {
    await writeChunk(viewer, upload.id, { offset: 0, pieces: [] }).catch((error) => {
      if (error.status !== 409) throw error;
    });
  }
  return getUpload(viewer, upload.id);
}

/** What the bytes of a whole upload turn out to be. */
async function examine({ id, name }, lease) {
  const mime = await typeOf(pathOf(id), name);
  const {
    parts = {},
    width,
    height,
  } = mime.startsWith('image/') ? await renderImage(pathOf(id), mime, lease.keep) : {};
  await lease.keep();
  for (const [part, bytes] of Object.entries(parts)) await writePart(id, part, bytes);
  return { state: 'ready', mime, width, height };
}

/**
 * Adds `pieces`, an iterable of buffers, at `offset`. `length` is their size, if it is known beforehand.
 * A chunk counts whole, once it is on disk, or not at all.
 */
export async function writeChunk(viewer, id, { offset, pieces, length = 0 }) {
  const upload = await findOwn(viewer, id);
  if (offset !== Number(upload.received)) throw wrongOffset();
  const left = upload.size - offset;

  function demandFit(bytes) {
    if (bytes > LIMITS.chunkBytes) throw new ApiError(413, 'chunk_too_large');
    if (bytes > left) throw new ApiError(413, 'past_the_end');
  }

  async function* checked(lease) {
    let count = 0;
    for await (const piece of pieces) {
      demandFit((count += piece.length));
      await lease.keep();
      yield piece;
    }
  }

  demandFit(length);
  if (upload.state !== 'arriving') return progressOf(viewer, upload);
  const [stored] = await Promise.all([sizeOnDisk(id), demandRoom(left)]);
  const lease = await takeLease(id, offset);
  // Files restored from a backup can be behind the database. Writing on would leave a hole.
  if (stored < offset) {
    await lease.end({ received: 0 });
    throw wrongOffset();
  }
  try {
    if (offset === 0) await createOriginal(id);
    const written = await writeAt(id, offset, checked(lease));
    const found = written === left && (await examine(upload, lease));
    const saved = await lease.end({ received: offset + written, ...found });
    if (!saved) throw wrongOffset();
    return progressOf(viewer, saved);
  } catch (error) {
    // Whatever fails after a cancellation or a takeover is only a sign of that.
    throw (await lease.end()) ? error : wrongOffset();
  }
}

/** Stores bytes that the server itself holds as the viewer's upload, and gives its id. */
export async function uploadWhole(viewer, name, bytes) {
  const { id } = await startUpload(viewer, { name, size: bytes.length });
  await writeChunk(viewer, id, { offset: 0, pieces: [bytes] });
  return id;
}

export async function cancelUpload(viewer, id) {
  const [cancelled] = await discard({ id, createdById: viewer.id, state: ['arriving', 'ready'] });
  if (!cancelled) throw notFound();
  await removeFiles(id);
}
