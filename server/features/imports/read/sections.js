// In a list of things a name is all that a row needs, so the heading of a section would pass for a thing.

const DECORATED = /:$|^[-=*#–—>[]/;

const textsOf = ({ cells }) => cells.map((cell) => cell?.text.trim()).filter(Boolean);
const inCapitals = (text) => /\p{Lu}{4}/u.test(text) && !/[\p{Ll}\d]/u.test(text);

/** The rows that look like headings: a cell `alone`, above a fuller row, and set off from the others. */
export function headingsAmong(rows) {
  const leads = (row, index) => row.alone && rows[index + 1]?.alone === false;
  const lone = rows.filter(({ alone }) => alone);
  const isAllInSections = rows[0].alone && lone.length > 1 && rows.filter(leads).length === lone.length;
  const capitalsStandOut = rows.some((row) => !row.alone && /\p{Ll}/u.test(textsOf(row)[0]));

  return rows.filter((row, index) => {
    if (!row.alone || index === rows.length - 1) return false;
    const [text = ''] = textsOf(row);
    if (DECORATED.test(text) || (capitalsStandOut && inCapitals(text))) return true;
    return leads(row, index) && (isAllInSections || row.afterGap);
  });
}
