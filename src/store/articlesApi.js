import { allows } from '@cadran/common/permissions.js';
import { MINUTE } from '@cadran/common/time.js';
import { createSlice } from '@reduxjs/toolkit';
import { ARTICLES_CACHE } from '../services/storage.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { addEndpoints, api, TAGS } from './api.js';
import { homeApi } from './homeApi.js';
import { accessChanged } from './saved.js';
import { signedOut } from './session.js';

const CHECK_EVERY = 15 * MINUTE;

const article = (id) => `/articles/${id}`;

export const articlesApi = addEndpoints(['articles'], ({ read, list, write }) => ({
  articles: list('/articles'),
  articleCategories: read('/articles/categories'),
  article: read(article),
  addArticle: write('post', '/articles'),
  changeArticle: write('patch', article),
  deleteArticle: write('delete', article),
}));

/** The articles that the device holds, whether or not they have been opened. */
export const articleCopies = createSlice({
  name: 'articleCopies',
  initialState: null,
  reducers: { copiesChanged: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
});

/** Drops the copies that are no longer wanted, and fetches those that are new or have changed. */
async function renewCopies({ client, shelf }, { dispatch, getState, extra }) {
  const isSignedIn = () => extra.account.current?.client === client;
  const show = (copies) => isSignedIn() && dispatch(articleCopies.actions.copiesChanged(copies));
  if (!isSignedIn()) return;
  const mayRead = allows(getState().session.me.permissions, 'articles.read');
  const held = getState().articleCopies ?? (await shelf.read(ARTICLES_CACHE)) ?? [];
  show(held);

  const { items: wanted = [] } = mayRead ? await client.request({ url: '/articles/offline' }) : {};
  const copies = new Map(wanted.map(({ id }) => [id, held.find((copy) => copy.id === id)]));
  const stale = wanted.filter(({ id, updatedAt }) => copies.get(id)?.updatedAt !== updatedAt);
  if (stale.length === 0 && wanted.length === held.length) return;
  try {
    for (const { id } of stale) if (isSignedIn()) copies.set(id, await client.request({ url: article(id) }));
  } finally {
    const fetched = [...copies.values()].filter(Boolean);
    if (show(fetched)) await shelf.write(ARTICLES_CACHE, fetched);
  }
}

const renewals = new WeakMap();

const isNews = (action) =>
  accessChanged.match(action) ||
  articlesApi.articleCategories.matchFulfilled(action) ||
  (api.util.invalidateTags.match(action) &&
    action.payload.length < TAGS.length &&
    action.payload.includes('articles'));

export const keepArticles = {
  predicate: (action) =>
    isNews(action) || homeApi.home.matchFulfilled(action) || homeApi.home.matchRejected(action),
  async effect(action, store) {
    const account = store.extra.account.current;
    if (!account) return;
    if (!renewals.has(account)) renewals.set(account, { inTurn: oneAtATime(), checkedAt: 0 });
    const renewal = renewals.get(account);
    if (!isNews(action) && Date.now() - renewal.checkedAt < CHECK_EVERY) return;
    renewal.checkedAt = Date.now();
    // What can't be fetched now is tried again with Home.
    await renewal.inTurn(() => renewCopies(account, store)).catch(() => (renewal.checkedAt = 0));
  },
};
