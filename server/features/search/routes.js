import { SEARCH_KINDS, searchQuery } from '@cadran/common/schemas/search.js';
import { count, highlights, id, instant, oneOf, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { searchEverything } from './service.js';

const kind = oneOf(SEARCH_KINDS);

/** What it takes, beside its `id`, to open a record. */
export const whereabouts = {
  attachmentId: id.nullish().describe('Of a file. Null for a folder.'),
  conversationId: id.optional().describe('Of a message, whose title is that of its conversation.'),
  seq: count.optional(),
};

const hit = shape({
  kind,
  id,
  ...whereabouts,
  ...highlights,
  createdAt: instant,
  status: string().optional(),
  avatarUrl: string().nullish(),
  authorName: string().optional(),
});

export const routes = [
  route('GET /search', {
    summary: 'People, articles, tasks, projects, tickets, files and messages, grouped by kind, best first',
    query: searchQuery,
    reply: pageOf(hit, { moreOf: kind.array().describe('The kinds that have more hits than the limit.') }),
    handle: ({ viewer, query }) => searchEverything(viewer, query),
  }),
];
