// Runs in a process of its own, as previews do. The server loads nothing of this folder.
import { Refusal, withArchive } from '../../previews/convert/archive.js';
import { withSheets } from '../../previews/convert/workbook.js';
import { readingsOf } from './csv.js';
import { monthsNamedIn } from './dates.js';
import { findTable, Unreadable } from './table.js';
import { unitsOf } from './units.js';
import { valuesOf } from './values.js';

const ZIP = '504b0304';
// Also that of a workbook with a password.
const OLD_EXCEL = 'd0cf11e0';

function tableIn(bytes, columns, currency) {
  const among = (sources) => findTable(sources, columns, unitsOf(currency));
  const start = bytes.toString('hex', 0, 4);
  if (start === OLD_EXCEL) throw new Unreadable('old');
  if (start !== ZIP) return among(readingsOf(bytes));
  return withArchive(bytes, (archive) => withSheets(archive, among)).catch((error) => {
    throw error instanceof Unreadable
      ? error
      : new Unreadable(error instanceof Refusal ? 'tooComplex' : 'damaged');
  });
}

/**
 * Gives the `columns` found, the headings `ignored`, the `rows` and the `months` that their title names; or a `reason`
 * with its `params`.
 */
export default async function readRows({ bytes, columns, currency }) {
  try {
    const { rows, found, ignored, titles } = await tableIn(Buffer.from(bytes), columns, currency);
    return {
      columns: found.map(({ key, type, heading }) => ({ key, type, heading })),
      ignored,
      months: titles.map(monthsNamedIn).find((months) => months.length > 0) ?? [],
      rows: valuesOf(rows, found, currency),
    };
  } catch (error) {
    if (error instanceof Unreadable) return { reason: error.message, params: error.params };
    throw error;
  }
}
