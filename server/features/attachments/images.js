import { MIB } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import pLimit from 'p-limit';
import { runApart } from '../../core/apart.js';
import { runtime } from '../../core/runtime.js';

const RENDERER = new URL('./imageProcess.js', import.meta.url).href;
const PATIENCE = 30 * SECOND;
// It is decoded whole and then copied out of WebAssembly, so a phone's 48 megapixels take 700 MiB.
const MEMORY_FOR_HEIC = 900 * MIB;
const inTurn = pLimit(2);

/**
 * An image's upright `width` and `height`, and its renditions as `parts`, or none of these if it can't be read.
 * `onTurn` can throw, to drop work that nobody waits for any more.
 */
export const renderImage = (file, mime, onTurn) =>
  inTurn(async () => {
    await onTurn();
    const isHeic = /^image\/hei[cf]/.test(mime);
    const bounds = { signal: AbortSignal.timeout(PATIENCE), ...(isHeic && { memory: MEMORY_FOR_HEIC }) };
    return runApart(RENDERER, { file, isHeic }, bounds).catch((error) => {
      // A process that could not start says nothing of the image.
      if (error.syscall) throw error;
      runtime.log.warn({ mime, reason: error.message }, 'image not rendered');
      return {};
    });
  });
