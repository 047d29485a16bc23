import { OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { literal, Op } from 'sequelize';
import { update, updateAll } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { Project, Task, TimeEntry } from './models.js';
import { projects, tasks } from './policy.js';
import { stopTimerOf } from './timer.js';

const openTasksOf = ({ id }) => ({ assigneeId: id, status: OPEN_STATUSES });
// Spelt as the partial index has it.
const GIVEN = literal('"assigneeId" IS DISTINCT FROM "createdById"');
const givenBy = ({ id }) => ({ createdById: id, status: OPEN_STATUSES, [Op.and]: GIVEN });
const projectsRunBy = ({ id }) => ({ createdById: id, status: { [Op.ne]: 'done' } });

/** Puts the heir in a `column` of some tasks, in place of the leaver whom `where` names there. */
async function passOn(where, column, heir, transaction) {
  for (const task of await updateAll(Task, where, { [column]: heir.id }, transaction))
    tasks.announce(task, transaction, { ...task, [column]: where[column] });
}

defineHolding({
  name: 'timer',
  count: ({ id }, transaction) => TimeEntry.count({ where: { memberId: id, end: null }, transaction }),
  end: (viewer, leaver, transaction) => stopTimerOf(leaver.id, transaction),
});

// Whoever gave a task sees it, and hears of it, whichever team its assignee is in.
defineHolding({
  name: 'givenTasks',
  need: 'tasks.edit',
  count: (leaver, transaction) => Task.count({ where: givenBy(leaver), transaction }),
  handOver: (viewer, leaver, heir, transaction) => passOn(givenBy(leaver), 'createdById', heir, transaction),
});

defineHolding({
  name: 'tasks',
  need: 'tasks.edit',
  count: (leaver, transaction) => Task.count({ where: openTasksOf(leaver), transaction }),
  async handOver(viewer, leaver, heir, transaction) {
    await passOn({ ...openTasksOf(leaver), createdById: leaver.id }, 'createdById', heir, transaction);
    await passOn(openTasksOf(leaver), 'assigneeId', heir, transaction);
  },
});

defineHolding({
  name: 'projects',
  need: 'projects.read',
  count: (leaver, transaction) => Project.count({ where: projectsRunBy(leaver), transaction }),
  async handOver(viewer, leaver, heir, transaction) {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    for (const before of await Project.findAll({ where: projectsRunBy(leaver), transaction, lock })) {
      const changes = { createdById: heir.id, memberIds: [...new Set([...before.memberIds, heir.id])] };
      projects.announce(await update(Project, before, changes, transaction), transaction, before);
    }
  },
});
