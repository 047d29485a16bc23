// The parts of the knowledge base that a question is about, as a section of facts for each article.
import { scoreOf } from '@cadran/common/excerpts.js';
import { may } from '../../core/access/policy.js';
import { readSearch } from '../../core/database/textSearch.js';
import { searchArticles } from '../articles/searching.js';
import { fact } from './facts.js';

const ARTICLES = 2;
// A longer paragraph is given in parts.
const PASSAGE = /.{1,500}(?:\s|$)|.{1,500}/gmu;
// What a heading is about follows it, so a passage lends most of its worth to the next.
const LENT = 0.8;
const WEIGHT_OF_SOUGHT = 3;

/** The passages that are worth most come first. A word is worth more the rarer it is in the article. */
function articleFacts({ id, title, text }, starts, sought) {
  const source = { kind: 'article', id, title };
  const passages = (text.match(PASSAGE) ?? []).map((line, place) => ({
    ...fact(source, line),
    place,
    worth: 0,
  }));
  for (const start of starts) {
    const having = passages.filter((passage) => scoreOf(passage.text, [start]) > 0);
    const worth =
      Math.log(1 + passages.length / having.length) * (sought.includes(start) ? WEIGHT_OF_SOUGHT : 1);
    for (const passage of having) passage.worth += worth;
  }
  for (const passage of passages.slice(1))
    passage.worth = Math.max(passage.worth, passages[passage.place - 1].worth * LENT);
  return [
    { ...fact(source, `Article “${title}”:`), place: -1 },
    ...passages.sort((a, b) => b.worth - a.worth),
  ];
}

/** The best match of each search, and then of any `words` of the question itself, whatever the model thought of. */
export async function articlesAbout(viewer, searches, words) {
  const loose = may(viewer, 'articles.read') && (await readSearch([...searches, words].join(' ')));
  if (!loose) return [];
  const strict = (await Promise.all(searches.map(readSearch))).filter(Boolean);
  const exact = await Promise.all(strict.map((search) => searchArticles({ viewer, search, limit: 1 })));
  const near = await searchArticles({ viewer, search: loose, limit: ARTICLES }, { anyWord: true });
  const found = [
    ...exact.flat().sort((a, b) => b.score - a.score),
    ...near.filter(({ score }) => score > near[0].score / 2),
  ];
  const sought = strict.flatMap(({ stemmed }) => stemmed.starts);
  return [...new Map(found.map((article) => [article.id, article])).values()]
    .slice(0, ARTICLES)
    .map((article) => articleFacts(article, loose.stemmed.starts, sought));
}
