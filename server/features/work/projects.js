import { byCurrency } from '@cadran/common/expenses/totals.js';
import { fitsCurrency, inCurrency, percentage } from '@cadran/common/money.js';
import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { conflict, invalid } from '../../core/errors.js';
import { demandListed, namesIn } from '../members/people.js';
import { notify, retract } from '../notifications/service.js';
import { Project } from './models.js';
import { joined } from './news.js';
import { projects } from './policy.js';
import { totalsOf } from './tallies.js';

const FIELDS = ['id', 'name', 'description', 'status', 'currency', 'memberIds', 'createdById', 'createdAt'];

const hasExpenses = ({ expenseTotals }) => Object.keys(expenseTotals).length > 0;

function spendingOf({ spent, expenseTotals }, currency) {
  const parts = [spent, expenseTotals[currency] ?? 0].map((amount) => inCurrency(amount, currency));
  const [sum] = byCurrency(parts.map((amount) => ({ currency, amount })));
  const totals = Object.entries(expenseTotals).map(([code, amount]) => ({ currency: code, amount }));
  const otherCurrencies = byCurrency(totals.filter((total) => total.currency !== currency));
  return { spent: sum.amount, spentEntered: parts[0], spentOnExpenses: parts[1], otherCurrencies };
}

async function present(viewer, rows) {
  const totalsFor = await totalsOf(rows.map(({ id }) => id));
  const edit = may(viewer, 'projects.edit');
  return rows.map(({ budget, ...project }) => {
    const { currency } = project;
    const totals = totalsFor(project.id);
    const spending = spendingOf(project, currency);
    return {
      ...pick(project, FIELDS),
      ...totals,
      budget: budget && inCurrency(budget, currency),
      ...spending,
      budgetUse: budget > 0 ? percentage(spending.spent, budget) : null,
      progress: percentage(totals.tasksDone, totals.taskCount),
      can: { edit, delete: edit && totals.taskCount === 0 && !hasExpenses(project) },
    };
  });
}

async function presentInFull(viewer, project) {
  const people = project.memberIds.map((id) => ({ id }));
  const [[presented], nameOf] = await Promise.all([
    present(viewer, [project]),
    namesIn(viewer, people, ['id']),
  ]);
  return { ...presented, members: people.map(({ id }) => ({ id, name: nameOf(id) })) };
}

export async function listProjects(viewer, query) {
  const where = allOf(filtersOf(query, ['status']), matching(query.q, ['name']));
  const page = await projects.page(viewer, query, { where, order: ['sortName', 'ASC'] });
  return { ...page, items: await present(viewer, page.items) };
}

export const getProject = async (viewer, id) => presentInFull(viewer, await projects.find(viewer, id));

/** A project's figures count tasks that its members may not see, so they hear of it apart. */
export async function announceProjects(tasks, transaction) {
  const id = tasks.map((task) => task.projectId).filter(Boolean);
  if (id.length === 0) return;
  const attributes = ['id', 'workspaceId', 'createdById', 'memberIds'];
  for (const project of await Project.findAll({ where: { id }, attributes, transaction }))
    projects.announce(project, transaction);
}

/** Checks the input, has `write` store it, and tells those who joined. */
async function save(viewer, before, input, write, transaction) {
  for (const field of ['budget', 'spent']) {
    if (input[field] && !fitsCurrency(input[field], (before ?? viewer.workspace).currency))
      throw invalid(field, 'invalid.decimals');
  }
  const joining = (input.memberIds ?? []).filter((id) => id !== viewer.id && !before?.memberIds.includes(id));
  await demandListed(viewer, joining, 'memberIds', transaction);

  const project = await write();
  await notify(
    viewer,
    { type: joined, record: project, to: joining, params: { name: project.name } },
    transaction,
  );
  projects.announce(project, transaction, before);
  return project;
}

export async function createProject(viewer, { id, ...input }) {
  const project = await createOnce(Project, viewer, id, (record, transaction) => {
    const { currency } = viewer.workspace;
    const write = () =>
      insert(Project, { ...record, currency, memberIds: [viewer.id], ...input }, { transaction });
    return save(viewer, undefined, input, write, transaction);
  });
  return presentInFull(viewer, project);
}

export async function updateProject(viewer, id, { addMemberIds = [], removeMemberIds = [], ...fields }) {
  const project = await transact(async (transaction) => {
    const before = await projects.find(viewer, id, { transaction });
    const members = [...new Set([...(fields.memberIds ?? before.memberIds), ...addMemberIds])];
    await demandListed(
      viewer,
      removeMemberIds.filter((each) => !members.includes(each)),
      'removeMemberIds',
      transaction,
    );
    const input = { ...fields, memberIds: members.filter((each) => !removeMemberIds.includes(each)) };
    return save(viewer, before, input, () => update(Project, before, input, transaction), transaction);
  });
  return presentInFull(viewer, project);
}

/** Only one with no tasks. A project that has been worked on is marked done, and keeps its history. */
export const deleteProject = (viewer, id) =>
  transact(async (transaction) => {
    const project = await projects.find(viewer, id, { transaction, lock: true });
    if ((await totalsOf([id], transaction))(id).taskCount > 0) throw conflict('project_has_tasks');
    if (hasExpenses(project)) throw conflict('project_has_expenses');
    await Project.destroy({ where: { id }, transaction });
    await retract(projects, [id], transaction);
    projects.announce(project, transaction);
  });
