// Ranked text search. A feature says where a record's words are, and who sees it.
import { folded, otherNumbersOf } from '@cadran/common/text.js';
import sql, { raw } from 'sql-template-tag';
import { rowsOf } from './statements.js';

// A common word is in enough of this many latest records, and a rare one is quick to look up.
const LATELY = 4000;
// Of more matches than this, the latest are ranked.
const RANKED = 200;

const quote = (lexeme) => `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
// The English stem of "policy" is "polici".
const rootOf = (stem) => stem.replace(/(?<=.{4})i$/, '');

const asQuery = (terms, operator, formsOf) =>
  sql`${terms.map((term) => `(${formsOf(term).join(' | ')})`).join(` ${operator} `)}::tsquery`;

function startsOf(terms, more) {
  const all = [
    ...new Set(terms.flatMap((term) => [term.word, ...otherNumbersOf(term.word), ...more(term)]).map(folded)),
  ];
  return all.filter((start) => start && !all.some((other) => other !== start && start.startsWith(other)));
}

/**
 * What was typed, as queries, or null if it holds no word.
 *
 * - `begun`: each word starts one of the record's, give or take a plural. `starts` highlights those.
 * - `stemmed`: the same for records that index their stems, where the ending doesn't matter, nor does a word such
 *   as "the". In its `any`, one word is enough.
 */
export async function readSearch(q = '') {
  const terms = await rowsOf(sql`SELECT lexeme AS word, tsvector_to_array(stems_of(lexeme)) AS stems,
      '{}' IN (ts_lexize('english_stem', lexeme), ts_lexize('french_stem', lexeme)) AS "isSlight"
    FROM unnest(words_of(${q}))`);
  if (terms.length === 0) return null;
  const weighty = terms.some(({ isSlight }) => !isSlight) ? terms.filter(({ isSlight }) => !isSlight) : terms;
  // "on" is taken whole once another word follows. The index is slow to gather all that starts with a common one.
  const isWhole = ({ word, isSlight }) => isSlight && !folded(q).endsWith(word);
  const start = (term) =>
    isWhole(term) ? [quote(term.word)] : [`${quote(term.word)}:*`, ...otherNumbersOf(term.word).map(quote)];
  const forms = (term) => [...start(term), ...term.stems.map(quote)];
  return {
    whole: asQuery(terms, '&', ({ word }) => [quote(word)]),
    wordCount: terms.length,
    begun: asQuery(terms, '&', start),
    starts: startsOf(terms, () => []),
    stemmed: {
      all: asQuery(weighty, '&', forms),
      any: asQuery(weighty, '|', forms),
      starts: startsOf(weighty, ({ stems }) => stems.filter(({ length }) => length > 2).map(rootOf)),
    },
  };
}

/** From 0 to 3: a title's `words` have the start of each word, then each word whole, then no other. */
export const closenessOf = (words, { begun, whole, wordCount }) => sql`(SELECT (named @@ ${begun})::int
    + (named @@ ${whole})::int + (named @@ ${whole} AND length(named) = ${wordCount})::int
  FROM CAST(${words} AS tsvector) AS named)`;

/**
 * The `columns` of the records of `model`, as `hit`, that are `shown` and whose `words` match: those with the
 * closest `title` first, and then the latest. A table that `isVast` has an index on its workspace and date.
 */
export async function bestMatches(
  { viewer, search, limit },
  { model, shown, words, title, columns, isVast },
) {
  const table = raw(`"${model.tableName}"`);
  const wanted = title ? Math.max(RANKED, limit) : limit;
  const latest = raw('ORDER BY "createdAt" DESC');
  const matches = sql`${shown} AND ${words ?? raw('words')} @@ ${search.begun}`;
  const best = (found) =>
    rowsOf(
      sql`SELECT id, "createdAt", ${columns}, ${title ? closenessOf(sql`words_of(${title})`, search) : raw('0')} AS closeness,
          count(*) OVER ()::int AS "among"
        FROM (${found} ${latest}, id LIMIT ${wanted}) AS hit ORDER BY closeness DESC, "createdAt" DESC, id LIMIT ${limit}`,
      undefined,
      { planAnew: true },
    );

  if (isVast) {
    const lately = sql`SELECT * FROM ${table} WHERE "workspaceId" = ${viewer.workspaceId} ${latest} LIMIT ${LATELY}`;
    const rows = await best(sql`SELECT * FROM (${lately}) AS hit WHERE ${matches}`);
    if (rows[0]?.among === wanted) return rows;
  }
  // PostgreSQL can't tell how rare the start of a word is. OFFSET keeps it from going through every row by date.
  return best(sql`SELECT * FROM (SELECT * FROM ${table} AS hit WHERE ${matches} OFFSET 0) AS hit`);
}
