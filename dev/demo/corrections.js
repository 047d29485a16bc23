import { iso } from '@cadran/common/time.js';
import { corrections as correctionType } from '../../server/features/attendance/corrections.js';
import { takeDay, work } from './punches.js';
import { request } from './requests.js';

// `punched` and `asked` are in minutes after the shift's start and after its end. Null keeps what was punched.
const CORRECTIONS = [
  {
    who: 'camille',
    daysBack: 1,
    punched: [52, 6],
    asked: [0, null],
    reason: 'I went straight to a delivery and clocked in afterwards.',
  },
  { who: 'maelle', daysBack: 2, asked: [0, 5], reason: 'Téléphone oublié à la maison.' },
  {
    who: 'marie',
    daysBack: 3,
    punched: [-5, -150],
    asked: [null, 20],
    reason:
      'J’ai pointé la sortie par erreur en montrant l’application à une collègue. Je suis restée à l’atelier jusqu’à la fin du contrôle des abat-jour.',
  },
  {
    who: 'siobhan',
    daysBack: 2,
    punched: [135, 10],
    asked: [-30, null],
    reason: 'Breakfast meeting at a client’s hotel.',
  },
  {
    who: 'camille',
    daysBack: 10,
    punched: [-2, 1],
    asked: [null, 60],
    reason: 'Called back to help load a late lorry.',
    status: 'approved',
    note: 'Thank you for staying.',
  },
  { who: 'lukasz', daysBack: 15, asked: [0, 0], reason: 'My battery was flat.', status: 'approved' },
  {
    who: 'theo',
    daysBack: 6,
    punched: [38, 4],
    asked: [0, null],
    reason: 'Je lisais mes e-mails dans le train.',
    status: 'rejected',
    note: 'Le trajet ne compte pas dans les heures.',
  },
];

export function corrections(demo) {
  for (const { daysBack, punched, asked, ...correction } of CORRECTIONS) {
    const { start, end } = takeDay(demo, correction.who, daysBack);
    const entryId = punched && work(demo, correction.who, { from: start(punched[0]), to: end(punched[1]) });
    const [clockIn, clockOut] = [start, end].map((at, side) =>
      asked[side] === null ? null : iso(at(asked[side])),
    );
    const askedAt = end(demo.random.between(65, 110));
    request(demo, correctionType, askedAt, { ...correction, entryId, clockIn, clockOut });
  }
}
