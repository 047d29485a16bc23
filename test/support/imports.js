import { workbookOf } from './documents.js';

/** Sends a file to the importer. A refusal is thrown, as by the other calls of a client. */
export async function importAs({ api }, kind, raw, query) {
  const { status, body } = await api.request('POST', `/${kind}/import`, {
    raw,
    query,
    headers: { 'content-type': 'text/csv' },
  });
  if (status >= 400) throw Object.assign(new Error(), body.error, { status });
  return body;
}

export const previewAs = (member, kind, raw, query) =>
  importAs(member, kind, raw, { ...query, dryRun: true });

export const valuesIn = ({ rows }) => rows.map(({ values }) => values);

/** Where a preview's problems are, as in `['3 email']`. */
export const problemsIn = ({ rows }) =>
  rows.flatMap(({ line, problems }) => problems.map(({ column }) => `${line} ${column ?? 'row'}`));

export const sheetOf = (rows, adjust) =>
  workbookOf((book) => {
    const sheet = book.addWorksheet('Data');
    sheet.addRows(rows);
    adjust?.(sheet, book);
  });
