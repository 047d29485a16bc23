// The content decides what a file is. Its name only chooses among types whose content starts alike.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

const SAMPLE_BYTES = 8192;
const UNKNOWN = 'application/octet-stream';

const OFFICE = {
  '.docx': 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  '.xlsx': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  '.pptx': 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};

// A damaged Office file is a bare ZIP, and a locked one has the container of the old formats.
const WITHIN = {
  'application/zip': OFFICE,
  'application/x-cfb': {
    ...OFFICE,
    '.doc': 'application/msword',
    '.xls': 'application/vnd.ms-excel',
    '.ppt': 'application/vnd.ms-powerpoint',
    '.msg': 'application/vnd.ms-outlook',
  },
  // Recorders label sound as they would a film.
  'video/mp4': { '.m4a': 'audio/mp4' },
  'video/webm': { '.weba': 'audio/webm' },
  'text/plain': {
    '.csv': 'text/csv',
    '.tsv': 'text/tab-separated-values',
    '.md': 'text/markdown',
    '.htm': 'text/html',
    '.html': 'text/html',
  },
};

// Other signatures are short enough to start a sentence: "BMW;12" is no bitmap.
const WRITTEN_AS_TEXT = /^text\/|^application\/(pdf|rtf|postscript|eps)$/;

const isPrintable = (text) => !/(?![\s\cZ\u0080-\u009f])\p{Cc}/u.test(text.replaceAll('\u001b', ''));

/** The start of a file as text, or null if it is none. Latin-1 stands for every encoding that extends ASCII. */
function textIn(sample) {
  for (const encoding of ['utf-16le', 'utf-16be']) {
    const text = new TextDecoder(encoding, { ignoreBOM: true }).decode(sample);
    const isMostlyAscii = text.replace(/[^ -~]/g, '').length > text.length / 2;
    if ((text.startsWith('\ufeff') || isMostlyAscii) && isPrintable(text)) return text;
  }
  const text = sample.toString('latin1');
  return isPrintable(text) ? text.replace(/^ï»¿/, '') : null;
}

function typeOfText(text) {
  if (!text.trimStart().startsWith('<')) return 'text/plain';
  if (/<(!doctype html|html|body)[\s>]/i.test(text)) return 'text/html';
  if (text.match(/<([a-z][\w:]*)/i)?.[1] === 'svg') return 'image/svg+xml';
  return text.includes('<?xml') ? 'text/xml' : 'text/plain';
}

export async function typeOf(file, name) {
  const { fileTypeFromFile } = await import('file-type');
  const text = textIn(await buffer(createReadStream(file, { end: SAMPLE_BYTES - 1 })));
  // It throws on some files that end too soon.
  const { mime: signed = UNKNOWN } = (await fileTypeFromFile(file).catch(() => null)) ?? {};
  const mime = text === null || WRITTEN_AS_TEXT.test(signed) ? signed : typeOfText(text);
  return WITHIN[mime]?.[path.extname(name).toLowerCase()] ?? mime;
}
