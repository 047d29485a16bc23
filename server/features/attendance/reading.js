import { statusAt, totalHours } from '@cadran/common/attendance/entries.js';
import { literal } from 'sequelize';
import sql from 'sql-template-tag';
import { may, narrowed } from '../../core/access/policy.js';
import { allOf } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { authorityOf } from '../approvals/authority.js';
import { chosenMembers } from '../members/departments.js';
import { namesIn, peopleIn } from '../members/people.js';
import { correctionsOf } from './pendingCorrections.js';
import { datedWithin, entries, tallies, withStatus } from './policy.js';
import * as replies from './replies.js';

const people = peopleIn('attendance');

const FIELDS = Object.keys(replies.entry.shape);

export const attendanceAuthority = (viewer) => authorityOf(viewer, 'attendance');

export async function presentEntries({ viewer, covers }, rows) {
  const now = Date.now();
  const isToReview = (entry) => covers(entry.memberId) && statusAt(entry, now) === 'missed';
  const [nameOf, correctionOf] = await Promise.all([
    namesIn(viewer, rows, ['memberId', 'reviewedById']),
    correctionsOf(rows.filter(isToReview)),
  ]);
  const asks = may(viewer, 'attendance.edit');
  return rows.map((entry) => {
    const review = isToReview(entry);
    return Object.assign(pick(entry, FIELDS), {
      status: statusAt(entry, now),
      correctionId: review ? correctionOf(entry) : null,
      memberName: nameOf(entry.memberId),
      reviewedByName: nameOf(entry.reviewedById),
      offline: entry.clockInOffline || entry.clockOutOffline,
      can: {
        setHours: covers(entry.memberId),
        review,
        correct: asks && entry.memberId === viewer.id,
      },
    });
  });
}

export const presentEntry = async (authority, entry) => (await presentEntries(authority, [entry]))[0];

export const getEntry = async (viewer, id) =>
  presentEntry(await attendanceAuthority(viewer), await entries.find(viewer, id));

function summed(viewer, { from, to, status }, where) {
  const attributes = [[literal('coalesce(sum(hours), 0)'), 'hours']];
  return from || to || status
    ? entries.all(viewer, { attributes, where: allOf(where, { status: 'closed' }) })
    : tallies.all(viewer, { attributes, where });
}

/** The conditions of a list's query. */
export async function filtered(viewer, query) {
  const memberId = await chosenMembers(viewer, query);
  return allOf(
    memberId && { memberId },
    datedWithin(query),
    query.status && withStatus(query.status),
    await people.searched(viewer, query.q),
  );
}

export async function listEntries(viewer, query) {
  const reader = narrowed(viewer, 'attendance', query.scope);
  const where = await filtered(viewer, query);
  const page = await entries.page(reader, query, { where, order: ['clockIn', 'DESC'] });
  const isWhole = !query.cursor && !page.nextCursor;
  const [items, counted] = await Promise.all([
    attendanceAuthority(viewer).then((authority) => presentEntries(authority, page.items)),
    isWhole ? page.items : summed(reader, query, where),
  ]);
  return { ...page, items, totalHours: totalHours(counted) };
}

/** The missed clock-outs that the viewer may review, oldest first. */
export async function listMissed(viewer, query) {
  const authority = await attendanceAuthority(viewer);
  const where = allOf(withStatus('missed'), authority.where, await people.searched(viewer, query.q));
  const page = await entries.page(viewer, query, { where, order: ['clockIn', 'ASC'] });
  return { ...page, items: await presentEntries(authority, page.items) };
}

export async function countMissed({ viewer, covers }) {
  if (!may(viewer, 'attendance.approve')) return 0;
  const toReview = every(
    entries.shows(viewer, 'entry'),
    !covers(viewer.id) && sql`"memberId" <> ${viewer.id}`,
  );
  // Counted apart, each is one range of an index.
  const [marked, due] = [sql`status = 'missed'`, sql`status = 'open' AND deadline <= ${new Date()}`].map(
    (isMissed) =>
      sql`(SELECT count(*)::int FROM attendance_entries AS entry WHERE ${toReview} AND ${isMissed})`,
  );
  return (await rowsOf(sql`SELECT ${marked} + ${due} AS count`))[0].count;
}
