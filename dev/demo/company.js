// Valmont makes lamps. Its workshop never stops, so someone is at work at any hour of any day.
import { WORKING_WEEK } from '@cadran/common/attendance/shifts.js';

export const COMPANY = { name: 'Valmont', currency: 'EUR', timeZone: 'Europe/Paris' };
export const HISTORY_DAYS = 42;

/** Every member has this password. */
export const PASSWORD = 'cadran-demo';
export const ADMIN = 'helene';
export const LOGINS = ['camille', 'karim', 'sofia', ADMIN];

export const emailOf = (who) => `${who}@valmont.example`;

export const SHIFTS = {
  office: { start: '09:00', end: '17:30', weekdays: WORKING_WEEK },
  early: { start: '06:00', end: '14:00', weekdays: WORKING_WEEK },
  late: { start: '14:00', end: '22:00', weekdays: WORKING_WEEK },
  night: { start: '22:00', end: '06:00', weekdays: WORKING_WEEK },
  weekend: { start: '06:00', end: '18:00', weekdays: [6, 7] },
  weekendNight: { start: '18:00', end: '06:00', weekdays: [6, 7] },
  showroom: { start: '10:00', end: '18:30', weekdays: [2, 3, 4, 5, 6] },
  mornings: { start: '08:30', end: '12:30', weekdays: WORKING_WEEK },
  threeDays: { start: '09:00', end: '16:30', weekdays: [1, 2, 4] },
};

// Each is `[name, shift, manager, traits]`. `joined` and `left` are in days ago; routine.js reads the habits.
const DEPARTMENTS = {
  Administration: {
    helene: ['Hélène Marchand', 'office', null, { role: 'admin', steady: true }],
    aicha: ['Aïcha Diallo', 'office', 'helene', { lunch: true }],
    benoit: ['Benoît Lefèvre', 'mornings', 'helene'],
  },
  Production: {
    karim: ['Karim Benali', 'office', 'helene', { role: 'manager', steady: true }],
    camille: ['Camille Roux', 'office', 'karim', { lunch: true }],
    marie: ['Marie-Clémentine de La Rochefoucauld-Montbazon', 'office', 'karim', { lunch: true }],
    theo: ['Théo Garnier', 'office', 'karim', { oftenLate: true }],
    priya: ['Priya Raman', 'office', 'karim'],
    joao: ['João Gonçalves', 'early', 'karim', { steady: true }],
    maelle: ['Maëlle Le Goff', 'early', 'karim'],
    lukasz: ['Łukasz Wójcik', 'late', 'karim', { steady: true }],
    ines: ['Inès Haddad', 'late', 'karim', { oftenLate: true }],
    moussa: ['Moussa Traoré', 'night', 'karim', { steady: true }],
    lan: ['Nguyễn Thị Lan', 'weekend', 'karim', { steady: true }],
    gael: ['Gaël Perrin', 'weekendNight', 'karim', { steady: true }],
  },
  Logistics: {
    ingrid: ['Ingrid Sørensen', 'office', 'helene', { role: 'manager' }],
    francois: ['François Petit', 'early', 'ingrid', { poorSignal: true }],
    emre: ['Emre Yılmaz', 'late', 'ingrid', { poorSignal: true }],
    fatou: ['Fatou N’Diaye', 'night', 'ingrid'],
    remi: ['Rémi Chevalier', 'early', 'ingrid', { left: 16 }],
  },
  Sales: {
    olivier: ['Olivier Dubois', 'office', 'helene', { role: 'manager', lunch: true }],
    siobhan: ['Siobhán O’Connor', 'office', 'olivier', { poorSignal: true }],
    mateo: ['Mateo Ibáñez', 'showroom', 'olivier', { oftenLate: true }],
    chloe: ['Chloé Martin', 'showroom', 'olivier'],
    zoe: ['Zoé Lambert', 'office', 'olivier', { joined: 9, lunch: true }],
  },
  Design: {
    yuki: ['Yuki Tanaka', 'office', 'helene', { role: 'manager' }],
    elodie: ['Élodie Faure', 'threeDays', 'yuki'],
    jonas: ['Jonas Müller', 'office', 'yuki'],
  },
  Finance: {
    sofia: ['Sofia Moretti', 'office', 'helene', { role: 'finance', lunch: true }],
    wei: ['Wei Chen', 'threeDays', 'helene'],
  },
};

/** Everyone by their short name, each manager before their reports. */
export const PEOPLE = Object.fromEntries(
  Object.entries(DEPARTMENTS).flatMap(([department, people]) =>
    Object.entries(people).map(([who, [name, shift, manager, traits]]) => [
      who,
      {
        who,
        name,
        department,
        manager,
        shift: SHIFTS[shift],
        role: 'employee',
        joined: HISTORY_DAYS,
        ...traits,
      },
    ]),
  ),
);
