import { LIMITS } from '@cadran/common/limits.js';
import { HOUR } from '@cadran/common/time.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { fetchPage, withQueued } from '../../store/chat/taps.js';
import { stretchAround } from '../../store/chat/threads.js';
import { describeError } from '../../utils/errors.js';

// An attachment's link works for at least 12 hours.
const RENEWED_AFTER = 10 * HOUR;

/** The thread, as a query. It is fetched if the device has none, or one whose links are running out. */
function useHeldThread(id) {
  const dispatch = useDispatch();
  const data = useSelector((state) => state.chat.threads[id]);
  const online = useSelector((state) => state.status.online);
  const [error, setError] = useState(null);
  const isDue = !(useNow(HOUR) - data?.fetchedAt < RENEWED_AFTER);
  const refetch = useCallback(
    () => dispatch(fetchPage(id))?.then(() => setError(null), setError),
    [dispatch, id],
  );
  useEffect(() => void (isDue && refetch()), [isDue, online, refetch]);
  return { data, error, refetch };
}

/** The `seq` after which messages are new: those unread on opening, or that came while nobody was looking. */
function useNewAfter({ readSeq, unreadCount }, isOnScreen) {
  const [newAfter, setNewAfter] = useState(unreadCount > 0 ? readSeq : Infinity);
  if (!isOnScreen && unreadCount > 0 && newAfter !== readSeq) setNewAfter(readSeq);
  return newAfter;
}

/**
 * The `messages` that a conversation's screen shows, and the ways to move through them. The list is to show its
 * `place`: a `seq`, maybe `marked`, or with none the end. A new `key` means another stretch of the thread.
 * One that `isPassing` only shows until the right one has been fetched.
 */
export function useThread({ id, readSeq, unreadCount }, params, isOnScreen) {
  const t = useT();
  const me = useMe();
  const store = useStore();
  const query = useHeldThread(id);
  const items = useOutbox(({ about }) => about?.conversationId === id);
  const [firstUnread] = useState(unreadCount > 0 ? readSeq + 1 : undefined);
  const wanted = useMemo(
    () => ({ seq: Number(params.seq ?? firstUnread), marked: Boolean(params.seq) }),
    [params, firstUnread],
  );
  const [place, setPlace] = useState({
    key: 0,
    ...(wanted.seq >= query.data?.from ? wanted : { isPassing: Boolean(wanted.seq) }),
  });

  const stretch = useMemo(() => query.data && stretchAround(query.data, place.seq), [query.data, place.seq]);
  const messages = useMemo(() => stretch && withQueued(stretch, items, me), [stretch, items, me]);

  const goTo = useCallback(
    async (next) => {
      const held = () => store.getState().chat.threads[id];
      if (next.seq < held()?.from) {
        const failure = await store
          .dispatch(fetchPage(id, next.seq + LIMITS.page / 2))
          .catch((error) => error);
        if (failure && next.marked) showToast(describeError(failure, t), 'error');
        if (failure) return setPlace((before) => (before.isPassing ? { key: before.key } : before));
      }
      const startOf = ({ seq }) => held() && stretchAround(held(), seq).messages[0];
      return setPlace((before) => ({
        ...next,
        key: before.key + Number(before.isPassing || startOf(before) !== startOf(next)),
      }));
    },
    [store, id, t],
  );

  const isHeld = Boolean(query.data);
  const followed = useRef(place.seq && wanted);
  useEffect(() => {
    // Coming back from another screen is no reason to return to the first unread message.
    if (!isHeld || !wanted.seq || followed.current === wanted || (followed.current && !wanted.marked)) return;
    followed.current = wanted;
    goTo(wanted);
  }, [isHeld, wanted, goTo]);

  const fetching = useRef(new Set());
  async function extend(before) {
    if (fetching.current.has(before)) return;
    fetching.current.add(before);
    // The banner says that the network is gone, and the list asks again once it is back.
    await store.dispatch(fetchPage(id, before)).catch(() => null);
    fetching.current.delete(before);
  }

  const hasOlder = stretch?.messages[0]?.seq > 1;
  return {
    ...{ query, messages, place, hasOlder },
    newAfter: useNewAfter({ readSeq, unreadCount }, isOnScreen),
    isLatest: stretch?.isLatest,
    jumpTo: useCallback((seq) => goTo({ seq, marked: true }), [goTo]),
    goToLatest: useCallback(() => goTo({}), [goTo]),
    loadOlder: () => hasOlder && extend(stretch.messages[0].seq),
    loadNewer: () => stretch.isLatest || extend(stretch.messages.at(-1).seq + LIMITS.page + 1),
  };
}
