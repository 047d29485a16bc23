import * as schemas from '@cadran/common/schemas/articles.js';
import { abilities, count, highlights, id, instant, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getArticle, listArticles, listCategories, listForOffline } from './reading.js';
import { createArticle, deleteArticle, updateArticle } from './service.js';

const heading = shape({ id, title: string(), category: string(), updatedAt: instant });

const article = heading.extend({
  body: string(),
  revision: count.describe('Goes up with each change of the body.'),
  createdAt: instant,
  updatedByName: string(),
  can: abilities('edit'),
});

export const routes = [
  route('GET /articles', {
    summary: 'Articles by title or, with `q`, the best first',
    need: 'articles.read',
    query: schemas.articleList,
    reply: pageOf(heading.extend(highlights)),
    handle: ({ viewer, query }) => listArticles(viewer, query),
  }),
  route('GET /articles/categories', {
    summary: 'The categories, each with the number of its articles',
    need: 'articles.read',
    reply: pageOf(shape({ name: string(), count })),
    handle: ({ viewer }) => listCategories(viewer),
  }),
  route('GET /articles/offline', {
    summary: 'The articles that a device keeps: the latest, up to 1 MB',
    need: 'articles.read',
    reply: pageOf(heading.pick({ id: true, updatedAt: true })),
    handle: ({ viewer }) => listForOffline(viewer),
  }),
  route('POST /articles', {
    summary: 'Publish an article',
    need: 'articles.edit',
    body: schemas.articleCreate,
    status: 201,
    reply: article,
    handle: ({ viewer, body }) => createArticle(viewer, body),
  }),
  route('GET /articles/:id', {
    summary: 'One article',
    need: 'articles.read',
    reply: article,
    handle: ({ viewer, params }) => getArticle(viewer, params.id),
  }),
  route('PATCH /articles/:id', {
    summary: 'Change an article',
    need: 'articles.edit',
    body: schemas.articleUpdate,
    reply: article,
    handle: ({ viewer, params, body }) => updateArticle(viewer, params.id, body),
  }),
  route('DELETE /articles/:id', {
    summary: 'Delete an article',
    need: 'articles.edit',
    handle: ({ viewer, params }) => deleteArticle(viewer, params.id),
  }),
];
