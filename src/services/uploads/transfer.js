import { MIB } from '@cadran/common/limits.js';
import { MINUTE, SECOND } from '@cadran/common/time.js';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { applyMasks } from './locationTags.js';

const CHUNK = { least: MIB / 32, first: MIB / 4, most: 8 * MIB, step: 4 };
// A chunk is sized to take about this long. So progress shows, and a cut loses little, on any line.
const CHUNK_TIME = 2 * SECOND;
const PATIENCE = MINUTE;

/**
 * Gives `transfer(upload, signal, onOffset)`, which sends what the server lacks of a file. All uploads take
 * turns chunk by chunk: one is in memory at a time, a photo passes a video, and other requests keep their room.
 */
export function createTransfer({ files, request }) {
  const inTurn = oneAtATime();
  let chunkBytes = CHUNK.first;

  const resize = (bytes) =>
    (chunkBytes = Math.round(Math.max(CHUNK.least, Math.min(bytes, chunkBytes * CHUNK.step, CHUNK.most))));

  async function chunkOf({ file, masks }, offset, length) {
    // Sending a slice that can't be read would look like a lost network.
    if ((await files.read(file, offset + length - 1, 1)).length === 0)
      throw new Error('The file is cut short');
    if (files.slice && masks.length === 0) return files.slice(file, offset, length);
    return applyMasks(await files.read(file, offset, length), offset, masks);
  }

  async function sendChunk(upload, offset, signal) {
    const length = Math.min(chunkBytes, upload.size - offset);
    const data = await chunkOf(upload, offset, length);
    if (signal.aborted) throw new Error('The upload was stopped');

    const attempt = new AbortController();
    const giveUp = () => attempt.abort();
    const timer = setTimeout(giveUp, PATIENCE);
    signal.addEventListener('abort', giveUp);
    const started = performance.now();
    try {
      const progress = await request({
        method: 'put',
        url: `/uploads/${upload.id}/chunk`,
        params: { offset },
        data,
        headers: { 'Content-Type': 'application/octet-stream' },
        // Left to itself, axios sends the whole buffer behind a view.
        transformRequest: [],
        adapter: files.adapter,
        timeout: 0,
        signal: attempt.signal,
      });
      // The last chunk also waits for the server to examine the file, so it says nothing of the line.
      if (!progress.attachment) resize((length * CHUNK_TIME) / (performance.now() - started));
      return progress;
    } catch (error) {
      resize(chunkBytes / CHUNK.step);
      throw error;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
    }
  }

  return async function transfer(upload, signal, onOffset) {
    const { id, name, mime, size, durationSec } = upload;
    // Repeating this gives the server's offset, or starts over if the server has dropped the upload.
    let progress = await inTurn(() =>
      request({ method: 'post', url: '/uploads', data: { id, name, mime, size, durationSec }, signal }),
    );
    while (!progress.attachment) {
      const { offset } = progress;
      await onOffset(offset);
      progress = await inTurn(() => sendChunk(upload, offset, signal));
    }
    await onOffset(size);
  };
}
