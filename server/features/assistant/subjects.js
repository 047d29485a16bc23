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

const LONGEST = 1200;
const LATEST = { limit: LIMITS.pageMax, newestFirst: true };

// Each gives its heading, and a page of what was said, latest first.
const READERS = {
  async conversation(viewer, id) {
    const { name } = await getConversation(viewer, id);
    return [
      fact({ kind: 'conversation', id, title: name }, `Chat “${name}”:`),
      await listMessages(viewer, id, LATEST),
    ];
  },
  task: async (viewer, id) => [
    taskFact(await getTask(viewer, id), LONGEST),
    await listComments(viewer, onTasks, id, LATEST),
  ],
  ticket: async (viewer, id) => [
    ticketFact(await getTicket(viewer, id), LONGEST),
    await listComments(viewer, onTickets, id, LATEST),
  ],
};

/** The `source` that a question names, its `facts`, and whether it `goesOn` before those. Null if it names none. */
export async function readSubject(viewer, asked) {
  const kind = SUBJECTS.find((each) => asked[`${each}Id`]);
  if (!kind) return null;
  const [heading, { items, nextCursor }] = await READERS[kind](viewer, asked[`${kind}Id`]);
  const remark = ({ id, seq, createdAt, authorName, body, mentionNames = {}, fileKind }) => {
    const said = clipped(spelt(body, mentionNames), LONGEST) || `(${fileKind})`;
    return fact(
      null,
      `${dateIn(createdAt, viewer.workspace.timeZone)} ${authorName}: ${said}`,
      seq && `message ${id}`,
    );
  };
  const remarks = items
    .filter(({ deletedAt }) => !deletedAt)
    .map((item, index) => ({ ...remark(item), place: -index }));
  return {
    source: heading.source,
    facts: [{ ...heading, place: -items.length }, ...remarks],
    goesOn: Boolean(nextCursor),
  };
}
