import { backoff } from '../../utils/backoff.js';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { isRefusal } from '../outbox.js';
import { describe, filesOf, prepare } from './prepare.js';
import { createTransfer } from './transfer.js';

const OUT_OF_STEP = ['wrong_offset', 'chunk_under_way'];

const NOT_STORED = { status: 0, code: 'device' };
export const FILE_REFUSED = { status: 422, code: 'file_refused' };

const keyOf = (id) => `uploads/${id}`;

function outcomeOf(error) {
  if (error.status === undefined) return { state: 'failed', objection: ['uploads.unreadable'] };
  if (OUT_OF_STEP.includes(error.code)) return {};
  return isRefusal(error) || error.code === 'disk_full' ? { state: 'failed', error } : { error };
}

/** Waits for `time`, or until `sleeper.wake()`. */
function pause(time, sleeper) {
  let timer;
  return new Promise((resolve) => (timer = setTimeout((sleeper.wake = resolve), time))).then(() =>
    clearTimeout(timer),
  );
}

/**
 * Files that must not be lost. An upload is `pending`, with an `error` while the server can't be reached. Then it
 * is `sent`, or `failed` with the server's `error` or the device's `objection`. One that has a `record` goes on
 * to create it, and then leaves. Storage is the truth, since another tab may be at work on the same uploads.
 */
export function createUploader({ shelf, files, request, mark, onChange, onRecorded }) {
  const transfer = createTransfer({ files, request });
  const inTurn = oneAtATime();
  const [runs, turns] = [new Map(), new Map()];
  const watchers = new Set();
  let uploads = [];
  let closed = false;

  const edit = (change) =>
    inTurn(async () => {
      if (closed) return;
      uploads = (await change()).sort((a, b) => a.order - b.order);
      if (closed) return;
      onChange(uploads);
      watchers.forEach((look) => look());
      for (const id of runs.keys()) if (!uploads.some((upload) => upload.id === id)) stop(id);
      for (const { id, state } of uploads) if (state === 'pending' && !runs.has(id)) run(id);
    });

  /** Stores what `change(upload)` gives for an upload as it is stored, or nothing. */
  const store = (id, change) =>
    edit(async () => {
      const before = await shelf.read(keyOf(id));
      const after = change(before);
      if (after !== before && !closed)
        await (after ? shelf.write(keyOf(id), after) : shelf.remove(keyOf(id)));
      return [...uploads.filter((upload) => upload.id !== id), ...(after ? [after] : [])];
    }).catch(() => Promise.reject(NOT_STORED));

  const amend = (id, changes) => store(id, (upload) => upload && { ...upload, ...changes });
  const dropFiles = (upload, but) =>
    Promise.all(
      filesOf(upload)
        .filter((file) => file !== but)
        .map(files.remove),
    );

  const hurry = (id) => runs.get(id)?.wake?.();

  function stop(id) {
    runs.get(id)?.controller.abort();
    hurry(id);
    runs.delete(id);
  }

  async function deliver(stored, signal) {
    const { id, record } = stored;
    const changes = stored.masks ? {} : await prepare(files, stored, signal, (noted) => amend(id, noted));
    const upload = { ...stored, ...changes };
    await amend(id, changes);
    if (signal.aborted || upload.objection) return;
    await dropFiles(stored, upload.file);
    await transfer(upload, signal, (offset) => amend(id, { offset, error: null }));
    if (!record) return amend(id, { state: 'sent' });
    await request({
      method: 'post',
      url: record.url,
      data: { ...record.data, id, attachmentId: id },
      signal,
    });
    if (!closed) onRecorded(record);
    await store(id, () => null);
  }

  /** Works on an upload while nothing else does, in any tab. If it is cancelled meanwhile, no file stays behind. */
  function holding(id, work) {
    if (!turns.has(id)) turns.set(id, oneAtATime());
    async function workAndTidy() {
      const upload = await work();
      if (upload && !(await shelf.read(keyOf(id)))) await dropFiles(upload);
    }
    return files.alone(id, () => turns.get(id)(workAndTidy));
  }

  // A tab keeps its hold between tries, since it may be the only one that has the file.
  async function run(id) {
    const current = { controller: new AbortController() };
    const { signal } = current.controller;
    const isDue = () =>
      !signal.aborted && uploads.some((upload) => upload.id === id && upload.state === 'pending');
    runs.set(id, current);

    await holding(id, async () => {
      let upload;
      for (let tries = 0; isDue(); tries += 1) {
        if (tries > 0) await pause(backoff(tries), current);
        // On a full device the upload stays as it was stored, and is tried again.
        await store(id, (stored) => stored && (upload = stored))
          .then(() => isDue() && deliver(upload, signal))
          .catch((error) => signal.aborted || amend(id, outcomeOf(error)))
          .catch(() => null);
      }
      if (!signal.aborted) runs.delete(id);
      return upload;
    });
  }

  /** Lets go of an upload on the device alone, once a record has taken it. */
  async function forget(id) {
    let upload;
    await store(id, (stored) => void (upload = stored));
    if (upload && !closed) await dropFiles(upload);
    return upload;
  }

  /** Also for one that was sent: it checks that the server still has it. */
  const retry = (id, changes) =>
    store(id, (upload) => {
      hurry(id);
      return upload?.objection === null ? { ...upload, ...changes, state: 'pending', error: null } : upload;
    });

  return {
    forget,
    retry,

    /** Takes a picked file with a new `id`. Resolves once the device holds it. */
    add: (picked, { group, record, accepts }) =>
      holding(picked.id, async () => {
        const upload = { ...describe(files, picked, accepts), group, record, order: mark() };
        await store(upload.id, () => ({ ...upload, state: upload.objection ? 'failed' : 'pending' }));
        const noRoom = () => amend(upload.id, { state: 'failed', objection: ['errors.device'] });
        if (upload.objection) picked.discard?.();
        else await files.keep(upload.file, picked.content).catch(noRoom);
        return upload;
      }),

    async cancel(id) {
      const hasStarted = (await forget(id))?.offset !== undefined;
      // If the server can't be told, it drops the upload by itself in time.
      if (hasStarted) request({ method: 'delete', url: `/uploads/${id}` }).catch(() => null);
    },

    /** Waits until the server has these uploads, and gives the ids of those that weren't cancelled meanwhile. */
    async whenSent(ids) {
      for (const id of ids) await retry(id);
      let look;
      return new Promise((resolve, reject) => {
        look = () => {
          const chosen = uploads.filter(({ id }) => ids.includes(id));
          if (closed) reject(NOT_STORED);
          else if (chosen.some(({ state }) => state === 'failed')) reject(FILE_REFUSED);
          else if (chosen.every(({ state }) => state === 'sent')) resolve(chosen.map(({ id }) => id));
        };
        watchers.add(look);
        look();
      }).finally(() => watchers.delete(look));
    },

    /** Reads storage, which another tab may have changed. */
    reload: () => edit(() => shelf.readAll(keyOf(''))),

    /** Sends what waits without further delay. */
    resume: () => [...runs.keys()].forEach(hurry),

    close() {
      closed = true;
      [...runs.keys()].forEach(stop);
    },
  };
}
