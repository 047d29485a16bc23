import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, ms } from '@cadran/common/time.js';
import { createRandom } from '../../dev/random.js';
import { everyItem, idsOf } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { fc } from '../support/properties.js';
import { serverForFile } from '../support/server.js';
import { DUE, expectedTasks, PRIORITIES, STATUSES } from '../support/taskModel.js';
import { addProject, addTask, deleteTask, editTask, logTime, readProject } from '../support/work.js';

const TODAY = '2027-03-10';
const DATES = [-400, -1, 0, 1, 6, 7].map((days) => addDays(TODAY, days));
const WORDS = ['wire', 'lamp', 'label', 'pack'];

setClock(march(10, '08:00'));
const server = await serverForFile({ mail: false });
const { admin, manager, report, outsider, hire } = await createCompany(server);
const team = [manager, report, await hire({ managerId: manager.id })];
const people = [admin, outsider, ...team];
const projects = [await addProject(admin, people), await addProject(admin, people)];
const [memberIds, projectIds] = [people, projects].map((items) => idsOf({ items }));

let tasks = [];
const { oneOf, chance, between } = createRandom(7);
const subtasksOf = ({ id }) => tasks.filter(({ parentId }) => parentId === id);
const aParent = () => oneOf(tasks.filter(({ parentId }) => !parentId));

const someFields = () => ({
  title: `${oneOf(WORDS)} ${oneOf(WORDS)}`,
  status: oneOf(STATUSES),
  priority: oneOf(PRIORITIES),
  dueDate: oneOf([null, ...DATES]),
});

async function create(author = oneOf(people), place = { projectId: oneOf([null, ...projectIds]) }) {
  const fields = { ...someFields(), ...place, assigneeId: author.id };
  const { id } = await addTask(author, fields.title, fields);
  tasks.push({
    ...fields,
    id,
    createdById: author.id,
    createdAt: Date.now(),
    completedAt: Date.now(),
    minutes: 0,
  });
}

async function edit(task, changes, followers = []) {
  await editTask(admin, task, changes);
  if (task.status !== 'done') task.completedAt = Date.now();
  for (const each of [task, ...followers]) Object.assign(each, changes);
}

const CHANGES = [
  create,
  create,
  (parent = aParent()) => create(admin, { parentId: parent.id, projectId: parent.projectId }),
  () => edit(oneOf(tasks), Object.fromEntries(Object.entries(someFields()).filter(() => chance(0.5)))),
  (task = aParent()) => edit(task, { projectId: oneOf([null, ...projectIds]) }, subtasksOf(task)),
  (task = oneOf(tasks)) => {
    const held = subtasksOf(task).filter(
      (each) => each.assigneeId === task.assigneeId && each.status !== 'done',
    );
    return edit(task, { assigneeId: oneOf(memberIds) }, held);
  },
  (task = oneOf(tasks), minutes = between(1, 90)) => {
    task.minutes += minutes;
    return logTime(admin, task, { minutes });
  },
  (task = oneOf(tasks)) => {
    tasks = tasks.filter(({ id, parentId }) => id !== task.id && parentId !== task.id);
    return deleteTask(admin, task);
  },
];

for (let step = 0; step < 400; step++) {
  // Several steps share an instant, so that some tasks tie in every way but their id.
  setClock(ms(march(10, '08:00')) + Math.floor(step / 20));
  await (step < 40 ? create : oneOf(CHANGES))();
  if (step % 150 === 0) await runJob('mergeTaskTallies');
}

const anyOf = (values) => fc.constantFrom(...values);
const someOf = (values) => fc.shuffledSubarray(values, { minLength: 1 }).map(String);
const FILTERS = {
  assigneeId: anyOf(memberIds),
  projectId: anyOf(projectIds),
  parentId: anyOf(tasks.flatMap(({ parentId }) => parentId ?? [])),
  status: someOf(STATUSES),
  priority: someOf(PRIORITIES),
  due: anyOf(DUE),
  dueDate: anyOf(DATES),
  q: anyOf(['la', ...WORDS]),
};
const anyFilters = fc
  .oneof(...[1, 2, 5].map((maxLength) => fc.subarray(Object.entries(FILTERS), { minLength: 1, maxLength })))
  .chain((chosen) => fc.record(Object.fromEntries(chosen)));

async function assertLists({ api }, owners, filters, limit) {
  const expected = expectedTasks(tasks, owners, filters, TODAY);
  const listed = async (more) => idsOf(await everyItem(api, '/tasks', { ...filters, limit, ...more }));
  assert.deepEqual(await listed(), idsOf({ items: expected }));

  const { columns } = await api.get('/tasks/board', { ...filters, limit });
  const onBoard = [];
  for (const { status, count, items, nextCursor: cursor } of columns) {
    assert.equal(count, expected.filter((task) => task.status === status).length, status);
    assert.equal(items.length, Math.min(count, limit));
    onBoard.push(...idsOf({ items }), ...(cursor ? await listed({ status, cursor }) : []));
  }
  assert.deepEqual(onBoard, idsOf({ items: expected }));
}

for (const [scope, viewer, owners] of [
  ['own', report, [report]],
  ['team', manager, team],
  ['all', admin, people],
]) {
  test(`with the scope ${scope}, any filters give the right tasks, order, pages and counts`, () =>
    fc.assert(
      fc.asyncProperty(anyFilters, anyOf([3, 10, 11, 50, 200]), (filters, limit) =>
        assertLists(viewer, owners, filters, limit),
      ),
      { examples: [undefined, ...DUE].map((due) => [{ due }, 10]) },
    ));
}

test('merging the tallies, even twice at once, makes them fewer and changes no total', async () => {
  const rows = async () => (await server.sql('SELECT FROM task_tallies')).length;
  await Promise.all([runJob('mergeTaskTallies'), create(), runJob('mergeTaskTallies')]);
  assert.ok((await rows()) <= tasks.length + projects.length * STATUSES.length);

  for (const due of [undefined, ...DUE]) await assertLists(admin, people, { due }, 50);
  for (const project of projects) {
    const within = tasks.filter(({ projectId }) => projectId === project.id);
    assertHas(await readProject(report, project), {
      taskCount: within.length,
      tasksDone: within.filter(({ status }) => status === 'done').length,
      minutes: within.reduce((sum, { minutes }) => sum + minutes, 0),
    });
  }
});
