import { OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { Op } from 'sequelize';
import { update, updateAll } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { Project, Task, TimeEntry } from './models.js';
import { projects, tasks } from './policy.js';
import { stopTimerOf } from './timer.js';

const openTasksOf = ({ id }) => ({ assigneeId: id, status: OPEN_STATUSES });
const projectsRunBy = ({ id }) => ({ createdById: id, status: { [Op.ne]: 'done' } });

defineHolding({
  name: 'timer',
  count: ({ id }, transaction) => TimeEntry.count({ where: { memberId: id, end: null }, transaction }),
  end: (viewer, leaver, transaction) => stopTimerOf(leaver.id, transaction),
});

defineHolding({
  name: 'tasks',
  need: 'tasks.edit',
  count: (leaver, transaction) => Task.count({ where: openTasksOf(leaver), transaction }),
  async handOver(viewer, leaver, heir, transaction) {
    for (const task of await updateAll(Task, openTasksOf(leaver), { assigneeId: heir.id }, transaction))
      tasks.announce(task, transaction, { ...task, assigneeId: leaver.id });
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
