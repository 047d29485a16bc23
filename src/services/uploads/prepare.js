import { objectionTo, safeName, splitName, withEnding } from '@cadran/common/uploads.js';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { locationMasks } from './locationTags.js';

const WORTH_COMPRESSING = 200_000;
const WORTH_THE_LOSS = 0.9;

// A decoded photo takes tens of megabytes. A video takes minutes, and must not keep a photo waiting.
const TURNS = { image: oneAtATime(), video: oneAtATime() };

// GIF, WebP and AVIF are small already, and may move.
const FORMATS = [
  { from: /^image\/(jpeg|hei[cf])/, kind: 'image', mime: 'image/jpeg', extension: '.jpg' },
  { from: /^image\/png/, kind: 'image', mime: 'image/png', extension: '.png' },
  { from: /^video\//, kind: 'video', mime: 'video/mp4', extension: '.mp4' },
];

const formatFor = (files, { mime, size }) =>
  size > WORTH_COMPRESSING && FORMATS.find(({ from, kind }) => from.test(mime) && files.compress[kind]);

/** What is stored of a picked file. Its size is not held against it yet if compressing may cure that. */
export function describe(files, { id, name, mime: told, size, durationSec }, accepts) {
  const [, extension] = splitName(name);
  // Some systems have no type for HEIC.
  const mime = /^\.hei[cf]$/i.test(extension) && !told.startsWith('image/') ? 'image/heic' : told;
  const objection = objectionTo({ mime, size: formatFor(files, { mime, size }) ? 0 : size }, accepts);
  return {
    id,
    name: withEnding(safeName(name), extension),
    mime,
    size,
    durationSec,
    accepts,
    file: id + extension,
    objection,
  };
}

export const filesOf = ({ id, file }) => [...new Set([file, `${id}-compressed`])];

async function compressed(files, upload, signal, note) {
  const format = formatFor(files, upload);
  if (!format || upload.triedCompressing) return null;
  const { kind, mime, extension } = format;
  const file = filesOf(upload).at(-1);
  // What the device can't decode is sent as it is.
  const size = await TURNS[kind](async () => {
    if (signal.aborted) return null;
    // A file that crashes the native decoder must not do so again at every start.
    await note({ triedCompressing: true });
    return files.compress[kind](upload.file, file, { mime, signal }).catch(() => null);
  });
  if (!size || size > upload.size * WORTH_THE_LOSS) return null;
  return { file, size, mime, name: mime === upload.mime ? upload.name : withEnding(upload.name, extension) };
}

/** The changes that make an upload ready: any smaller file, and its `masks`. `note` stores one on the way. */
export async function prepare(files, upload, signal, note) {
  const changes = await compressed(files, upload, signal, note);
  const { file, mime, size } = { ...upload, ...changes };
  const objection = objectionTo({ mime, size }, upload.accepts);
  if (objection) return { state: 'failed', objection };
  return { ...changes, masks: await locationMasks((...range) => files.read(file, ...range), size) };
}
