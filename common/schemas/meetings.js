import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { HOUR, ms } from '../time.js';
import { id, instant, line, listOf, name, on, someOf, storable, text } from './fields.js';

export const MEETING_STATUSES = ['scheduled', 'cancelled'];
export const MEETING_TIMES = ['upcoming', 'past'];
export const ANSWERS = ['yes', 'no'];

const WITHOUT_SCHEME = /^[\w-]+(\.[\w-]+)+(:\d+)?([/?#]|$)/;
const WEB_ADDRESS = /^https?:\/\/[^\s/?#\p{Cc}][^\s\p{Cc}]*$/iu;

const link = storable(z.string().trim().max(LIMITS.meetingLink, { abort: true }))
  .overwrite((typed) => (WITHOUT_SCHEME.test(typed) ? `https://${typed}` : typed))
  .refine((address) => !address || WEB_ADDRESS.test(address), 'invalid.link');

const fields = z
  .object({
    title: name,
    description: text,
    place: line(),
    link,
    start: instant,
    end: instant.describe('For a new meeting, an hour after its start unless given.'),
    inviteeIds: z.array(id).max(LIMITS.membersAtOnce),
  })
  .partial();

// With either end left out this is NaN, which fails neither test.
const lengthOf = ({ start, end }) => ms(end) - ms(start);

const timed = (schema) =>
  schema
    .refine((times) => !(lengthOf(times) <= 0), on('end', 'invalid.endBeforeStart'))
    .refine(
      (times) => !(lengthOf(times) > LIMITS.meetingHours * HOUR),
      on('end', 'invalid.meetingLength', { limit: LIMITS.meetingHours }),
    );

export const meetingCreate = timed(fields.extend({ id: id.optional(), title: name, start: instant }));
export const meetingUpdate = timed(fields);
export const meetingResponse = z.object({ answer: z.enum(ANSWERS) });

export const meetingList = listOf({
  when: z.enum(MEETING_TIMES).describe('`upcoming`, the default, is those that have not ended.'),
  status: someOf(MEETING_STATUSES),
});
