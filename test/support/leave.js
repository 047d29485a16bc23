import { isWeekday } from '@cadran/common/leave/days.js';
import { addDays, dateIn, datesBetween } from '@cadran/common/time.js';

export const askForLeave = ({ api }, start, end = start, more) =>
  api.post('/leave/requests', { type: 'annual', start, end, ...more });

export const approve = ({ api }, { id }) => api.post(`/leave/requests/${id}/approve`);
export const cancel = ({ api }, { id }, body) => api.post(`/leave/requests/${id}/cancel`, body);

/** Leave that a company's `report` has asked for and their manager has approved. */
export const takeLeave = async ({ manager, report }, ...leave) =>
  approve(manager, await askForLeave(report, ...leave));

export const addHoliday = ({ admin }, date, name = 'Founders’ Day') =>
  admin.api.post('/holidays', { date, name });

export const setTotal = ({ admin }, member, daysTotal, type = 'annual') =>
  admin.api.put(`/leave/balances/${member.id}/${type}`, { daysTotal, reason: 'As agreed' });

export const balanceOf = async ({ api }, type = 'annual') =>
  (await api.get('/leave/balances')).items.find((balance) => balance.type === type);

/** A member's `[total, used]`, as numbers. */
export async function figuresOf(member, type) {
  const { daysTotal, daysUsed } = await balanceOf(member, type);
  return [Number(daysTotal), Number(daysUsed)];
}

/** For the showcase: a holiday, the administrator's approved leave, and a request that waits for them. */
export async function giveLeave(company) {
  const { admin, report, workspace } = company;
  const inDays = (days) => addDays(dateIn(Date.now(), workspace.timeZone), days);
  await addHoliday(company, inDays(10));
  await approve(admin, await askForLeave(admin, inDays(8), inDays(12)));
  await askForLeave(report, inDays(0), inDays(3));
}

const HALF_DAYS = datesBetween('2027-06-17', '2029-12-31')
  .filter(isWeekday)
  .flatMap((date) => ['am', 'pm'].map((half) => ({ start: date, end: date, halfDay: true, half })));
const SPARE_DATES = datesBetween('2030-01-01', '2035-12-31');
const halvesUsed = new Map();

/** Never the same half day twice for a member, and little enough for their balances to last. */
function nextHalfDay({ id }) {
  const used = halvesUsed.get(id) ?? 0;
  halvesUsed.set(id, used + 1);
  return { ...HALF_DAYS[used], type: used % 2 ? 'unpaid' : 'annual' };
}

// Everyone sees a holiday, so its name is no member's.
const nextHoliday = () => ({ date: SPARE_DATES.shift(), name: 'Founders’ Day' });

/** For the guards: see inputs.js. */
export const LEAVE_EXAMPLES = {
  'POST /leave/requests': nextHalfDay,
  'POST /leave/records': nextHalfDay,
  'PUT /leave/balances/:memberId/:type': ({ id }) => ({ daysTotal: String(500 + (halvesUsed.get(id) ?? 0)) }),
  'POST /holidays': nextHoliday,
  'PATCH /holidays/:id': nextHoliday,
};
