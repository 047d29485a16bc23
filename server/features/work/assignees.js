import { Op } from 'sequelize';
import { reach, reaches, sees } from '../../core/access/policy.js';
import { invalid } from '../../core/errors.js';
import { accessOf, demandColleagues, demandReaders, listColleagues } from '../members/people.js';
import { projects, tasks } from './policy.js';

/** With the scope `team`, tasks also go to the members of one's own projects. */
async function projectMatesOf(viewer, transaction) {
  if (viewer.permissions.tasks.scope !== 'team') return [];
  const where = { [Op.or]: { createdById: viewer.id, memberIds: { [Op.contains]: [viewer.id] } } };
  const own = await projects.all(viewer, { where, attributes: ['memberIds'], transaction });
  return own.flatMap((project) => project.memberIds);
}

export async function demandAssignable(viewer, memberId, transaction) {
  if (memberId === viewer.id) return;
  const isInReach =
    reaches(viewer, 'tasks', memberId) || (await projectMatesOf(viewer, transaction)).includes(memberId);
  if (!isInReach) throw invalid('assigneeId', 'invalid.assignee');
  await demandColleagues(viewer, [memberId], 'assigneeId', transaction);
  await demandReaders(viewer, [memberId], 'tasks', 'assigneeId', transaction);
}

/** Whether a member is active, and has this task in their scope. */
export async function stillSees({ workspace }, memberId, task, transaction) {
  const about = { workspaceId: workspace.id, module: 'tasks', ownerIds: tasks.ownersOf(task) };
  return (await accessOf(workspace, [memberId], transaction)).some((member) => sees(member, about));
}

export async function listAssignees(viewer, query) {
  const ids = reach(viewer, 'tasks');
  return listColleagues(viewer, query, ids && [...new Set([...ids, ...(await projectMatesOf(viewer))])]);
}
