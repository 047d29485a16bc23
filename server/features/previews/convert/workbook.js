import { posix } from 'node:path';
import { LIMITS } from '@cadran/common/limits.js';
import { child, elementOf, elementsOf, isOn } from './archive.js';
import { cellReader } from './cells.js';
import { takeRows } from './grid.js';

const PIXELS_PER_CHARACTER = 7;
const MOST_TABS = 1000;
const EXCEL_COLUMNS = 16_384;
const MERGE_OR_DRAWING = /<(?:\w+:)?(?:drawing\s|mergeCell\s+ref=.([A-Z]+)(\d+):([A-Z]+)(\d+)\D)/g;

const columnOf = (reference) =>
  [...reference.replace(/\d+/, '')].reduce((rank, letter) => rank * 26 + parseInt(letter, 36) - 9, 0) - 1;

/** The parts that a part refers to, by the reference's id and by its type. */
async function partsOf(archive, part) {
  const { dir, base } = posix.parse(part);
  const { children } = await elementOf(archive, posix.join(dir, '_rels', `${base}.rels`), 'Relationships');
  return Object.fromEntries(
    children.flatMap(({ attributes: { Id, Type, Target } }) =>
      [Id, posix.basename(Type)].map((key) => [key, posix.resolve('/', dir, Target).slice(1)]),
    ),
  );
}

/** A sheet's rows. With `hiddenRows`, it notes those there instead. The columns' sizes go in `spans`. */
async function* rowsOf(archive, part, readCell, { spans = [], hiddenRows } = {}) {
  let number = 0;
  for await (const { name, attributes, children } of elementsOf(archive, part, 'cols', 'row')) {
    if (name === 'cols') {
      spans.push(...children.map((span) => span.attributes));
      continue;
    }
    number = Number(attributes.r ?? number + 1);
    if (hiddenRows && isOn(attributes.hidden)) {
      hiddenRows.add(number);
      continue;
    }
    const cells = [];
    for (const cell of children) {
      const column = cell.attributes.r ? columnOf(cell.attributes.r) : cells.length;
      if (column >= EXCEL_COLUMNS) throw new Error('A cell lies outside the sheet.');
      cells[column] = await readCell(cell);
    }
    yield { number, cells };
  }
}

// These come after the last row. Searching for them is many times quicker than parsing the way there.
async function mergesAndDrawings(archive, part, lastRow) {
  const merges = new Map();
  let drawings = false;
  let text = '';
  for await (const bytes of await archive.open(part)) {
    text = text.slice(-100) + bytes.toString('latin1');
    for (const [tag, left, top, right, bottom] of text.matchAll(MERGE_OR_DRAWING)) {
      if (!left) drawings = true;
      else if (Number(top) <= lastRow && merges.size < LIMITS.previewCells)
        merges.set(tag, { top: +top, bottom: +bottom, left: columnOf(left), right: columnOf(right) });
    }
  }
  return { merges: [...merges.values()], drawings };
}

async function openWorkbook(archive, language) {
  const { officeDocument } = await partsOf(archive, '');
  const parts = await partsOf(archive, officeDocument);
  const book = await elementOf(archive, officeDocument, 'workbook');
  const tabs = child(book, 'sheets')
    .children.map(({ attributes }) => attributes)
    .filter(({ state = 'visible' }) => state === 'visible')
    .slice(0, MOST_TABS)
    .map((tab) => ({
      name: tab.name.slice(0, LIMITS.name),
      part: parts[tab[Object.keys(tab).find((key) => key.endsWith(':id'))]],
    }));
  const from1904 = isOn(child(book, 'workbookPr').attributes.date1904);
  return { tabs, cells: await cellReader(archive, parts, { language, from1904 }) };
}

/** Runs `read` on the visible sheets. Each has a `name`, `merges()`, and `rows()` with the cells as they are stored. */
export async function withSheets(archive, read) {
  const { tabs, cells } = await openWorkbook(archive, 'en');
  const sheets = tabs.map(({ name, part }) => ({
    name,
    rows: () => rowsOf(archive, part, cells.readStored),
    merges: async () => (await mergesAndDrawings(archive, part, Infinity)).merges,
  }));
  return read(sheets).finally(cells.close);
}

/** One of a workbook's visible sheets, with the names of them all. By default, the first that has cells. */
export async function readWorkbook(archive, { sheet, language }) {
  const { tabs, cells } = await openWorkbook(archive, language);
  const tab = tabs[sheet] ?? tabs.find(({ part }) => !part.includes('chartsheets/')) ?? tabs[0];
  if (!archive.names.includes(tab.part)) throw new Error('The sheet is missing.');

  const spans = [];
  const hiddenRows = new Set();
  const grid = await takeRows(rowsOf(archive, tab.part, cells.read, { spans, hiddenRows })).finally(
    cells.close,
  );
  const columns = Array.from({ length: grid.width }, (_, index) => {
    const { width, hidden } = spans.find(({ min, max }) => min <= index + 1 && index < max) ?? {};
    return { pixels: width && Math.round(width * PIXELS_PER_CHARACTER), hidden: isOn(hidden) };
  });

  return {
    kind: 'sheet',
    tabs: tabs.map(({ name }) => name),
    tab: tabs.indexOf(tab),
    ...grid,
    rows: grid.rows
      .filter(({ number }) => !hiddenRows.has(number))
      .map((row) => ({ ...row, cells: row.cells.slice(0, grid.width) })),
    columns,
    ...(await mergesAndDrawings(archive, tab.part, grid.rows.at(-1)?.number)),
  };
}
