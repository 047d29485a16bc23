// Whom a viewer's reports can be about.
import { startOfDay } from '@cadran/common/reports/periods.js';
import { literal, Op } from 'sequelize';
import { peopleIn, presentPerson } from '../members/people.js';

export const people = peopleIn('reports');

export async function listMembers(viewer, { from, ...query }) {
  const page = await people.page(viewer, query, {
    since: from && startOfDay(from, viewer.workspace.timeZone),
  });
  return { ...page, items: page.items.map(presentPerson) };
}

export async function listDepartments(viewer) {
  const rows = await people.policy.all(viewer, {
    attributes: ['department'],
    where: { department: { [Op.ne]: '' } },
    group: ['department'],
    order: literal('folded(department)'),
  });
  return { departments: rows.map(({ department }) => department) };
}
