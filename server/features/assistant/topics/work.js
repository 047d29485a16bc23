import { LIMITS } from '@cadran/common/limits.js';
import { OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { listAssets } from '../../assets/reading.js';
import { listConversations } from '../../chat/summaries.js';
import { getProfile } from '../../members/directory.js';
import { listTickets } from '../../tickets/reading.js';
import { listProjects } from '../../work/projects.js';
import { getBoard, listTasks } from '../../work/taskLists.js';
import {
  fact,
  factsOf,
  listed,
  personFact,
  projectFact,
  taskFact,
  ticketFact,
  wholeScope,
} from '../facts.js';

const limit = LIMITS.page;

const byDueDate = (a, b) => (a.dueDate ?? 'never').localeCompare(b.dueDate ?? 'never');

async function openTasks(viewer, whose, assigneeId) {
  const { columns } = await getBoard(viewer, { assigneeId, status: OPEN_STATUSES, limit });
  const total = columns.reduce((sum, { count }) => sum + count, 0);
  const items = columns
    .flatMap((column) => column.items)
    .sort(byDueDate)
    .slice(0, limit);
  const counted = assigneeId ? `tasks ${assigneeId}` : wholeScope(viewer, 'tasks');
  return [
    fact({ kind: 'tasks' }, `Open tasks of ${whose}: ${total}. They follow, by due date.`, counted),
    ...factsOf({ items, nextCursor: total > limit }, (task) => taskFact(viewer, task)),
  ];
}

export const workTopics = {
  tasks: {
    about: 'their own open tasks, and what is due',
    need: 'tasks.read',
    read: (viewer) => openTasks(viewer, viewer.name, viewer.id),
  },
  done_tasks: {
    about: 'what they have finished lately',
    need: 'tasks.read',
    read: async (viewer) =>
      factsOf(await listTasks(viewer, { assigneeId: viewer.id, status: ['done'], limit }), (task) =>
        taskFact(viewer, task),
      ),
  },
  team_tasks: {
    about: 'the open tasks of their colleagues',
    need: 'tasks.oversee',
    read: (viewer) => openTasks(viewer, 'the whole team'),
  },
  projects: {
    about: 'progress and budgets',
    need: 'projects.read',
    read: async (viewer) =>
      factsOf(await listProjects(viewer, { status: ['planned', 'active', 'on_hold'], limit }), (project) =>
        projectFact(project),
      ),
  },
  tickets: {
    about: 'those that are not closed',
    need: 'tickets.read',
    read: async (viewer) =>
      factsOf(await listTickets(viewer, { status: ['open', 'in_progress', 'resolved'], limit }), (ticket) =>
        ticketFact(viewer, ticket),
      ),
  },
  chat: {
    about: 'their latest conversations, and what is unread',
    need: 'chat.read',
    read: async (viewer) =>
      factsOf(
        await listConversations(viewer, { limit: LIMITS.shortPage }),
        ({ id, name, unreadCount, lastMessage }) => {
          const last = lastMessage?.body && lastMessage;
          const details = listed(
            `${unreadCount} unread`,
            last && `last from ${last.authorName}: ${last.body}`,
          );
          return fact(
            { kind: 'conversation', id, title: name },
            `Chat “${name}”: ${details}`,
            last && `message ${last.id}`,
          );
        },
      ),
  },
  assets: {
    about: 'the equipment that they hold',
    need: 'assets.read',
    read: async (viewer) =>
      factsOf(await listAssets(viewer, { assignedTo: viewer.id, limit }), ({ id, name, serial }) =>
        fact({ kind: 'asset', id, title: name }, listed(`Equipment “${name}”`, serial && `serial ${serial}`)),
      ),
  },
  profile: {
    about: 'their department, manager and team',
    need: 'directory.read',
    read: async (viewer) => [personFact(await getProfile(viewer, viewer.id))],
  },
};
