import sql from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { closenessOf } from '../../core/database/textSearch.js';
import { articles } from './policy.js';

/**
 * The best articles, by a `score` in which the title counts most, then the category, then how often the text has
 * the words. `after` is the `[score, id]` that ended the page before. With `anyWord`, one word is enough.
 */
export async function searchArticles({ viewer, search, limit }, { category, after, anyWord } = {}) {
  const { all, any, starts } = search.stemmed;
  const wanted = every(
    articles.shows(viewer, 'hit'),
    sql`words @@ ${anyWord ? any : all}`,
    category && sql`category = ${category}`,
  );
  const rows = await rowsOf(
    sql`SELECT id, title, category, prose AS text, "createdAt", "updatedAt", closeness, score
      FROM (SELECT *, ${closenessOf(sql`"titleWords"`, search)} AS closeness, ts_rank(words, ${any}) AS rank
        FROM articles AS hit WHERE ${wanted} OFFSET 0) AS hit, CAST((closeness + rank) * 1e6 AS integer) AS score
      WHERE ${every(after && sql`(score, id) < (${after[0]}, ${after[1]})`)}
      ORDER BY score DESC, id DESC LIMIT ${limit}`,
    undefined,
    { planAnew: true },
  );
  return rows.map((row) => ({ ...row, starts }));
}

export const seenArticles = seenThrough(articles);
