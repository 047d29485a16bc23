import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { SECOND } from '@cadran/common/time.js';
import pLimit from 'p-limit';
import { runtime } from '../../core/runtime.js';

const PROGRAM = path.join(import.meta.dirname, 'imageProcess.js');
const PATIENCE = 30 * SECOND;
const inTurn = pLimit(2);

/**
 * An image's upright `width` and `height`, and its renditions as `parts`, or none of these if it can't be read.
 * A process of its own does the work: unlike a thread it can be killed in native code, shares no thread pool
 * with requests, and gives all its memory back. `onTurn` can throw, to drop work that nobody waits for any more.
 */
export const renderImage = (file, mime, onTurn) =>
  inTurn(async () => {
    await onTurn();
    const child = fork(PROGRAM, [file, mime], {
      env: {},
      execArgv: [],
      stdio: 'ignore',
      serialization: 'advanced',
      timeout: PATIENCE,
      killSignal: 'SIGKILL',
    });
    const ended = once(child, 'exit');
    const [{ reason, ...image }] = await Promise.race([
      once(child, 'message'),
      ended.then(([code, signal]) => [{ reason: `ended with ${signal ?? code}` }]),
    ]);
    child.kill('SIGKILL');
    await ended;
    if (reason) runtime.log.warn({ mime, reason }, 'image not rendered');
    return image;
  });
