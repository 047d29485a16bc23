// A body is plain text, in which `<@id>` mentions a member.
const MENTION = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;
const TOO_LONG = /^(.{140}).+$/su;
const MEDIA = { image: 'photo', video: 'video', audio: 'voice' };

export const FILE_KINDS = [...Object.values(MEDIA), 'file'];

export const mentionOf = (memberId) => `<@${memberId}>`;

export const mentionsIn = (body) => [...new Set([...body.matchAll(MENTION)].map(([, id]) => id))];

/** A body's pieces in order: text, then the id of a mention, then text, and so on. */
export const splitAtMentions = (body) => body.split(MENTION);

/** A body as people read it. `names` has the name of each member mentioned, by id. */
export const spelt = (body, names) =>
  body.replace(MENTION, (written, id) => (names[id] ? `@${names[id]}` : written));

/** `photo`, `video`, `voice`, or `file` for what can't be shown or played in place. */
export function fileKindOf({ mime, width, durationSec }) {
  const kind = MEDIA[mime.split('/')[0]];
  return !kind || (kind === 'photo' && !width) || (kind === 'voice' && !durationSec) ? 'file' : kind;
}

/** What a quote, a list or a notification shows of a message. */
export const glimpseOf = ({
  id,
  seq,
  version,
  authorId,
  authorName,
  body,
  mentionNames,
  fileKind,
  deletedAt,
}) => ({
  ...{ id, seq, version, authorId, authorName, fileKind },
  body: spelt(body, mentionNames)
    .replace(/```|\s+/g, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(TOO_LONG, '$1…'),
  deleted: Boolean(deletedAt),
});

/** A message's reactions once a member's has been turned `on` or off. */
export function withReaction(reactions, { emoji, memberId, on }) {
  const all = reactions.some((each) => each.emoji === emoji)
    ? reactions
    : [...reactions, { emoji, memberIds: [] }];
  const changed = (ids) => (on ? [...new Set([...ids, memberId])] : ids.filter((id) => id !== memberId));
  return all
    .map((each) => (each.emoji === emoji ? { emoji, memberIds: changed(each.memberIds) } : each))
    .filter(({ memberIds }) => memberIds.length > 0);
}
