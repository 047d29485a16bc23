import { folded } from '@cadran/common/text.js';
import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { conflict, invalid } from '../../core/errors.js';
import { recordAudit } from '../audit/service.js';
import { convert } from '../previews/service.js';
import { Article } from './models.js';
import { articles } from './policy.js';
import { listCategories, presentInFull } from './reading.js';

const PARSER = new URL('./parsing.js', import.meta.url).href;
// Longer Markdown can take seconds, and hundreds of megabytes.
const SURELY_CHEAP = 5000;

async function withProse(input) {
  if (input.body === undefined) return input;
  const { prose, problem = 'invalid.articleBlocks' } =
    input.body.length > SURELY_CHEAP
      ? await convert(input.body, PARSER)
      : (await import(PARSER)).default(input.body);
  if (prose === undefined) throw invalid('body', problem);
  return { ...input, prose };
}

/** "securite" joins "Sécurité", unless the article is alone there and so may respell it. */
function speltAsUsual(typed, categories, before) {
  const others = categories.filter(({ name, count }) => count > 1 || name !== before?.category);
  return typed && (others.find(({ name }) => folded(name) === folded(typed))?.name ?? typed);
}

const touchedBy = (viewer) => ({ updatedAt: new Date(), updatedById: viewer.id });

async function tellOf(viewer, action, article, transaction) {
  await recordAudit(viewer, { action, recordId: article.id, details: { title: article.title } }, transaction);
  articles.announce(article, transaction);
  return article;
}

export async function createArticle(viewer, { id, ...typed }) {
  const [input, { items }] = await Promise.all([withProse(typed), listCategories(viewer)]);
  const article = await createOnce(Article, viewer, id, async (record, transaction) => {
    const row = { ...record, ...input, ...touchedBy(viewer), category: speltAsUsual(input.category, items) };
    return tellOf(viewer, 'article.published', await insert(Article, row, { transaction }), transaction);
  });
  return presentInFull(viewer, article);
}

export async function updateArticle(viewer, id, { revision, ...typed }) {
  const [input, { items }] = await Promise.all([withProse(typed), listCategories(viewer)]);
  const article = await transact(async (transaction) => {
    const before = await articles.find(viewer, id, { transaction });
    const changes = { ...input, category: speltAsUsual(input.category, items, before) };
    const differs = (field) => changes[field] !== undefined && changes[field] !== before[field];
    if (!Object.keys(changes).some(differs)) return before;
    if (differs('body') && (revision ?? before.revision) !== before.revision)
      throw conflict('article_changed');
    const next = { ...changes, ...touchedBy(viewer), revision: before.revision + Number(differs('body')) };
    return tellOf(viewer, 'article.changed', await update(Article, before, next, transaction), transaction);
  });
  return presentInFull(viewer, article);
}

export const deleteArticle = (viewer, id) =>
  transact(async (transaction) => {
    const article = await articles.find(viewer, id, { transaction, lock: true });
    await Article.destroy({ where: { id }, transaction });
    await tellOf(viewer, 'article.deleted', article, transaction);
  });
