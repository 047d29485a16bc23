import { randomUUID } from 'node:crypto';
import { addComment } from '../../server/features/comments/service.js';
import { commentTarget } from '../../server/features/tickets/routes.js';
import { createTicket, updateTicket } from '../../server/features/tickets/service.js';
import { addWorkingDays } from './timeline.js';
import { lampPicture, uploaded } from './uploads.js';

// Each step is who, and what they do: assign it `to` someone, `say` something or give it a `status`.
const TICKETS = [
  {
    by: 'sofia',
    daysAgo: 9,
    title: 'The office printer jams on every second page',
    steps: [
      ['helene', { status: 'in_progress' }],
      ['helene', { say: 'The feed roller was worn. It has been replaced.' }],
      ['helene', { status: 'resolved' }],
      ['sofia', { status: 'closed' }],
    ],
  },
  {
    by: 'camille',
    daysAgo: 5,
    title: 'Mon badge n’ouvre plus la réserve',
    steps: [['helene', { status: 'resolved' }]],
  },
  {
    by: 'camille',
    daysAgo: 2,
    title: 'The test bench trips the breaker',
    description: 'It happens as soon as a fourth lamp is plugged in. The photo shows the last one tested.',
    priority: 'urgent',
    photo: 'Test bench.jpg',
    steps: [
      ['helene', { to: 'karim' }],
      ['karim', { status: 'in_progress' }],
      ['karim', { say: 'An electrician is coming. Use bench 2 until then.' }],
    ],
  },
  { by: 'karim', daysAgo: 1, title: 'A second screen for the planning desk', priority: 'low', steps: [] },
];

export function tickets({ on, today, viewers }) {
  for (const { by, daysAgo, photo, steps, ...fields } of TICKETS) {
    const id = randomUUID();
    const date = addWorkingDays(today, -daysAgo);
    on(date, '09:40', async () => {
      const attachmentIds = photo && [await uploaded(viewers[by], photo, lampPicture('#c62828', '#90a4ae'))];
      await createTicket(viewers[by], { ...fields, id, attachmentIds });
    });
    steps.forEach(([who, { to, say, status }], index) =>
      on(date, `${10 + index}:25`, () =>
        say
          ? addComment(viewers[who], commentTarget, id, { body: say })
          : updateTicket(viewers[who], id, { status, assigneeId: viewers[to]?.id }),
      ),
    );
  }
}
