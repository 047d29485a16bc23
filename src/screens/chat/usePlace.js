import { LIMITS } from '@cadran/common/limits.js';
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { stretchAround } from '../../store/chat/threads.js';

/** What the list reports, without a render: whether it `isFollowing` the end, and if not the `seq` at its `top`. */
export function createView() {
  const view = { isFollowing: true, update: (changes) => void Object.assign(view, changes) };
  return view;
}

function holdsAround(thread, seq) {
  const { messages, isLatest } = stretchAround(thread, seq);
  return !isLatest && messages.length > 1;
}

/**
 * The `place` that the list is to show: a `seq`, maybe `marked`, or with none the end. A new `key` means another
 * stretch of the thread. One that `isPassing` shows until the right one has been fetched, and is not being read.
 * Messages are new after the `seq` in `newAfter`.
 */
export function usePlace({ id, readSeq, unreadCount }, { thread, view, fetch }, params, isOnScreen) {
  const store = useStore();
  const linked = params.seq && { seq: Number(params.seq), marked: true };
  const unread = unreadCount > 0 && { seq: readSeq + 1 };
  const [place, setPlace] = useState(() => {
    const wanted = linked || unread;
    return { key: 0, ...(wanted.seq >= thread?.from ? wanted : { isPassing: Boolean(wanted) }) };
  });

  const latestMove = useRef(null);
  const goTo = useCallback(
    async function move(next, { passing } = {}) {
      const held = () => store.getState().chat.threads[id];
      latestMove.current = next;
      if (next.seq < held()?.from && !holdsAround(held(), next.seq)) {
        if (passing) setPlace(({ key }) => ({ key, isPassing: true }));
        const hasCome = await fetch(next.seq + LIMITS.page / 2, () => move(next));
        if (!hasCome || latestMove.current !== next) return;
      }
      const startOf = ({ seq }) => held() && stretchAround(held(), seq).messages[0];
      setPlace((before) => ({
        ...next,
        key: before.key + Number(before.isPassing || startOf(before) !== startOf(next)),
      }));
    },
    [store, id, fetch],
  );

  // Only what arrives before one's eyes is followed. Opening, coming back and catching up lead to the first unread.
  const visit = isOnScreen && thread?.refills;
  const [news, setNews] = useState({ newAfter: Infinity });
  if (news.visit !== visit) setNews({ visit, newAfter: visit && unread ? readSeq : news.newAfter });

  const followedParams = useRef(null);
  const arrive = useEffectEvent(() => {
    const isNewLink = linked && followedParams.current !== params;
    followedParams.current = params;
    const isLost = place.isPassing
      ? !latestMove.current
      : view.top && !thread.messages.some(({ seq }) => seq === view.top);
    const resumed = view.top ? { seq: view.top } : { ...unread };
    const next = isNewLink ? linked : isLost ? resumed : view.isFollowing && unread;
    if (!next) return;
    view.update({ isFollowing: false, top: next.seq });
    goTo(next, { passing: !isNewLink });
  });
  useLayoutEffect(() => void (visit && arrive()), [visit, params]);

  return {
    ...{ place, view, newAfter: news.newAfter },
    jumpTo: useCallback((seq) => goTo({ seq, marked: true }), [goTo]),
    goToLatest: useCallback(() => goTo({}), [goTo]),
  };
}
