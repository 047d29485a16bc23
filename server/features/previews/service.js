import { LIMITS } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import pLimit from 'p-limit';
import { runApart, TooCostly } from '../../core/apart.js';
import { ApiError } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';

const PATIENCE = 30 * SECOND;
const MOST_UNDER_WAY = 32;
const AT_ONCE = 2;
const CONVERTER = new URL('./convert/worker.js', import.meta.url).href;

// The first that matches "<type> <name>". The name only says what a file of no clear type was meant to be.
const FORMATS = [
  [/^application\/pdf /, 'pdf'],
  [/^\S+(wordprocessingml|ms-word\.)/, 'word'],
  [/^\S+(spreadsheetml|ms-excel\.(sheet|template)\.macro)/, 'workbook'],
  [/^application\/(msword|vnd\.ms-excel) /, 'old'],
  [/^text\/.*\.[ct]sv$/i, 'table'],
  [/^text\//, 'text'],
  [/^application\/octet-stream .*\.docx$/i, 'word'],
  [/^application\/octet-stream .*\.xlsx$/i, 'workbook'],
  [/^application\/octet-stream .*\.pdf$/i, 'pdf'],
];
const PACKED = ['word', 'workbook'];
const USUAL_IMAGE = /^image\/(jpeg|png|gif|webp|avif|hei[cf]|tiff|svg\+xml)$/;

const none = (reason) => ({ kind: 'none', reason });
const busy = () => new ApiError(429, 'previews_busy', { retryAfter: 5 });

const inTurn = pLimit(AT_ONCE);

/** Reads a file in another process. `module` is the one that does so, if it isn't for a preview. */
export async function convert(file, module = CONVERTER) {
  const ahead = inTurn.activeCount + inTurn.pendingCount;
  if (ahead >= MOST_UNDER_WAY) throw busy();
  const signal = AbortSignal.timeout(PATIENCE);
  try {
    return await inTurn(runApart, module, file, { signal });
  } catch (error) {
    if (!(error instanceof TooCostly)) throw error;
    if (signal.aborted && ahead >= AT_ONCE) throw busy();
    return none('tooComplex');
  }
}

async function contentOf({ viewer, attachment, path }, sheet) {
  const { name, mime, width } = attachment;
  const size = Number(attachment.size);
  if (width) return { kind: 'image', name, imageUrl: attachment.imageUrl };

  const [, format] = FORMATS.find(([pattern]) => pattern.test(`${mime} ${name}`)) ?? [];
  if (!format) return none(USUAL_IMAGE.test(mime) ? 'unreadableImage' : 'unsupported');
  if (format === 'old') return none(format);
  if (format === 'pdf') return { kind: 'pdf', size };
  if (PACKED.includes(format) && size > LIMITS.previewBytes) return none('tooLarge');
  return convert({ format, path, name, size, sheet, language: viewer.locale });
}

function notesOn({ reason, rows, width, text, cut, drawings }, t) {
  if (reason) return [t(`previews.reasons.${reason}`)];
  return [
    drawings && t('previews.drawings'),
    cut &&
      (rows?.length
        ? t('previews.sheetCut', { rows: rows.at(-1).number, columns: width })
        : t('previews.textCut')),
    !drawings && !cut && (rows ?? text?.trim())?.length === 0 && t('previews.empty'),
  ].filter(Boolean);
}

/** What the page draws of an opened link, with `notes` on what it leaves out. Its `kind` may be `none`. */
export async function previewOf(link, sheet) {
  const content = await contentOf(link, sheet);
  return { ...content, notes: notesOn(content, runtime.translators[link.viewer.locale]) };
}
