import { count, shape } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { countApprovals } from '../approvals/reading.js';
import { day, sheet } from '../attendance/replies.js';
import { attendanceAtHome } from '../attendance/timesheets.js';
import { me } from '../auth/replies.js';
import { presentMe } from '../auth/viewer.js';

const home = shape({
  me,
  attendance: sheet.extend({ today: day, missedCount: count }).nullable(),
  pendingApprovals: count,
});

async function homeOf(viewer) {
  const [attendance, pendingApprovals] = await Promise.all([
    attendanceAtHome(viewer),
    countApprovals(viewer),
  ]);
  return { me: presentMe(viewer), attendance, pendingApprovals };
}

export const routes = [
  route('GET /home', { summary: 'All that Home shows', reply: home, handle: ({ viewer }) => homeOf(viewer) }),
];
