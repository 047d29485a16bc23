import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { AS_SAVED, DELIMITERS, encodingOf, NAMED_DELIMITER } from '../../previews/convert/text.js';
import { Unreadable } from './table.js';

const PIECE = 4096;
const ENDLESS_LINE = /^.{1000000}/m;
const LINE_BREAK = /\r\n?|\n/g;

function* piecesOf(bytes) {
  for (let start = 0; start < bytes.length; start += PIECE) yield bytes.subarray(start, start + PIECE);
}

async function* rowsOf(bytes, delimiter, isSkimming) {
  let linesRead = 0;
  function onRecord(fields, { empty_lines: skipped }) {
    const number = linesRead + skipped + 1;
    linesRead += 1 + (fields.join().match(LINE_BREAK)?.length ?? 0);
    return { number, cells: fields.map((text) => ({ text })) };
  }
  const parser = parse({
    ...AS_SAVED,
    delimiter,
    onRecord,
    trim: true,
    skipEmptyLines: true,
    skipRecordsWithError: isSkimming,
  });
  try {
    yield* Readable.from(piecesOf(bytes)).pipe(parser);
  } catch (error) {
    throw error instanceof CsvError
      ? new Unreadable('quotes', { line: linesRead + error.empty_lines + 1 })
      : error;
  }
}

const hasHalves = (cells) =>
  cells.some(({ text }, place) => /^\d/.test(text) && /\d$/.test(cells[place - 1]?.text));

/** The file as each separator would split it. The right one is that which yields the headings. */
export function readingsOf(bytes) {
  const decoded = iconv.decode(bytes, encodingOf(bytes));
  if (ENDLESS_LINE.test(decoded)) throw new Unreadable('tooComplex');
  const text = Buffer.from(decoded.replace(NAMED_DELIMITER, '\n'));
  return DELIMITERS.map((delimiter) => ({
    rows: ({ isSkimming } = {}) => rowsOf(text, delimiter, isSkimming),
    maySplitNumber: (cells) => delimiter === ',' && hasHalves(cells),
  }));
}
