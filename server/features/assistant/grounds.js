// An answer is visible for as long as all its grounds are. One is `kind id`, a record, or `module memberId`, a
// member's records of a module.
import { reaches } from '../../core/access/policy.js';
import { seenArticles } from '../articles/searching.js';
import { seenAssets } from '../assets/reading.js';
import { seenConversations, seenMessages } from '../chat/searching.js';
import { standingComments } from '../comments/service.js';
import { seenFiles } from '../drive/searching.js';
import { seenExpenses } from '../expenses/reading.js';
import { seenMeetings } from '../meetings/reading.js';
import { seenPeople } from '../members/searching.js';
import { seenPayslips } from '../payslips/reading.js';
import { seenTickets } from '../tickets/searching.js';
import { deletedTasks, seenProjects, seenTasks } from '../work/searching.js';

const RECORDS = {
  article: seenArticles,
  asset: seenAssets,
  comment: standingComments,
  conversation: seenConversations,
  expense: seenExpenses,
  file: seenFiles,
  meeting: seenMeetings,
  message: seenMessages,
  payslip: seenPayslips,
  person: seenPeople,
  project: seenProjects,
  task: seenTasks,
  ticket: seenTickets,
};

const seenAmong = (viewer, kind, ids) =>
  RECORDS[kind]?.(viewer, ids) ?? ids.filter((id) => reaches(viewer, kind, id));

/** Gives the test of whether the viewer still sees all that one of these exchanges drew on. */
export async function stillSeen(viewer, exchanges) {
  const ids = {};
  for (const ground of new Set(exchanges.flatMap(({ grounds }) => grounds))) {
    const [kind, id] = ground.split(' ');
    (ids[kind] ??= []).push(id);
  }
  const seen = new Set();
  for (const kind of Object.keys(ids))
    for (const id of await seenAmong(viewer, kind, ids[kind])) seen.add(`${kind} ${id}`);
  // The model is shown tasks by the dozen. Tidying one away hides only the answers that cite it.
  const unseen = (ids.task ?? []).filter((id) => !seen.has(`task ${id}`));
  const tidied = unseen.length > 0 ? await deletedTasks(unseen) : [];
  return ({ grounds, sources }) => {
    const excused = tidied
      .filter((id) => !sources.some((source) => source.id === id))
      .map((id) => `task ${id}`);
    return grounds.every((ground) => seen.has(ground) || excused.includes(ground));
  };
}
