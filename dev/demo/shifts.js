import { addDays, instantAt, MINUTE, ms } from '@cadran/common/time.js';
import { shiftChanges } from '../../server/features/shifts/changes.js';
import { createShift } from '../../server/features/shifts/service.js';
import { ADMIN, COMPANY, PEOPLE } from './company.js';
import { request } from './requests.js';
import { addWorkingDays } from './timeline.js';

// `asked` and `from` count the member's working days from today.
const oneDay = (who, [asked, from], [newStart, newEnd], reason, verdict) => ({
  who,
  asked,
  from,
  kind: 'one_day',
  newStart,
  newEnd,
  reason,
  ...verdict,
});
const permanent = (...change) => ({ ...oneDay(...change), kind: 'permanent' });
const approved = (note) => ({ status: 'approved', note });
const rejected = (note) => ({ status: 'rejected', note });

const CHANGES = [
  permanent('jonas', [-20, -15], ['08:00', '16:30'], 'I now collect my daughter from school.', approved()),
  oneDay('camille', [-17, -13], ['07:30', '16:00'], 'I have a train to Nantes at 17:00.', approved()),
  permanent(
    'theo',
    [-12, -5],
    ['11:00', '19:30'],
    'Travaux sur ma ligne de RER.',
    rejected('Le point d’équipe est à 9 h 30. Parlons-en.'),
  ),
  oneDay(
    'camille',
    [-9, -6],
    ['12:00', '20:30'],
    'A plumber is coming in the morning.',
    rejected('The stock count is that morning. Any other day is fine.'),
  ),
  oneDay('camille', [-4, 2], ['08:00', '16:30'], 'Parents’ evening at school.', approved('No problem.')),
  permanent('maelle', [-3, 8], ['14:00', '22:00'], 'Je reprends des cours le matin.'),
  oneDay('emre', [-2, 3], ['06:00', '14:00'], 'Swapping with François, who has agreed.'),
  oneDay('karim', [-2, 4], ['06:00', '14:00'], 'To see the early team start the new line.'),
  oneDay('marie', [-1, 3], ['07:00', '15:30'], 'Audit qualité chez notre fournisseur de verre.'),
  oneDay('camille', [-1, 5], ['10:30', '19:00'], 'Dentist’s appointment at 9:00.'),
];

export function shifts(demo) {
  const { on, today, viewers, random } = demo;

  for (const { who, shift, joined } of Object.values(PEOPLE)) {
    const validFrom = addDays(today, -joined);
    on(addWorkingDays(validFrom, -1), '11:00', () =>
      createShift(viewers[ADMIN], { ...shift, validFrom, memberId: viewers[who].id }),
    );
  }

  for (const { asked, from, ...change } of CHANGES) {
    const { start, weekdays } = PEOPLE[change.who].shift;
    const atWork = instantAt(addWorkingDays(today, asked, weekdays), start, COMPANY.timeZone);
    const date = addWorkingDays(today, from, weekdays);
    request(demo, shiftChanges, ms(atWork) + random.between(30, 400) * MINUTE, { ...change, date });
  }
}
