import { addDays } from '@cadran/common/time.js';
import { createArticle } from '../../server/features/articles/service.js';
import { ADMIN } from './company.js';

const ARTICLES = [
  {
    title: 'Travel policy',
    category: 'Policies',
    body: `Take the **train** for any journey under five hours, in second class. Ask your manager before you book a flight.

## What we pay back

| Cost | In Paris | Elsewhere |
|---|--:|--:|
| Hotel, a night | €160 | €110 |
| Lunch | €22 | €19 |
| Dinner | €35 | €28 |

## Claiming

1. Photograph each receipt on the day.
2. Add it in Expenses within 30 days.
3. Approved expenses are paid with the next salary.

> A lost receipt needs a signed note from your manager.`,
  },
  {
    title: 'Congés d’été',
    category: 'Ressources humaines',
    body: `L’atelier ferme les **deux premières semaines d’août**. Le showroom reste ouvert, avec une équipe réduite.

## Poser ses congés

- Envoyez votre demande avant le 31 mars.
- Prenez au moins dix jours de suite entre mai et octobre.
- Les parents d’enfants scolarisés sont prioritaires en juillet.

Votre responsable répond sous quinze jours.`,
  },
  {
    title: 'Déplacements et notes de frais',
    category: 'Ressources humaines',
    body: `Le train est la règle pour tout déplacement de moins de cinq heures.

Les dépenses sont remboursées sur justificatif, avec la paie du mois suivant. Les trajets en voiture personnelle sont indemnisés 0,45 € du kilomètre.`,
  },
  {
    title: 'Testing a lamp before it ships',
    category: 'Workshop',
    body: `Every lamp goes through the test bench, even after a small repair.

1. Check the earth with the meter: under \`0.1 Ω\`.
2. Run the insulation test for one minute.
3. Leave it lit for twenty minutes, then touch the socket. It may be warm, _never_ hot.

Write the result on its label:

\`\`\`
V-2041  OK  bench 2  CR
\`\`\``,
  },
  {
    title: 'Your first week',
    category: 'Policies',
    body: `Welcome to Valmont.

## On Monday

- Aïcha gives you your badge and shows you round.
- Clock in from Home as you arrive. It works in the basement too.

## By Friday

- Read the travel policy.
- Have lunch with your team. The first one is on us.`,
  },
];

export function articles({ on, today, viewers }) {
  ARTICLES.forEach((article, index) =>
    on(addDays(today, 6 * index - 30), '11:10', () => createArticle(viewers[ADMIN], article)),
  );
}
