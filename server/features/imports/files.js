import { LIMITS } from '@cadran/common/limits.js';
import { ApiError } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';
import { mapInTurns } from '../../core/turns.js';
import { convert } from '../previews/service.js';
import { plain } from './words.js';

const READER = new URL('./read/worker.js', import.meta.url).href;

export const REFUSALS = {
  tooLarge: 413,
  tooManyRows: 413,
  tooComplex: 413,
  old: 422,
  damaged: 422,
  quotes: 422,
  columns: 422,
  twoColumns: 422,
  twoSheets: 422,
  otherAmount: 422,
  otherDays: 422,
  otherMonth: 422,
  empty: 422,
};

export function refusal({ locale }, reason, params) {
  const t = runtime.translators[locale];
  return new ApiError(REFUSALS[reason], 'import_file', {
    params: { why: t(`imports.refusals.${reason}`, params) },
  });
}

export const headingOf = (key, t) => t(`imports.columns.${key}`);

export async function bytesOf(viewer, { pieces, length }) {
  if (length > LIMITS.importBytes) throw refusal(viewer, 'tooLarge');
  const taken = [];
  let size = 0;
  for await (const piece of pieces) {
    size += piece.length;
    if (size > LIMITS.importBytes) throw refusal(viewer, 'tooLarge');
    taken.push(piece);
  }
  return Buffer.concat(taken);
}

/** Its words in every language, and the `others`, which have commas between them. */
const namesOf = (wordsIn, others) =>
  [...Object.values(runtime.translators).map(wordsIn), ...others.split(',')].map(plain);

function describeColumn([key, { type = 'text', isSigned, required, unless, also, choices = {} }], ownT) {
  const choiceIn = (value) => (t) => t(`imports.choices.${value}`);
  return {
    ...{ key, type, isSigned, required, unless },
    heading: headingOf(key, ownT),
    names: namesOf((t) => headingOf(key, t), `${key}, ${also}`),
    offered: Object.keys(choices)
      .map((value) => choiceIn(value)(ownT))
      .join(', '),
    choices: new Map(
      Object.entries(choices).flatMap(([value, others]) =>
        namesOf(choiceIn(value), `${value}, ${others}`).map((name) => [name, value]),
      ),
    ),
  };
}

/** Makes one column of those that are `partOf` another. */
async function joined(table, columns, t) {
  const key = table.columns.map((found) => columns[found.key].partOf).find(Boolean);
  if (!key) return table;
  const wholeOf = (each) => columns[each].partOf ?? each;
  const rowOf = ({ line, values, problems }) => {
    const others = Object.entries(values).filter(([each]) => wholeOf(each) !== key);
    const whole = columns[key].join(values);
    return {
      line,
      values: { ...(whole && { [key]: whole }), ...Object.fromEntries(others) },
      problems: Object.fromEntries(
        Object.entries(problems).map(([each, problem]) => [wholeOf(each), problem]),
      ),
    };
  };
  return {
    ...table,
    columns: [
      { key, type: 'text', heading: headingOf(key, t) },
      ...table.columns.filter((found) => wholeOf(found.key) !== key),
    ],
    rows: await mapInTurns(table.rows, rowOf),
  };
}

/** A file's `rows`, those of the `columns` that it has, the headings `ignored`, and the `months` of its title. */
export async function readTable(viewer, columns, bytes) {
  const t = runtime.translators[viewer.locale];
  const wanted = Object.entries(columns).map((column) => describeColumn(column, t));
  const { currency } = viewer.workspace;
  const table = await convert({ bytes, columns: wanted, currency }, READER);
  if (table.reason) throw refusal(viewer, table.reason, { ...table.params, currency });
  return joined(table, columns, t);
}
