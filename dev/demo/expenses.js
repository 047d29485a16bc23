import { randomUUID } from 'node:crypto';
import { addDays, datesBetween } from '@cadran/common/time.js';
import sharp from 'sharp';
import { decide } from '../../server/features/approvals/service.js';
import { makeDueDrafts } from '../../server/features/expenses/recurrences.js';
import { reimburse } from '../../server/features/expenses/reimbursements.js';
import { expenseRequests } from '../../server/features/expenses/requests.js';
import { createExpense } from '../../server/features/expenses/service.js';
import { listProjects } from '../../server/features/work/projects.js';
import { HISTORY_DAYS, PEOPLE } from './company.js';
import { addWorkingDays } from './timeline.js';
import { uploaded } from './uploads.js';

// Each is `[who, working days ago, amount, category, reason, more]`. One with a `shop` has a receipt.
const EXPENSES = [
  [
    'camille',
    26,
    '44.40',
    'travel',
    'Half of the tram pass',
    { shop: 'Tramways de Valmont', recurrence: 'monthly', ends: 'reimbursed' },
  ],
  [
    'camille',
    14,
    '63.90',
    'supplies',
    'Brass polish and cloths',
    { shop: 'Droguerie Perrin', project: 'Belvédère', ends: 'reimbursed' },
  ],
  [
    'camille',
    7,
    '118.00',
    'travel',
    'Train to Annecy, to measure the lobby',
    { shop: 'Gare de Valmont', project: 'Belvédère', ends: 'approved' },
  ],
  ['camille', 4, '27.50', 'meals', 'Lunch on site', { ends: 'rejected', note: 'Please add the receipt.' }],
  ['camille', 1, '36.80', 'supplies', 'Linen samples', { shop: 'Tissus Moreau', project: 'Aurore' }],
  ['theo', 2, '54.20', 'supplies', 'Pannes de fer à souder', { shop: 'Électro Comptoir' }],
  [
    'karim',
    6,
    '86.00',
    'meals',
    'Lunch with the glass supplier',
    { shop: 'Le Petit Zinc', ends: 'approved' },
  ],
  [
    'siobhan',
    5,
    '245.00',
    'lodging',
    'One night in Geneva',
    { shop: 'Hôtel du Léman', currency: 'CHF', ends: 'approved' },
  ],
  ['siobhan', 2, '38.50', 'travel', 'Taxi to a buyer in London', { shop: 'Thames Cabs', currency: 'GBP' }],
  [
    'sofia',
    8,
    '19.99',
    'software',
    'Scanner app',
    { shop: 'Paperlight', recurrence: 'monthly', ends: 'approved' },
  ],
  ['helene', 3, '142.60', 'meals', 'Dinner with the auditors', { shop: 'Brasserie du Pont' }],
];

/** A drawing of a till receipt, which stands in for a photo. */
const receiptPicture = (shop, date, total) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1080" viewBox="0 0 300 360">
      <rect width="300" height="360" fill="#8d6e63"/>
      <g transform="rotate(-2 150 180)" font-family="monospace" font-size="14" text-anchor="middle" fill="#333">
        <path d="M30 20h240v310${'l-10 8l-10-8'.repeat(12)}z" fill="#fffdf7"/>
        <text x="150" y="70" font-size="17" font-weight="bold">${shop}</text><text x="150" y="100">${date}</text>
        <path d="M50 130h200M50 230h200" stroke="#333" stroke-dasharray="4"/>
        <text x="150" y="165">TOTAL</text><text x="150" y="200" font-size="28" font-weight="bold">${total}</text>
        <text x="150" y="270">CB **** 4417</text><text x="150" y="295">MERCI</text>
      </g>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

export function expenses({ on, today, viewers }) {
  for (const [who, daysAgo, amount, category, reason, more] of EXPENSES) {
    const { shop, project, ends, note, currency = 'EUR', recurrence = 'none' } = more;
    const id = randomUUID();
    const date = addWorkingDays(today, -daysAgo);

    on(date, '16:50', async () => {
      const viewer = viewers[who];
      const receiptId =
        shop && (await uploaded(viewer, `${shop}.jpg`, receiptPicture(shop, date, `${amount} ${currency}`)));
      const projectId = project && (await listProjects(viewer, { q: project, limit: 1 })).items[0].id;
      const fields = { id, amount, currency, category, date, reason, recurrence };
      await createExpense(viewer, { ...fields, receiptId, projectId, submit: true });
    });
    if (!ends) continue;
    const verdict = { status: ends === 'rejected' ? ends : 'approved', note };
    on(addWorkingDays(date, 1), '09:35', () =>
      decide(viewers[PEOPLE[who].manager], expenseRequests, id, verdict),
    );
    if (ends === 'reimbursed')
      on(addWorkingDays(date, 4), '11:00', () => reimburse(viewers.sofia, { expenseIds: [id] }));
  }

  for (const date of datesBetween(addDays(today, -HISTORY_DAYS), today)) on(date, '00:00', makeDueDrafts.run);
}
