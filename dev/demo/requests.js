import { randomUUID } from 'node:crypto';
import { dateIn } from '@cadran/common/time.js';
import { decide, makeRequest } from '../../server/features/approvals/service.js';
import { COMPANY, PEOPLE } from './company.js';
import { addWorkingDays } from './timeline.js';

/** Has someone's manager act on the working morning after `instant`. */
export function nextMorning(demo, who, instant, act) {
  const date = addWorkingDays(dateIn(instant, COMPANY.timeZone), 1);
  demo.on(date, `09:${demo.random.between(10, 59)}`, () => act(demo.viewers[PEOPLE[who].manager]));
}

/** A request of any type, made at `instant`. With a `status`, the manager then decides it. */
export function request(demo, type, instant, { who, status, note, ...input }) {
  const id = randomUUID();
  demo.at(instant, () => makeRequest(demo.viewers[who], type, { id, ...input }));
  if (status) nextMorning(demo, who, instant, (manager) => decide(manager, type, id, { status, note }));
}
