import { LIMITS } from '@cadran/common/limits.js';
import { plain } from '../words.js';
import { headingsAmong } from './sections.js';
import { isOfAnother } from './units.js';

const HEADER_WITHIN = 30;
const MOST_IGNORED = 20;
const TOTAL = /^((grand)?total|totals|totaux|totalgeneral|sum|somme)$/;
const SUBTOTAL = /^\s*(sub|sous)[ -]?total\b/i;
const TOTAL_OF = /^\s*(grand )?tota(ls?|ux)\b/i;

/** Its message is the reason why a file can't be imported. */
export class Unreadable extends Error {
  constructor(reason, params) {
    super(reason);
    this.params = params;
  }
}

// A row of dashes or other marks is as good as empty.
const isFilled = (cell) => Boolean(cell?.unsolved) || /[\p{L}\p{N}]/u.test(cell?.text ?? '');
const hasWords = ({ text }) => /\p{L}/u.test(text);
const breaksIn = (cells) => cells.reduce((sum, { text }) => sum + text.split('\n').length - 1, 0);
const startOf = (cell) => cell?.text.slice(0, LIMITS.name) ?? '';
const wordIn = (cell) => plain(startOf(cell));

/** Of the first rows, the one that names the most columns. Each is `found` with its `places`. */
async function headerOf(source, columns) {
  let header = { found: [] };
  const seen = [];
  for await (const { number, cells } of source.rows({ isSkimming: true })) {
    if (!cells.some(isFilled)) continue;
    const words = cells.map(wordIn);
    const found = columns
      .map((column) => ({
        ...column,
        places: words.flatMap((word, place) => (column.names.includes(word) ? place : [])),
      }))
      .filter(({ places }) => places.length > 0);
    if (found.length > header.found.length) header = { source, number, cells, found, title: seen.join('\n') };
    if (seen.push(cells.filter(isFilled).map(startOf).join(' ')) === HEADER_WITHIN) break;
  }
  return header;
}

/** A column's one place, among those whose headings name it. */
function placeOf(column, cells, withoutUnit) {
  const { places, heading, type } = column;
  const sure = places.filter((place) => !isOfAnother(startOf(cells[place]), column, withoutUnit));
  const [first, second] = sure.map((place) => startOf(cells[place]));
  if (!first)
    throw new Unreadable(type === 'days' ? 'otherDays' : 'otherAmount', {
      first: startOf(cells[places[0]]),
      heading,
    });
  if (second) throw new Unreadable('twoColumns', { first, second, heading });
  return sure[0];
}

function chooseHeader(headers, columns) {
  const [header = { found: [] }, other] = headers.toSorted((a, b) => b.found.length - a.found.length);
  const missingIn = ({ found }) => {
    const has = (keys) => keys.every((key) => found.some((column) => column.key === key));
    return columns.filter(({ key, required, unless = [] }) => required && ![[key], ...unless].some(has));
  };
  const missing = missingIn(header).map(({ heading }) => heading);
  if (missing.length > 0) throw new Unreadable('columns', { headings: missing.join(', ') });
  if (header.source.name && other?.found.length === header.found.length && missingIn(other).length === 0)
    throw new Unreadable('twoSheets', { first: header.source.name, second: other.source.name });
  return header;
}

/** Gives a function of each row in turn, which gives it with the cells that are merged down into it. */
function fillingDown(merges) {
  const startingOn = new Map();
  for (const merge of merges) startingOn.set(merge.top, [...(startingOn.get(merge.top) ?? []), merge]);
  let open = [];
  return (line, cells) => {
    const opened = (startingOn.get(line) ?? []).map((merge) => ({ ...merge, cell: cells[merge.left] }));
    open = [...open, ...opened].filter(({ bottom, cell }) => cell && bottom >= line);
    return Object.assign(cells.slice(), Object.fromEntries(open.map(({ left, cell }) => [left, cell])));
  };
}

/**
 * Finds the table among `sources`, which are a workbook's sheets or a text's readings. Each of its `rows` has its
 * `line` and a cell for each column `found`. Its `titles` are what stands above it, then its sheet's name.
 */
export async function findTable(sources, columns, withoutUnit) {
  const headers = [];
  for (const source of sources) headers.push(await headerOf(source, columns));
  const { source, found, ...header } = chooseHeader(headers, columns);
  const places = found.map((column) => placeOf(column, header.cells, withoutUnit));
  // In a list of things, a row may well be a Total station.
  const isOfPeople = found.some(({ type, required }) => required && type === 'email');
  const merges = (await source.merges?.())?.filter(({ top }) => top > header.number) ?? [];
  const filledDown = fillingDown(merges);
  const spansColumns = ({ left, right }) => places.filter((at) => left <= at && at <= right).length > 1;
  const banners = new Set(merges.filter(spansColumns).map(({ top }) => top));
  const rows = [];
  let endsInTotal = false;
  let characters = 0;
  let lastFilled = 0;

  for await (const { number: line, cells: all } of source.rows()) {
    const filled = filledDown(line, all);
    const cells = places.map((place) => filled[place]);
    const afterGap = lastFilled < line - 1;
    if (all.some(isFilled)) lastFilled = line + (source.name ? 0 : breaksIn(all));
    if (line <= header.number || !places.some((place) => isFilled(all[place]))) continue;
    if (found.every(({ names }, index) => names.includes(wordIn(cells[index])))) continue;
    const label = all.some(({ text }) => text.includes('@')) ? '' : startOf(all.find(isFilled));
    if (SUBTOTAL.test(label) || (isOfPeople && TOTAL_OF.test(label) && all.filter(hasWords).length === 1))
      continue;
    const alone = isFilled(cells[0]) && all.filter(({ text }) => text.trim()).length === 1;
    if (label && banners.has(line) && alone) continue;
    // A separator inside a value that isn't quoted moves every later cell. With 12,5 the last may be an empty one.
    const beyond = source.name ? [] : all.slice(header.cells.length);
    const overflows = beyond.some(isFilled) || (beyond.length > 0 && source.maySplitNumber(all));
    // A workbook can put one long text in every row, and the server would get a copy for each.
    characters += cells.reduce((sum, cell) => sum + (cell?.text.length ?? 0), 0);
    if (characters > LIMITS.importBytes) throw new Unreadable('tooLarge');
    if (rows.push({ line, cells, overflows, alone, afterGap }) > LIMITS.importRows + 1) break;
    endsInTotal = TOTAL.test(plain(label.split(':')[0]));
  }
  if (endsInTotal) rows.pop();
  if (rows.length > LIMITS.importRows) throw new Unreadable('tooManyRows');
  if (rows.length === 0) throw new Unreadable('empty');
  const isNameEnough = columns.filter(({ required }) => required).length === 1;
  if (isNameEnough) for (const row of headingsAmong(rows)) row.mayBeHeading = true;

  const ignored = header.cells.filter((cell, place) => isFilled(cell) && !places.includes(place));
  return {
    found,
    rows,
    titles: [header.title, source.name ?? ''],
    ignored: ignored.slice(0, MOST_IGNORED).map(({ text }) => text.trim().slice(0, LIMITS.name)),
  };
}
