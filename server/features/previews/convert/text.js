import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@cadran/common/limits.js';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { takeRows } from './grid.js';

// The comma comes last, to lose a tie: it is also the French decimal point.
export const DELIMITERS = ['\t', ';', '|', ','];
export const NAMED_DELIMITER = /^sep=(.)\r?\n/i;
export const AS_SAVED = { relaxColumnCount: true, relaxQuotes: true, recordDelimiter: ['\r\n', '\n', '\r'] };

// What Excel and Notepad save in English and French. Among more, a few accents aren't enough to tell.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

export const encodingOf = (bytes) =>
  chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: LIMITS.importBytes }).encoding ?? 'utf-8';

export async function readText({ path, size }) {
  const bytes = await buffer(createReadStream(path, { end: LIMITS.previewTextBytes - 1 }));
  // Never ended, so that it holds back a character that was cut in two.
  const text = iconv.getDecoder(encodingOf(bytes)).write(bytes);
  return { kind: 'text', text, cut: bytes.length < size };
}

/** The delimiter that splits the most of the first lines into the same number of fields. */
function delimiterOf(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const records = parse(text.slice(0, 65_536), {
      ...AS_SAVED,
      delimiter,
      to: 50,
      skipRecordsWithError: true,
    });
    const widths = records.map(({ length }) => length).filter((width) => width > 1);
    return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
  });
  const best = Math.max(...scores);
  return best === 0 ? ',' : DELIMITERS[scores.indexOf(best)];
}

/** Fields are shown as they were written. A file whose quotes don't close is shown as text. */
export async function readTable(file) {
  const plain = await readText(file);
  const delimiter = plain.text.match(NAMED_DELIMITER)?.[1] ?? delimiterOf(plain.text);
  let unclosed = false;
  const records = parse(plain.text.replace(NAMED_DELIMITER, ''), {
    ...AS_SAVED,
    delimiter,
    skipRecordsWithError: true,
    onSkip: () => void (unclosed = true),
  });
  if (unclosed && !plain.cut) return plain;
  if (plain.cut && !unclosed) records.pop();

  const grid = await takeRows(
    records.map((fields, index) => ({ number: index + 1, cells: fields.map((text) => ({ text })) })),
  );
  return grid.rows.length > 0 ? { kind: 'sheet', ...grid, cut: grid.cut || plain.cut } : plain;
}
