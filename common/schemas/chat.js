import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { id, listOf, name, on, queued, text } from './fields.js';
import { attachmentIds } from './uploads.js';

export const CONVERSATION_KINDS = ['direct', 'channel'];

// A flag, a keycap, or pictures joined into one, each with its skin tone or its tags.
const PICTURE = '\\p{Extended_Pictographic}\\ufe0f?[\\u{1f3fb}-\\u{1f3ff}]?[\\u{e0020}-\\u{e007f}]*';
const EMOJI = `^([\\u{1f1e6}-\\u{1f1ff}]{2}|[#*0-9]\\ufe0f?\\u20e3|${PICTURE}(\\u200d${PICTURE})*)$`;

const kind = z.enum(CONVERSATION_KINDS);
const memberIds = z.array(id).max(LIMITS.membersAtOnce);
const place = z.int32().min(0);
const placeInQuery = z.coerce.number().pipe(place);
const emoji = z
  .string()
  .max(20, { abort: true })
  .refine((given) => new RegExp(EMOJI, 'u').test(given), 'invalid.emoji');

export const conversationCreate = z
  .object({
    id: id.optional(),
    kind,
    name: name.optional(),
    open: z.boolean().default(false).describe('Whether any colleague can find the channel and join it.'),
    memberIds: memberIds.default([]).describe('The caller is a member in any case.'),
  })
  .refine((given) => given.kind === 'direct' || given.name, on('name', 'invalid.required'))
  .refine(
    (given) => given.kind === 'channel' || given.memberIds.length > 0,
    on('memberIds', 'invalid.chooseOne'),
  );

export const conversationUpdate = z
  .object({ name, open: z.boolean(), addMemberIds: memberIds, removeMemberIds: memberIds })
  .partial();
export const conversationList = listOf({ kind });
export const muting = z.object({ muted: z.boolean() });
export const reading = z.object({ seq: place });

export const messageUpdate = z.object({
  body: text.describe('Plain text, in which `<@id>` mentions a member.'),
  mentions: z
    .array(id)
    .max(LIMITS.mentions)
    .optional()
    .describe('Members to mention besides those in the body.'),
});
export const messageCreate = queued({
  id: id.optional(),
  ...messageUpdate.shape,
  body: messageUpdate.shape.body.default(''),
  replyToId: id.nullish(),
  attachmentIds: attachmentIds.optional(),
}).refine((given) => given.body || given.attachmentIds?.length, on('body', 'invalid.required'));

export const messageList = listOf({ before: placeInQuery.describe('Only messages with a lower `seq`.') });
export const changeList = listOf({
  after: placeInQuery.describe('The `version` that the caller has.'),
}).omit({ q: true });
export const plainList = listOf().omit({ q: true });
export const reaction = z.object({ emoji });

// What the socket takes.
export const typing = z.object({ conversationId: id });
export const messageSend = messageCreate.safeExtend(typing.shape);
export const read = reading.extend(typing.shape);
export const react = reaction.extend({ messageId: id, on: z.boolean().default(true) });
