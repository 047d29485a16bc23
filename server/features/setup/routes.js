import { boolean, shape } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { hasHolidays } from '../leave/holidays.js';
import { hasColleague } from '../members/newcomers.js';
import { hasShifts } from '../shifts/service.js';

async function stepsOf(viewer) {
  const [members, signIns, shifts, holidays] = await Promise.all([
    hasColleague(viewer),
    hasColleague(viewer, { hasSignedIn: true }),
    hasShifts(viewer),
    hasHolidays(viewer),
  ]);
  return { members, signIns, shifts, holidays, billing: Boolean(viewer.workspace.sellerAddress) };
}

const done = boolean();

export const routes = [
  route('GET /setup', {
    summary: "Which of a new workspace's first steps are done",
    need: 'workspace.read',
    reply: shape({ members: done, signIns: done, shifts: done, holidays: done, billing: done }),
    handle: ({ viewer }) => stepsOf(viewer),
  }),
];
