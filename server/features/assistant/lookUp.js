// The records that a question's words find, as sections of facts.
import { scoreOf } from '@cadran/common/excerpts.js';
import { may } from '../../core/access/policy.js';
import { pick } from '../../core/database/records.js';
import { readSearch } from '../../core/database/textSearch.js';
import { searchArticles } from '../articles/searching.js';
import { getProfile } from '../members/directory.js';
import { searchEverything } from '../search/service.js';
import { getTicket } from '../tickets/reading.js';
import { getProject } from '../work/projects.js';
import { getTask } from '../work/taskReading.js';
import { fact, moment, personFact, projectFact, taskFact, ticketFact } from './facts.js';

const ARTICLES = 2;
const HITS_OF_A_KIND = 3;
const HITS = 12;
const DESCRIPTION = 300;
// A paragraph longer than this is given in parts.
const PASSAGE = /.{1,500}(?:\s|$)|.{1,500}/gmu;

const DESCRIBE = {
  person: async (viewer, { id }) => personFact(await getProfile(viewer, id)),
  task: async (viewer, { id }) => taskFact(await getTask(viewer, id), DESCRIPTION),
  project: async (viewer, { id }) => projectFact(await getProject(viewer, id), DESCRIPTION),
  ticket: async (viewer, { id }) => ticketFact(await getTicket(viewer, id), DESCRIPTION),
  file: async (viewer, hit) =>
    fact(
      pick(hit, ['kind', 'id', 'title', 'attachmentId']),
      `${hit.attachmentId ? 'File' : 'Folder'} “${hit.title}”: ${hit.excerpt}`,
    ),
  message: async (viewer, hit) =>
    fact(
      pick(hit, ['kind', 'id', 'title', 'conversationId', 'seq']),
      `Message in “${hit.title}” from ${hit.authorName}, ${moment(viewer, hit.createdAt)}: ${hit.excerpt}`,
    ),
};

/** The passages nearest to the best ones come first, so that a long article is cut around them. */
function articleFacts({ id, title, text, starts }) {
  const source = { kind: 'article', id, title };
  const passages = (text.match(PASSAGE) ?? [])
    .map((line, place) => ({ line, place, score: scoreOf(line, starts) }))
    .sort((a, b) => b.score - a.score);
  const best = passages.filter(({ score }) => score === passages[0].score).slice(0, 3);
  // What a heading is about follows it.
  const distance = ({ place }) =>
    Math.min(...best.map((top) => Math.max(place - top.place, 3 * (top.place - place))));
  return [
    { ...fact(source, `Article “${title}”:`), place: -1 },
    ...passages
      .sort((a, b) => distance(a) - distance(b))
      .map(({ line, place }) => ({ ...fact(source, line), place })),
  ];
}

async function articlesAbout(viewer, words) {
  const search = may(viewer, 'articles.read') && (await readSearch(words));
  const found = search ? await searchArticles({ viewer, search, limit: ARTICLES }, { anyWord: true }) : [];
  return found.filter(({ score }) => score > found[0].score / 2).map(articleFacts);
}

async function recordsFoundBy(viewer, searches) {
  const hits = new Map();
  for (const q of searches) {
    const { items } = await searchEverything(viewer, { q, limit: HITS_OF_A_KIND });
    for (const hit of items) if (hit.kind in DESCRIBE) hits.set(hit.id, hit);
  }
  const unlessGone = (error) => (error.status === 404 ? [] : Promise.reject(error));
  const facts = [];
  for (const hit of [...hits.values()].slice(0, HITS))
    facts.push(await DESCRIBE[hit.kind](viewer, hit).catch(unlessGone));
  return facts.flat();
}

/** The knowledge base is also searched for the `words` of the question itself, whatever the model thought of. */
export const lookUp = async (viewer, searches, words) => [
  ...(await articlesAbout(viewer, [...searches, words].join(' '))),
  await recordsFoundBy(viewer, searches),
];
