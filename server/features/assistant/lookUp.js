// The records that the model's searches find: the best of each kind in full, and the others by name.
import { OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { pick } from '../../core/database/records.js';
import { listMessages } from '../chat/history.js';
import { getProfile } from '../members/directory.js';
import { searchEverything } from '../search/service.js';
import { getProject } from '../work/projects.js';
import { listTasks } from '../work/taskLists.js';
import { fact, factsOf, LEFT_OUT, listed, personFact, projectFact, taskFact } from './facts.js';
import { readSubject, remarksIn } from './subjects.js';

const OF_A_KIND = 15;
const LONGEST = 500;
const AROUND = 5;
const KINDS = ['person', 'task', 'project', 'ticket', 'file', 'message'];

const sourceOf = (hit) => pick(hit, ['kind', 'id', 'title', 'attachmentId', 'conversationId', 'seq']);

const briefly = (hit) =>
  fact(sourceOf(hit), `Found ${hit.kind} “${hit.title}”: ${listed(hit.status, hit.authorName, hit.excerpt)}`);

const openTasks = async (viewer, filter) =>
  factsOf(await listTasks(viewer, { ...filter, status: OPEN_STATUSES, limit: 8 }), (task) =>
    taskFact(viewer, task),
  );

async function withComments(viewer, { kind, id }) {
  const { facts } = await readSubject(viewer, { [`${kind}Id`]: id }, { limit: AROUND, longest: LONGEST });
  return facts.sort((a, b) => a.place - b.place);
}

const IN_FULL = {
  person: async (viewer, { id }) => [
    personFact(await getProfile(viewer, id)),
    ...(await openTasks(viewer, { assigneeId: id })),
  ],
  project: async (viewer, { id }) => [
    projectFact(await getProject(viewer, id), LONGEST),
    ...(await openTasks(viewer, { projectId: id })),
  ],
  task: withComments,
  ticket: withComments,
  file: async (viewer, hit) => [briefly(hit)],
  // What was decided is often in the replies.
  async message(viewer, hit) {
    const page = await listMessages(viewer, hit.conversationId, {
      before: hit.seq + AROUND,
      limit: AROUND + 1,
    });
    return [
      fact(sourceOf(hit), `Chat “${hit.title}”:`, `conversation ${hit.conversationId}`),
      ...remarksIn(viewer, page, LONGEST).reverse(),
    ];
  },
};

const unlessGone = (error) => (error.status === 404 ? [] : Promise.reject(error));

/** Gives two sections of facts. */
export async function lookUp(viewer, searches) {
  const pages = [];
  for (const q of searches) pages.push(await searchEverything(viewer, { q, limit: OF_A_KIND }, KINDS));
  const hits = [...new Map(pages.flatMap(({ items }) => items).map((hit) => [hit.id, hit])).values()];
  const best = hits.filter((hit) => hit === hits.find(({ kind }) => kind === hit.kind));
  const inFull = [];
  for (const hit of best) inFull.push(...(await IN_FULL[hit.kind](viewer, hit).catch(unlessGone)));
  const others = hits.filter((hit) => !best.includes(hit)).map(briefly);
  const goesOn = pages.some(({ moreOf }) => moreOf.length > 0);
  return [inFull.map(({ place, ...each }) => each), goesOn ? [...others, LEFT_OUT] : others];
}
