// What there is to read when a question is about one conversation, task or ticket.
import { spelt } from '@cadran/common/chat/messages.js';
import { LIMITS } from '@cadran/common/limits.js';
import { SUBJECTS } from '@cadran/common/schemas/assistant.js';
import { clipped } from '@cadran/common/text.js';
import { dateIn } from '@cadran/common/time.js';
import { listMessages } from '../chat/history.js';
import { getConversation } from '../chat/summaries.js';
import { listComments } from '../comments/service.js';
import { getTicket } from '../tickets/reading.js';
import { commentTarget as onTickets } from '../tickets/routes.js';
import { getTask } from '../work/taskReading.js';
import { commentTarget as onTasks } from '../work/taskRoutes.js';
import { fact, taskFact, ticketFact } from './facts.js';

const commented =
  (get, describe, target) =>
  async (viewer, id, { limit, longest }) => [
    describe(viewer, await get(viewer, id), longest),
    await listComments(viewer, target, id, { limit, newestFirst: true }),
  ];

// Each gives its heading, and a page of what was said, latest first.
const READERS = {
  async conversation(viewer, id, { limit }) {
    const { name } = await getConversation(viewer, id);
    return [
      fact({ kind: 'conversation', id, title: name }, `Chat “${name}”:`),
      await listMessages(viewer, id, { limit }),
    ];
  },
  task: commented(getTask, taskFact, onTasks),
  ticket: commented(getTicket, ticketFact, onTickets),
};

/** The facts of a page of messages or comments. */
export const remarksIn = ({ workspace }, { items }, longest) =>
  items
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ id, seq, createdAt, authorName, body, mentionNames = {}, fileKind }, index) => {
      const said = clipped(spelt(body, mentionNames), longest) || `(${fileKind})`;
      const text = `${dateIn(createdAt, workspace.timeZone)} ${authorName}: ${said}`;
      return { ...fact(null, text, `${seq ? 'message' : 'comment'} ${id}`), place: -index };
    });

/** The `source` that a question names, its `facts`, and whether it `goesOn` before those. Null if it names none. */
export async function readSubject(viewer, asked, extent = { limit: LIMITS.pageMax, longest: 1200 }) {
  const kind = SUBJECTS.find((each) => asked[`${each}Id`]);
  if (!kind) return null;
  const [heading, page] = await READERS[kind](viewer, asked[`${kind}Id`], extent);
  const facts = [{ ...heading, place: -extent.limit }, ...remarksIn(viewer, page, extent.longest)];
  return { source: heading.source, facts, goesOn: Boolean(page.nextCursor) };
}
