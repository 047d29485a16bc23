// The knowledge base as the server gives it or, until it does, as the device's copies do.
import { highlighted, WORD } from '@cadran/common/excerpts.js';
import { proseOf } from '@cadran/common/prose.js';
import { folded, otherNumbersOf, startsWords } from '@cadran/common/text.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useData, useList } from '../../hooks/useData.js';
import { articlesApi } from '../../store/articlesApi.js';
import { isDenial } from '../../store/saved.js';
import { markdown } from './markdown.js';

const useCopies = () => useSelector((state) => state.articleCopies);

const readings = new WeakMap();

function readingOf(copy) {
  if (!readings.has(copy)) {
    const prose = proseOf(markdown.parse(copy.body, {}));
    readings.set(copy, { prose, all: folded(`${copy.title} ${copy.category} ${prose}`).replaceAll('-', '') });
  }
  return readings.get(copy);
}

const inOrder = (a, b) => folded(a).localeCompare(folded(b));

function listed(copies, { q = '', category }) {
  const words = (folded(q).match(WORD) ?? []).map((word) => [word, ...otherNumbersOf(word)]);
  return copies
    .filter((copy) => copy.category === (category ?? copy.category))
    .filter((copy) => words.every((forms) => forms.some((form) => readingOf(copy).all.includes(form))))
    .sort((a, b) => startsWords(b.title, q) - startsWords(a.title, q) || inOrder(a.title, b.title))
    .map((copy) => ({ ...copy, ...highlighted(copy.title, readingOf(copy).prose, words.flat()) }));
}

export function useArticles({ q, category }) {
  const list = useList(articlesApi.articles, { q, category });
  const copies = useCopies();
  const isOffline = useSelector((state) => !state.status.online);
  const fromCopies = copies?.length > 0 && (isOffline || Boolean(list.error)) && !isDenial(list.error);
  const items = useMemo(
    () => fromCopies && listed(copies, { q, category }),
    [fromCopies, copies, q, category],
  );
  return items ? { ...list, items, data: { items } } : list;
}

export function useCategories() {
  const { data } = useData(articlesApi.articleCategories);
  const copies = useCopies() ?? [];
  return (
    data?.items.map(({ name }) => name) ?? [...new Set(copies.map(({ category }) => category))].sort(inOrder)
  );
}

export function useArticle(id) {
  const query = useData(articlesApi.article, { id });
  const copy = useCopies()?.find((each) => each.id === id);
  const isBetter = copy && !isDenial(query.error) && !(query.data?.updatedAt >= copy.updatedAt);
  return isBetter ? { ...query, data: copy } : query;
}
