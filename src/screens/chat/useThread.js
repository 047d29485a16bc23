import { LIMITS } from '@cadran/common/limits.js';
import { HOUR } from '@cadran/common/time.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { fetchPage, withQueued } from '../../store/chat/taps.js';
import { stretchAround } from '../../store/chat/threads.js';
import { usePages } from './usePages.js';
import { createView, usePlace } from './usePlace.js';

// An attachment's link works for at least 12 hours.
const RENEWED_AFTER = 10 * HOUR;

/** The thread, as a query. It is fetched if the device has none, or one that is out of date. */
function useHeldThread(id, view) {
  const dispatch = useDispatch();
  const data = useSelector((state) => state.chat.threads[id]);
  const online = useSelector((state) => state.status.online);
  const [error, setError] = useState(null);
  const isDue = !(useNow(HOUR) - data?.fetchedAt < RENEWED_AFTER);
  const refetch = useCallback(
    () => dispatch(fetchPage(id))?.then(() => setError(null), setError),
    [dispatch, id],
  );
  const isOpening = useRef(true);
  useEffect(() => {
    // Starting afresh drops older pages, so it waits while someone is reading them.
    if (isDue && (isOpening.current || !view.top)) refetch();
    isOpening.current = false;
  }, [isDue, online, refetch, view]);
  return { data, error, refetch };
}

/** The `messages` that a conversation's screen shows, its place in them, and the ways to move. */
export function useThread(conversation, params, isOnScreen) {
  const me = useMe();
  const { id } = conversation;
  const [view] = useState(createView);
  const query = useHeldThread(id, view);
  const pages = usePages(id);
  const items = useOutbox(({ about }) => about?.conversationId === id);
  const placing = usePlace(
    conversation,
    { thread: query.data, view, fetch: pages.fetch },
    params,
    isOnScreen,
  );
  const { seq } = placing.place;
  const stretch = useMemo(() => query.data && stretchAround(query.data, seq), [query.data, seq]);
  const messages = useMemo(() => stretch && withQueued(stretch, items, me), [stretch, items, me]);

  const extend = (before) => pages.error || pages.isLoading || pages.fetch(before);

  return {
    ...{ ...placing, query, messages, pages },
    isLatest: stretch?.isLatest,
    loadOlder: () => stretch.messages[0]?.seq > 1 && extend(stretch.messages[0].seq),
    loadNewer: () => stretch.isLatest || extend(stretch.messages.at(-1).seq + LIMITS.page + 1),
  };
}
