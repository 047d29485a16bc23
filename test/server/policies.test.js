import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCOPES } from '@cadran/common/permissions.js';
import sql, { raw } from 'sql-template-tag';
import { sees } from '../../server/core/access/policy.js';
import { rowsOf } from '../../server/core/database/statements.js';
import { projects, tasks } from '../../server/features/work/policy.js';
import { createCompany } from '../support/company.js';
import { fc } from '../support/properties.js';
import { serverForFile } from '../support/server.js';
import { addProject, addTask, editTask } from '../support/work.js';

const server = await serverForFile({ mail: false });
const records = { tasks: [], projects: [] };

/** Makes a task and a project from each person to each, and gives the people. */
async function everyPairing() {
  const { admin, manager, report, outsider, workspace } = await createCompany(server);
  await admin.api.put('/permissions/employee/projects', { canEdit: true });
  const workspaceId = workspace.id;
  const people = [admin, manager, report, outsider];
  for (const from of people) {
    for (const to of people) {
      const task = await editTask(admin, await addTask(from, 'Task'), { assigneeId: to.id });
      records.tasks.push({ ...task, workspaceId });
      records.projects.push({ ...(await addProject(from, from === to ? [] : [to, outsider])), workspaceId });
    }
  }
  return people.map(({ id }) => ({ id, workspaceId }));
}

const [people] = [await everyPairing(), await everyPairing()];

const viewers = fc
  .tuple(fc.shuffledSubarray(people, { minLength: 1 }), fc.constantFrom(...SCOPES))
  .map(([[self, ...reports], scope]) => ({
    ...self,
    reportIds: reports.map(({ id }) => id),
    permissions: { tasks: { scope }, projects: { scope } },
  }));

const READINGS = {
  where: (policy, viewer) => policy.all(viewer, {}),
  shows: (policy, viewer) =>
    rowsOf(sql`SELECT id FROM ${raw(policy.module)} AS shown WHERE ${policy.shows(viewer, 'shown')}`),
  byOwner: (policy, viewer) =>
    rowsOf(policy.byOwner(viewer, (owned) => sql`SELECT id FROM ${raw(policy.module)} WHERE ${owned}`)),
};

const sortedIds = (rows) => rows.map(({ id }) => id).sort();

for (const [policy, readings] of [
  [tasks, ['where', 'shows', 'byOwner']],
  [projects, ['where', 'shows']],
]) {
  const { module } = policy;
  for (const reading of readings) {
    test(`${reading} gives, once each, the ${module} of which a viewer would hear`, () =>
      fc.assert(
        fc.asyncProperty(viewers, async (viewer) => {
          const heard = records[module].filter((record) =>
            sees(viewer, { ...record, module, ownerIds: policy.ownersOf(record) }),
          );
          assert.deepEqual(sortedIds(await READINGS[reading](policy, viewer)), sortedIds(heard));
        }),
      ));
  }
}
