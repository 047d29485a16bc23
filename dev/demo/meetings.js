import { randomUUID } from 'node:crypto';
import { instantAt, iso } from '@cadran/common/time.js';
import { answerMeeting, cancelMeeting, createMeeting } from '../../server/features/meetings/service.js';
import { COMPANY } from './company.js';
import { addWorkingDays } from './timeline.js';

const PLANNING = {
  by: 'karim',
  hours: ['16:00', '16:30'],
  title: 'Workshop planning',
  place: 'Planning desk',
  description: 'Orders of the week, late parts, and who takes the test bench.',
};

// `inDays` counts working days, and `invited` gives each invitee's answer.
const MEETINGS = [
  { ...PLANNING, inDays: -5, invited: { camille: 'yes', helene: 'no' } },
  { ...PLANNING, inDays: 0, invited: { camille: 'yes', helene: 'yes', sofia: 'no' } },
  {
    ...{ by: 'sofia', inDays: 1, hours: ['10:00', '11:00'], title: 'Clôture du mois' },
    link: 'https://meet.valmont.example/cloture',
    invited: { helene: 'yes', karim: null },
  },
  {
    ...{ by: 'camille', inDays: 2, hours: ['14:00', '14:30'], title: 'Brass supplier’s visit' },
    place: 'Showroom',
    invited: { karim: 'no' },
    cancelled: true,
  },
  {
    ...{ by: 'helene', inDays: 4, hours: ['11:00', '12:00'], title: 'Quarterly review' },
    place: 'Showroom',
    link: 'https://meet.valmont.example/review',
    description: 'Sales, the spring catalogue and hiring.',
    invited: { karim: 'yes', sofia: 'no', camille: null },
  },
];

export function meetings({ on, today, viewers }) {
  for (const { by, inDays, hours, invited, cancelled, ...fields } of MEETINGS) {
    const id = randomUUID();
    const calledOn = addWorkingDays(today, Math.min(inDays, 0) - 2);
    const [start, end] = hours.map((time) =>
      iso(instantAt(addWorkingDays(today, inDays), time, COMPANY.timeZone)),
    );
    on(calledOn, '09:15', () => {
      const inviteeIds = Object.keys(invited).map((who) => viewers[who].id);
      return createMeeting(viewers[by], { ...fields, id, start, end, inviteeIds });
    });
    for (const [who, answer] of Object.entries(invited))
      if (answer) on(calledOn, '11:05', () => answerMeeting(viewers[who], id, { answer }));
    if (cancelled) on(calledOn, '15:30', () => cancelMeeting(viewers[by], id));
  }
}
