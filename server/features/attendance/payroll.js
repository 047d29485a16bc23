import { payrollOf } from '@cadran/common/attendance/payroll.js';
import { dateIn } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { reaches } from '../../core/access/policy.js';
import { allOf } from '../../core/database/lists.js';
import { indexBy } from '../../core/database/records.js';
import { pendingLeaveOf } from '../leave/calendar.js';
import { BY_NAME, peopleIn } from '../members/people.js';
import { shiftChanges } from '../shifts/changes.js';
import { corrections } from './corrections.js';
import { BRIEF, loadSheets, untilLeaving } from './timesheets.js';

// Few enough that other requests don't wait while their days are worked out.
const MEMBERS_AT_ONCE = 50;

const people = peopleIn('attendance').policy;

async function pendingCorrections(viewer, memberId) {
  const attributes = ['memberId', 'entryId', 'clockIn', 'previousClockIn'];
  const where = { memberId, status: 'pending' };
  return indexBy(await corrections.policy.all(viewer, { attributes, where }), 'memberId');
}

/** The requests for leave, or for a single day's hours, whose approval would change what these dates count. */
async function undecidedWithin(viewer, memberId, { from, to }) {
  const where = { memberId, status: 'pending', kind: 'one_day', date: { [Op.between]: [from, to] } };
  const found = await Promise.all([
    pendingLeaveOf(memberId, { from, to }),
    shiftChanges.policy.all(viewer, { attributes: ['memberId', ['date', 'start']], where }),
  ]);
  return indexBy(found.flat(), 'memberId');
}

/** A row for each member in scope who was in the company on any of these dates, or has anything in them. */
export async function* payrollRows(viewer, { from, to, memberId, department }) {
  const { timeZone } = viewer.workspace;
  const now = Date.now();
  const members = await people.all(viewer, {
    attributes: ['id', 'name', 'email', 'department', 'createdAt', 'deactivatedAt'],
    where: allOf(memberId && { id: memberId }, department && { department }),
    order: [BY_NAME, 'id'],
  });

  while (members.length > 0) {
    const batch = members.splice(0, MEMBERS_AT_ONCE);
    const ids = batch.map(({ id }) => id);
    const [sheetOf, pendingOf, undecidedOf] = await Promise.all([
      loadSheets(viewer, ids, { from, to }, ['id', ...BRIEF]),
      pendingCorrections(viewer, ids),
      undecidedWithin(viewer, ids, { from, to }),
    ]);
    for (const member of batch) {
      const left = member.deactivatedAt && dateIn(member.deactivatedAt, timeZone);
      const sheet = {
        ...untilLeaving(sheetOf(member.id), member, timeZone),
        corrections: pendingOf(member.id),
      };
      const { leaveByType, ...figures } = payrollOf(sheet, { from, to, left }, timeZone, now);
      const belonged = dateIn(member.createdAt, timeZone) <= to && !(left && left < from);
      if (!belonged && sheet.entries.length === 0 && figures.leave === 0 && figures.unreviewed === 0)
        continue;
      const undecided = undecidedOf(member.id).filter(({ start }) => !(left && start > left)).length;
      yield {
        ...{ ...figures, name: member.name, department: member.department, left },
        ...(reaches(viewer, 'directory', member.id) && { email: member.email }),
        ...(reaches(viewer, 'leave', member.id) && { ...leaveByType, undecided }),
      };
    }
  }
}
