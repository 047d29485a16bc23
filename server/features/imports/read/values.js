// From cells as people write them to values as the API takes them.
import { hasPileOfMarks } from '@cadran/common/text.js';
import { AMOUNT_READERS, signed } from '@cadran/common/typedAmounts.js';
import { plain } from '../words.js';
import { datesIn, monthsIn } from './dates.js';
import { unitsOf } from './units.js';

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|VALEUR!|DIV\/0!|NAME\?|NOM\?|NUM!|NOMBRE!|##+)$/;
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;
// The two ways in which a CSV keeps a spreadsheet from taking text for a number or a formula.
const KEPT_AS_TEXT = /^="(.*)"$|^'([\d=+@-].*)$/s;
const EXCEL_DIGITS = 15;
const OF_DIGITS = ['code', 'amount', 'days'];
const DASH = /^[-–—]+$/;
const UNIT = /[\p{L}\p{Sc}%]/u;

// What people write for "there is none". Na or Sans may be a name, so a text has fewer such words than a reference.
const NO_TEXT = /^([-–—?/.]+|n\/a)$/i;
const NO_REFERENCE =
  /^\(?([-–—?/.]+|n[/.]?[acd]\.?|s\/o|tb[cd]|none|unknown|unassigned|aucune?|n[ée]ant|inconnue?|sans( objet)?|non attribu[ée]e?|([ie]n )?stock)\)?$/i;
const NOTHING = { text: NO_TEXT, code: NO_REFERENCE, email: NO_REFERENCE, date: NO_REFERENCE };

const tidy = (text) =>
  (hasPileOfMarks(text) ? text : text.normalize())
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2');
const oneLine = (text) => text.replace(/\s+/g, ' ');

const textsFor = (currency, withoutUnit) => ({
  text: oneLine,
  code: oneLine,
  lines: (text) => text.replace(/\r\n?/g, '\n'),
  email: (text) => (/<([^<>]+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, ''),
  choice: (text, { choices }) => choices.get(plain(text)),
  currency: (text) => (withoutUnit.amount(text) ? text : currency),
});

// A float's last digits are noise, the more so after a subtraction.
const exactly = (number) => String(Number(Number(number.toPrecision(EXCEL_DIGITS)).toFixed(8)));

/** A workbook's `number` is `shown` by its format, which may give it another unit than the column's. */
function numbersIn(shown, number) {
  if (number === undefined) return AMOUNT_READERS.map((read) => read(shown));
  return UNIT.test(shown) && Number(shown) !== number ? [] : AMOUNT_READERS.map(() => exactly(number));
}

/** For each type that two conventions write, what a cell means under each of them. */
const meaningsFor = (withoutUnit) => ({
  amount({ text, number }, { isSigned }) {
    // The Accounting format writes zero as a dash.
    const read = (shown) => numbersIn(withoutUnit.amount(shown).replace(DASH, '0'), number);
    return isSigned ? signed(read)(text) : read(text);
  },
  days: ({ text, number }) => numbersIn(withoutUnit.days(text), number),
  date: ({ text }) => datesIn(text),
  month: ({ text }) => monthsIn(text),
});

const UNREAD = {
  amount: 'imports.problems.amount',
  days: 'imports.problems.days',
  date: 'imports.problems.date',
  month: 'invalid.period',
};

function faultOf({ text, number, unsolved }, { type }) {
  if (unsolved || FORMULA_ERROR.test(text)) return ['imports.problems.formula'];
  if (text.includes('\ufffd')) return ['imports.problems.garbled'];
  if (hasPileOfMarks(text)) return ['invalid.characters'];
  if (OF_DIGITS.includes(type) && (SHORTENED.test(text) || number >= 10 ** EXCEL_DIGITS))
    return ['imports.problems.shortened'];
  return undefined;
}

/**
 * Gives each row's `line`, `values` and `problems`, both by column. An empty cell has no value, and one that can't be
 * read keeps its text. 1,234 or 01/02/2027 is read only if the file's other cells prove a single convention.
 */
export function valuesOf(rows, columns, currency) {
  const withoutUnit = unitsOf(currency);
  const textOf = textsFor(currency, withoutUnit);
  const meaningsOf = meaningsFor(withoutUnit);
  const proven = Object.fromEntries(Object.keys(meaningsOf).map((type) => [type, new Set()]));
  const doubts = [];

  function read(row, column, cell) {
    const { key, type } = column;
    const fail = (problem) => void (row.problems[key] = problem);
    const fault = faultOf(cell, column);
    if (fault) return fail(fault);
    if (textOf[type])
      return textOf[type](cell.text, column) ?? fail(['invalid.oneOf', { values: column.offered }]);

    const meanings = meaningsOf[type](cell, column);
    const [first, second] = meanings.filter(Boolean);
    if (!first) return fail([UNREAD[type], { currency }]);
    if (!second) proven[type].add(meanings.indexOf(first));
    return !second || first === second ? first : void doubts.push({ row, key, type, meanings });
  }

  const result = rows.map(({ line, cells, overflows, mayBeHeading }) => {
    const row = { line, values: {}, problems: overflows ? { row: ['imports.problems.overflow'] } : {} };
    if (mayBeHeading) row.problems.row = ['imports.problems.heading'];
    columns.forEach((column, index) => {
      const cell = { ...cells[index], text: tidy(cells[index]?.text ?? '') };
      if (NOTHING[column.type]?.test(cell.text)) return;
      if (cell.text || cell.unsolved) row.values[column.key] = read(row, column, cell) ?? cell.text;
    });
    return row;
  });

  for (const { row, key, type, meanings } of doubts) {
    const [convention, another] = proven[type];
    if (convention !== undefined && another === undefined) row.values[key] = meanings[convention];
    else row.problems[key] = ['imports.problems.ambiguous', { first: meanings[0], second: meanings[1] }];
  }
  return result;
}
