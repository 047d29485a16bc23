import { abilities, boolean, count, date, id, shape, time } from '../../core/http/replies.js';
import { person } from '../members/replies.js';

export const shiftPattern = shape({
  memberId: id,
  start: time,
  end: time,
  weekdays: count.array(),
  validFrom: date,
  validTo: date.nullable(),
  oneDay: boolean().describe('Overrides the regular shift on its one date.'),
});

export const shift = shiftPattern.extend({ id, can: abilities('edit') });
export const rosterRow = person.extend({ shifts: shift.array() });
