import { count, shape } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { countApprovals } from '../approvals/reading.js';
import { day, sheet } from '../attendance/replies.js';
import { attendanceAtHome } from '../attendance/timesheets.js';
import { me } from '../auth/replies.js';
import { presentMe } from '../auth/viewer.js';
import { countToReimburse } from '../expenses/reading.js';
import { countOverdue } from '../invoices/reading.js';
import { meetingsAtHome } from '../meetings/reading.js';
import { meetingAtHome } from '../meetings/replies.js';
import { signInChange } from '../members/replies.js';
import { signInChangesAtHome } from '../members/signInChanges.js';
import { unreadAtHome } from '../notifications/reading.js';
import { unread } from '../notifications/replies.js';
import { workAtHome } from '../work/atHome.js';
import { atHome as workReply } from '../work/replies.js';

const home = shape({
  me,
  attendance: sheet.extend({ today: day, missedCount: count }).nullable(),
  work: workReply.nullable(),
  meetings: meetingAtHome.array().nullable(),
  pendingApprovals: count,
  toReimburse: count.describe('Counting stops at 100.'),
  overdueInvoices: count.describe('Counting stops at 100.'),
  notifications: unread,
  signInChanges: signInChange.array(),
});

const PARTS = {
  me: presentMe,
  attendance: attendanceAtHome,
  work: workAtHome,
  meetings: meetingsAtHome,
  pendingApprovals: countApprovals,
  toReimburse: countToReimburse,
  overdueInvoices: countOverdue,
  notifications: unreadAtHome,
  signInChanges: signInChangesAtHome,
};

const homeOf = async (viewer) =>
  Object.fromEntries(
    await Promise.all(Object.entries(PARTS).map(async ([name, read]) => [name, await read(viewer)])),
  );

export const routes = [
  route('GET /home', { summary: 'All that Home shows', reply: home, handle: ({ viewer }) => homeOf(viewer) }),
];
