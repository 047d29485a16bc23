import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isDenial, savedKey } from '../store/saved.js';

/** Whether a search is that of a reply, with letters added or taken off its end. */
function goesOnFrom(data, q) {
  const before = (data?.pages?.[0] ?? data)?.searchedFor ?? '';
  return q !== before && (q.startsWith(before) || before.startsWith(q));
}

// Only what shows, so that a screen isn't drawn again as its request sets out.
const shownOf =
  (arg) =>
  ({ data, currentData, error, isFetching, hasNextPage }) => ({
    // While someone types on, the last matches stay in place of a skeleton, until the new search fails.
    fetched: arg?.q && !error && goesOnFrom(data, arg.q) ? data : currentData,
    error: isFetching ? undefined : error,
    isDenied: isDenial(error),
    hasNextPage,
  });

function useWithSaved(endpoint, arg, skip, { fetched, error, isDenied, refetch }) {
  const key = savedKey(endpoint.name, arg);
  const data = useSelector((state) => fetched ?? state.saved.find((reply) => reply.key === key)?.data);
  return { data: isDenied ? undefined : data, error, refetch: async () => skip || refetch() };
}

/** A query's `{ data, error, refetch }`. Until the server answers, `data` is what the device saved. */
export function useData(endpoint, arg, { skip } = {}) {
  const query = endpoint.useQuery(skip ? skipToken : arg, { selectFromResult: shownOf(!skip && arg) });
  return useWithSaved(endpoint, arg, skip, query);
}

const itemsIn = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** The same for a paged list, with its `items` so far, `loadMore` and `loadAll`. `afresh` is for one that no event renews. */
export function useList(endpoint, arg = {}, { skip, afresh } = {}) {
  const store = useStore();
  const query = endpoint.useInfiniteQuery(skip ? skipToken : arg, {
    refetchOnMountOrArgChange: afresh,
    selectFromResult: shownOf(!skip && arg),
  });
  const { data, ...rest } = useWithSaved(endpoint, arg, skip, query);
  const items = useMemo(() => itemsIn(data), [data]);
  const soFar = (state = store.getState()) => endpoint.select(arg)(state);

  // A list tells of its end once, and that may be while it is being fetched again.
  const { hasNextPage, fetchNextPage } = query;
  const end = hasNextPage && `${savedKey(endpoint.name, arg)} ${data?.pages.length}`;
  const [reached, setReached] = useState(null);
  const isDue = useSelector((state) => reached === end && soFar(state).isSuccess);
  useEffect(() => void (isDue && fetchNextPage()), [isDue, fetchNextPage]);
  const loadMore = () => end && setReached(end);

  async function loadAll() {
    let loaded = soFar();
    while (loaded.hasNextPage && !loaded.isError) loaded = await fetchNextPage();
    // A part of the list must not pass for all of it.
    return loaded.isError ? [] : itemsIn(loaded.data);
  }

  return { ...rest, data: data?.pages[0], items, hasMore: hasNextPage, loadMore, loadAll };
}

/** A list of what a record holds. The server may answer it with no rows when the `record` itself is gone. */
export const heldBy = (record, list) =>
  isDenial(record.error) ? { ...list, data: undefined, items: [], error: record.error } : list;

/** Gives `send(endpoint, arg)`, which resolves to the saved record or throws the server's error. */
export function useSend() {
  const dispatch = useDispatch();
  return (endpoint, arg) => dispatch(endpoint.initiate(arg, { track: false })).unwrap();
}
