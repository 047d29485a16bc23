import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

// Excel reads a file by its own regional settings. Where the comma is the decimal mark, it splits on semicolons.
const DIALECTS = { en: { delimiter: ',', decimalMark: '.' }, fr: { delimiter: ';', decimalMark: ',' } };

// What a spreadsheet would run as a formula, or turn into a number or a date.
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^\d[\d\s.,:/%e+-]*$/i;

const CELLS = {
  text: (value) => (NOT_READ_AS_TEXT.test(value) ? `'${value}` : value),
  number: (value, { decimalMark }) => String(value).replace('.', decimalMark),
  date: (value) => value,
};

/**
 * A CSV file for the Excel of a `locale`. Each of its `columns` has a `key`, a `heading` and a `kind`
 * of cell, by default text. `rows` may be an async iterable.
 */
export async function csvOf({ locale, columns, rows }) {
  const { stringify } = await import('csv-stringify');
  const dialect = DIALECTS[locale];

  async function* lines() {
    yield columns.map(({ heading }) => heading);
    for await (const row of rows)
      yield columns.map(({ key, kind = 'text' }) => CELLS[kind](row[key] ?? '', dialect));
  }

  // Without the byte order mark Excel takes UTF-8 for the system's own encoding.
  const format = {
    bom: true,
    delimiter: dialect.delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  };
  return pipeline(lines, stringify(format), buffer);
}

/** Answers with such a file once it is whole, so that a failure is an error and never a file that lacks its last rows. */
export async function sendCsv(res, { name, ...table }) {
  const file = await csvOf(table);
  res.attachment(name).send(file);
}
