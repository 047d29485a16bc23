import { highlighted } from '@cadran/common/excerpts.js';
import { SEARCH_KINDS } from '@cadran/common/schemas/search.js';
import { may } from '../../core/access/policy.js';
import { pick } from '../../core/database/records.js';
import { readSearch } from '../../core/database/textSearch.js';
import { searchArticles } from '../articles/searching.js';
import { searchMessages } from '../chat/searching.js';
import { searchFiles } from '../drive/searching.js';
import { searchPeople } from '../members/searching.js';
import { searchTickets } from '../tickets/searching.js';
import { searchProjects, searchTasks } from '../work/searching.js';

// Each `find({ viewer, search, limit })` gives its best rows, with a `title`, a `text` and their `closeness`.
const SOURCES = {
  person: { need: 'directory.read', find: searchPeople },
  article: { need: 'articles.read', find: searchArticles },
  task: { need: 'tasks.read', find: searchTasks },
  project: { need: 'projects.read', find: searchProjects },
  ticket: { need: 'tickets.read', find: searchTickets },
  file: { need: 'files.read', find: searchFiles },
  message: { need: 'chat.read', find: searchMessages },
};

const FIELDS = [
  'id',
  'createdAt',
  'status',
  'avatarUrl',
  'attachmentId',
  'conversationId',
  'seq',
  'authorName',
];

/** The best hits of each kind, with the kind that has the closest one first. */
export async function searchEverything(viewer, { q, kind: only, limit }, among = SEARCH_KINDS) {
  const search = await readSearch(q);
  const kinds = among.filter((kind) => search && kind === (only ?? kind) && may(viewer, SOURCES[kind].need));
  const found = await Promise.all(
    kinds.map(async (kind) => ({
      kind,
      rows: await SOURCES[kind].find({ viewer, search, limit: limit + 1 }),
    })),
  );
  const groups = found
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => b.rows[0].closeness - a.rows[0].closeness);
  const present = (kind, { title, text, starts = search.starts, ...row }) => ({
    ...{ kind, ...pick(row, FIELDS) },
    ...highlighted(title, text, starts),
  });
  return {
    items: groups.flatMap(({ kind, rows }) => rows.slice(0, limit).map((row) => present(kind, row))),
    nextCursor: null,
    moreOf: groups.filter(({ rows }) => rows.length > limit).map(({ kind }) => kind),
  };
}
