import { LIMITS } from '@cadran/common/limits.js';
import { plain } from '../words.js';

const HEADER_WITHIN = 30;
const MOST_IGNORED = 20;
const TOTAL = /^((grand|sub|sous)?total|totals|totaux|totalgeneral|sum|somme)$/;

/** Its message is the reason why a file can't be imported. */
export class Unreadable extends Error {
  constructor(reason, params) {
    super(reason);
    this.params = params;
  }
}

// A row of dashes or other marks is as good as empty.
const isFilled = (cell) => Boolean(cell?.unsolved) || /[\p{L}\p{N}]/u.test(cell?.text ?? '');
const wordIn = (cell) => plain(cell?.text.slice(0, LIMITS.name) ?? '');

/** Of the first rows, the one that names the most columns. Each is `found` with its `places`. */
async function headerOf(source, columns) {
  let header = { found: [] };
  let seen = 0;
  for await (const { number, cells } of source.rows({ isSkimming: true })) {
    if (!cells.some(isFilled)) continue;
    const words = cells.map(wordIn);
    const found = columns
      .map((column) => ({
        ...column,
        places: words.flatMap((word, place) => (column.names.includes(word) ? place : [])),
      }))
      .filter(({ places }) => places.length > 0);
    if (found.length > header.found.length) header = { source, number, cells, found };
    if (++seen === HEADER_WITHIN) break;
  }
  return header;
}

function chooseHeader(headers, columns) {
  const [header = { found: [] }, other] = headers.toSorted((a, b) => b.found.length - a.found.length);
  const missingIn = ({ found }) =>
    columns.filter(({ key, required }) => required && !found.some((column) => column.key === key));
  const missing = missingIn(header).map(({ heading }) => heading);
  if (missing.length > 0) throw new Unreadable('columns', { headings: missing.join(', ') });
  if (header.source.name && other?.found.length === header.found.length && missingIn(other).length === 0)
    throw new Unreadable('twoSheets', { first: header.source.name, second: other.source.name });

  for (const { places, heading } of header.found) {
    const [first, second] = places.map((place) => header.cells[place].text.slice(0, LIMITS.name));
    if (second) throw new Unreadable('twoColumns', { first, second, heading });
  }
  return header;
}

/**
 * Finds the table among `sources`, which are a workbook's sheets or a text's readings. Each of its `rows` has its
 * `line` and a cell for each column `found`.
 */
export async function findTable(sources, columns) {
  const headers = [];
  for (const source of sources) headers.push(await headerOf(source, columns));
  const { source, found, ...header } = chooseHeader(headers, columns);
  const places = found.flatMap((column) => column.places);
  const rows = [];
  let endsInTotal = false;

  for await (const { number: line, cells: all } of source.rows()) {
    const cells = places.map((place) => all[place]);
    if (line <= header.number || !cells.some(isFilled)) continue;
    if (found.every(({ names }, index) => names.includes(wordIn(cells[index])))) continue;
    // A separator inside a value that isn't quoted moves every later cell.
    const overflows = !source.name && all.slice(header.cells.length).some(isFilled);
    if (rows.push({ line, cells, overflows }) > LIMITS.importRows + 1) break;
    endsInTotal = TOTAL.test(wordIn(all.find(isFilled))) && !all.some(({ text }) => text.includes('@'));
  }
  if (endsInTotal) rows.pop();
  if (rows.length > LIMITS.importRows) throw new Unreadable('tooManyRows');
  if (rows.length === 0) throw new Unreadable('empty');

  const ignored = header.cells.filter((cell, place) => isFilled(cell) && !places.includes(place));
  return {
    found,
    rows,
    ignored: ignored.slice(0, MOST_IGNORED).map(({ text }) => text.trim().slice(0, LIMITS.name)),
  };
}
