import { mentionOf } from '@cadran/common/chat/messages.js';
import { react } from '../../server/features/chat/amending.js';
import { createConversation } from '../../server/features/chat/conversations.js';
import { markRead } from '../../server/features/chat/receipts.js';
import { sendMessage } from '../../server/features/chat/sending.js';
import { peopleIn } from '../../server/features/members/people.js';
import { addWorkingDays } from './timeline.js';
import { lampPicture, uploaded } from './uploads.js';

// A line is how many working days ago, when, who, what they say, and its extras. `@name` is a mention.
// Whoever writes has read all that came before.
const TALKS = [
  {
    name: 'Général',
    open: true,
    lines: [
      [
        3,
        '09:05',
        'helene',
        'Bonjour à tous ! Les nouvelles de l’atelier passeront désormais par ici.',
        { liked: ['karim', 'sofia', 'camille'] },
      ],
      [3, '09:12', 'camille', 'Bonne nouvelle, merci Hélène.'],
      [2, '16:40', 'sofia', 'A reminder that this month’s expenses are due on Friday.'],
      [1, '11:20', 'helene', 'Il y a une galette en salle de pause 🎉', { liked: ['karim'] }],
    ],
  },
  {
    name: 'Assembly',
    with: ['karim', 'camille', 'helene'],
    lines: [
      [
        2,
        '08:50',
        'karim',
        'The hotel wants to see a first lamp this week. @camille can you send a photo when it is ready?',
      ],
      [
        2,
        '14:15',
        'camille',
        'Here it is, with the green shade.',
        { photo: 'First lamp.jpg', answers: 0, liked: ['karim', 'helene'] },
      ],
      [
        1,
        '09:30',
        'karim',
        'The bench’s log for it:\n```\n09:12:04 lamp=L-204 load=38.2W leakage=0.08mA earth=0.04ohm result=PASS\n```',
      ],
      [1, '09:34', 'helene', 'Parfait. @camille on peut lancer la série ?'],
    ],
  },
  {
    name: 'Lunch',
    open: true,
    with: ['sofia', 'helene'],
    lines: [[1, '11:45', 'sofia', 'The market at half past twelve?']],
  },
  {
    with: ['karim', 'camille'],
    lines: [
      [1, '15:02', 'camille', 'Il ne reste que douze douilles E27.'],
      [1, '15:06', 'karim', 'Merci, j’en commande deux cartons.', { answers: 0 }],
      [1, '15:07', 'karim', 'Ils arrivent lundi.'],
    ],
  },
];

export function chat({ on, today, viewers }) {
  for (const { name, open = false, with: names, lines } of TALKS) {
    const said = [];
    let id;

    for (const [daysAgo, time, who, text, { photo, answers, liked = [] } = {}] of lines) {
      on(addWorkingDays(today, -daysAgo), time, async () => {
        const author = viewers[who];
        const memberIds =
          names?.map((each) => viewers[each].id) ?? (await peopleIn('directory').activeIds(author));
        id ??= (
          await createConversation(author, { kind: name ? 'channel' : 'direct', name, open, memberIds })
        ).id;
        const { message } = await sendMessage(author, id, {
          body: text.replace(/@(\w+)/g, (written, each) => mentionOf(viewers[each].id)),
          replyToId: said[answers],
          attachmentIds: photo && [await uploaded(author, photo, lampPicture('#2e7d32', '#cfd8dc'))],
        });
        said.push(message.id);
        for (const each of [who, ...liked]) await markRead(viewers[each], id, message);
        for (const each of liked)
          await react(viewers[each], { messageId: message.id, emoji: '👍', on: true });
      });
    }
  }
}
