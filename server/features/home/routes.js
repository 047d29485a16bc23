import { count, shape } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { countApprovals } from '../approvals/reading.js';
import { day, sheet } from '../attendance/replies.js';
import { attendanceAtHome } from '../attendance/timesheets.js';
import { me } from '../auth/replies.js';
import { presentMe } from '../auth/viewer.js';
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
  notifications: unread,
  signInChanges: signInChange.array(),
});

async function homeOf(viewer) {
  const [attendance, work, meetings, pendingApprovals, notifications, signInChanges] = await Promise.all([
    attendanceAtHome(viewer),
    workAtHome(viewer),
    meetingsAtHome(viewer),
    countApprovals(viewer),
    unreadAtHome(viewer),
    signInChangesAtHome(viewer),
  ]);
  return {
    me: presentMe(viewer),
    attendance,
    work,
    meetings,
    pendingApprovals,
    notifications,
    signInChanges,
  };
}

export const routes = [
  route('GET /home', { summary: 'All that Home shows', reply: home, handle: ({ viewer }) => homeOf(viewer) }),
];
