import { addDays, dateIn } from '@cadran/common/time.js';
import { useEffect, useMemo, useState } from 'react';
import { useFormat } from '../../../hooks/useFormat.js';
import { useMe } from '../../../hooks/useMe.js';
import { useToday } from '../../../hooks/useNow.js';
import { useT } from '../../../hooks/useT.js';
import { useMembers } from '../useMembers.js';

const MARKED_FOR_MS = 2000;

const days = new WeakMap();
const dayOf = (message, timeZone) =>
  days.get(message) ?? days.set(message, dateIn(message.createdAt, timeZone)).get(message);

function useMarked(place) {
  const [faded, setFaded] = useState(null);
  useEffect(() => {
    const timer = place.marked && setTimeout(() => setFaded(place), MARKED_FOR_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return place.marked && faded !== place ? place.seq : null;
}

/** The props of each `MessageRow`. They are plain values, so that a row is drawn again only when it changes. */
export function useRows(conversation, { messages, place, newAfter }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const today = useToday();
  const { id, kind, seenSeq, can } = conversation;
  const members = useMembers(id).items;
  const marked = useMarked(place);

  return useMemo(() => {
    const photos = new Map(members.map((member) => [member.id, member.avatarUrl]));
    const firstNew = messages.find(
      ({ seq, authorId, deletedAt }) => seq > newAfter && authorId !== me.id && !deletedAt,
    );
    const names = { [today]: t('chat.today'), [addDays(today, -1)]: t('chat.yesterday') };
    const { timeZone } = me.workspace;

    return messages.map((message, index) => {
      const { seq, authorId, state } = message;
      const before = messages[index - 1];
      const day = dayOf(message, timeZone);
      const startsDay = !before || dayOf(before, timeZone) < day;
      const isOwn = authorId === me.id;
      return {
        message,
        day: startsDay && (names[day] ?? format.longDay(day)),
        isFirstNew: message === firstNew,
        isMarked: seq === marked,
        startsTurn: startsDay || message === firstNew || before.authorId !== authorId,
        showsAuthor: kind === 'channel' && !isOwn,
        avatarUrl: photos.get(authorId) ?? null,
        tick: isOwn && (state ?? (seenSeq >= seq ? 'read' : 'sent')),
        mayReact: can.post,
      };
    });
  }, [messages, members, newAfter, marked, kind, seenSeq, can.post, today, me, format, t]);
}
