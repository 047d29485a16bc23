import { STATUSES } from '../../constants/statuses.js';

/** An invitee's status in `STATUSES.answer`. */
export const answerOf = ({ responses }, id) =>
  responses.find(({ memberId }) => memberId === id)?.answer ?? 'none';

/** How the invitees have answered, as `Facts` for the organiser. */
export function tallyOf({ responses, inviteeCount }, t) {
  const yes = responses.filter(({ answer }) => answer === 'yes').length;
  return Object.entries({ yes, no: responses.length - yes, none: inviteeCount - responses.length })
    .filter(([, count]) => count > 0)
    .map(([answer, count]) => ({
      ...STATUSES.answer[answer],
      text: t(`meetings.tally.${answer}`, { count }),
    }));
}
