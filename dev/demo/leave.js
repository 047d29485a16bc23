import { randomUUID } from 'node:crypto';
import { costOf } from '@cadran/common/leave/days.js';
import { addDays, datesBetween, instantAt, ms } from '@cadran/common/time.js';
import { decide } from '../../server/features/approvals/service.js';
import { adjustBalance } from '../../server/features/leave/balances.js';
import { addHoliday } from '../../server/features/leave/holidays.js';
import {
  askForLeave,
  cancelLeave,
  leaveRequests,
  recordLeave,
} from '../../server/features/leave/requests.js';
import { updateWorkspace } from '../../server/features/workspace/service.js';
import { ADMIN, COMPANY, HISTORY_DAYS, PEOPLE } from './company.js';
import { work } from './punches.js';
import { nextMorning } from './requests.js';
import { addWorkingDays } from './timeline.js';

const HOLIDAYS = {
  '01-01': 'Jour de l’an',
  '05-01': 'Fête du Travail',
  '05-08': 'Victoire 1945',
  '07-14': 'Fête nationale',
  '08-15': 'Assomption',
  '11-01': 'Toussaint',
  '11-11': 'Armistice 1918',
  '12-25': 'Noël',
};

// Each is `[who, asked, first day, last day, the rest]`, in working days from today.
const LEAVE = [
  ['camille', -26, -21, -19, { status: 'approved', reason: 'A long weekend in Lisbon.' }],
  [
    'camille',
    -16,
    -11,
    -10,
    { status: 'rejected', note: 'The hotel order ships that week. Any later one is fine.' },
  ],
  ['camille', -14, 20, 21, { status: 'approved', cancelled: 'The wedding has been put off.' }],
  ['camille', -8, -4, -4, { status: 'approved', half: 'am', works: ['13:12', '17:36'] }],
  ['camille', -7, 8, 10, { status: 'approved' }],
  ['camille', -1, 25, 29, { reason: 'Skiing with the children.' }],
  ['marie', -12, 23, 27, { status: 'approved', reason: 'Vacances en famille.' }],
  ['theo', -2, 28, 32, {}],
  ['maelle', -1, -1, 1, { type: 'sick', recorded: true, reason: 'A appelé ce matin : grippe.' }],
  ['priya', -10, 3, 4, { status: 'approved', type: 'unpaid', reason: 'Moving house.' }],
  ['lukasz', -15, 6, 12, { status: 'approved' }],
  ['karim', -9, 15, 16, { status: 'approved' }],
  ['jonas', -18, -2, 4, { status: 'approved' }],
  ['sofia', -6, 5, 5, { status: 'approved', half: 'pm' }],
  ['aicha', -2, 14, 18, { reason: 'Visite à Dakar.' }],
];

function tell(demo, [who, asked, first, last, story], holidays) {
  const { on, today, viewers } = demo;
  const { status, note, cancelled, recorded, works, ...given } = story;
  const [askedOn, start, end] = [asked, first, last].map((days) => addWorkingDays(today, days));
  const input = { id: randomUUID(), type: 'annual', start, end, ...given };
  const at = (date, time) => ms(instantAt(date, time, COMPANY.timeZone));
  if (costOf(input, holidays).length === 0) return;

  if (works && !demo.scripted.has(`${who} ${start}`))
    work(demo, who, { from: at(start, works[0]), to: at(start, works[1]) });
  for (const date of datesBetween(start, end)) demo.scripted.add(`${who} ${date}`);

  on(askedOn, '09:40', () =>
    recorded
      ? recordLeave(viewers[PEOPLE[who].manager], { ...input, memberId: viewers[who].id })
      : askForLeave(viewers[who], input),
  );
  if (status)
    nextMorning(demo, who, at(askedOn, '09:40'), (manager) =>
      decide(manager, leaveRequests, input.id, { status, note }),
    );
  if (cancelled)
    on(addWorkingDays(askedOn, 5), '14:10', () => cancelLeave(viewers[who], input.id, { note: cancelled }));
}

export function leave(demo) {
  const { on, today, viewers } = demo;
  const year = Number(today.slice(0, 4));
  const holidays = [year - 1, year, year + 1].flatMap((each) =>
    Object.entries(HOLIDAYS).map(([day, name]) => ({ date: `${each}-${day}`, name })),
  );
  // Only those who keep the workshop going work on a holiday.
  for (const { who } of Object.values(PEOPLE).filter(({ steady }) => !steady))
    for (const { date } of holidays) demo.scripted.add(`${who} ${date}`);

  on(addDays(today, -HISTORY_DAYS), '09:15', async () => {
    await updateWorkspace(viewers[ADMIN], { carryOverCap: '5' });
    for (const holiday of holidays) await addHoliday(viewers[ADMIN], holiday);
  });
  on(addWorkingDays(today, -3), '11:20', () =>
    adjustBalance(
      viewers[ADMIN],
      { memberId: viewers.camille.id, type: 'annual' },
      { daysTotal: '32', reason: 'Ten years at Valmont.' },
    ),
  );
  for (const story of LEAVE) tell(demo, story, holidays);
}
