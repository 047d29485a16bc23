import { highlighted } from '@cadran/common/excerpts.js';
import { LIMITS } from '@cadran/common/limits.js';
import { literal } from 'sequelize';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { filtersOf, pageFrom, readCursor } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { readSearch } from '../../core/database/textSearch.js';
import { namesIn } from '../members/people.js';
import { articles } from './policy.js';
import { searchArticles } from './searching.js';

const LISTED = ['id', 'title', 'category', 'updatedAt'];
const IN_FULL = [...LISTED, 'body', 'revision', 'createdAt'];
// What an article's other fields take on a device.
const BYTES_AROUND = 400;

const byTitle = (viewer, query) =>
  articles.page(viewer, query, {
    attributes: [...LISTED, 'sortName', [literal('substr(prose, 1, 200)'), 'text']],
    where: filtersOf(query, ['category']),
    order: ['sortName', 'ASC'],
  });

async function byScore(viewer, { q, category, cursor, limit }) {
  const [search, after] = [await readSearch(q), cursor && readCursor(cursor, 'INTEGER')];
  const rows = search ? await searchArticles({ viewer, search, limit: limit + 1 }, { category, after }) : [];
  return pageFrom(rows, limit, 'score');
}

export async function listArticles(viewer, query) {
  const page = await (query.q ? byScore : byTitle)(viewer, query);
  const present = ({ text, starts = [], ...row }) => ({
    ...pick(row, LISTED),
    ...highlighted(row.title, text, starts),
  });
  return { ...page, items: page.items.map(present) };
}

export async function listCategories(viewer) {
  const items = await rowsOf(sql`SELECT category AS name, count(*)::int AS count FROM articles
    WHERE ${articles.shows(viewer, 'articles')} GROUP BY category ORDER BY folded(category), category`);
  return { items, nextCursor: null };
}

export async function listForOffline(viewer) {
  const latest = (
    condition,
  ) => sql`(SELECT id, "updatedAt", octet_length(body) + octet_length(title) + ${BYTES_AROUND} AS bytes
    FROM articles WHERE ${every(articles.shows(viewer, 'articles'), condition)} ORDER BY "updatedAt" DESC, id DESC LIMIT 1)`;
  const items = await rowsOf(sql`WITH RECURSIVE kept AS (${latest()} UNION ALL
      SELECT older.id, older."updatedAt", kept.bytes + older.bytes
      FROM kept, LATERAL ${latest(sql`("updatedAt", id) < (kept."updatedAt", kept.id)`)} AS older
      WHERE kept.bytes + older.bytes <= ${LIMITS.articleBytesKept}
    ) SELECT id, "updatedAt" FROM kept`);
  return { items, nextCursor: null };
}

export async function presentInFull(viewer, article) {
  const nameOf = await namesIn(viewer, [article], ['updatedById']);
  return {
    ...pick(article, IN_FULL),
    updatedByName: nameOf(article.updatedById),
    can: { edit: may(viewer, 'articles.edit') },
  };
}

export const getArticle = async (viewer, id) =>
  presentInFull(viewer, await articles.find(viewer, id, { attributes: [...IN_FULL, 'updatedById'] }));
