import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isDenial, savedKey } from '../store/saved.js';

// Only what shows, so that a screen isn't drawn again as its request sets out.
const shownOf =
  (arg) =>
  ({ data, currentData, error, isFetching, hasNextPage }) => ({
    // While someone types, the last matches stay in place of a skeleton.
    fetched: arg?.q && !(error && !isFetching) ? data : currentData,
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
  const soFar = () => endpoint.select(arg)(store.getState());
  const loadMore = () => query.hasNextPage && soFar().isSuccess && query.fetchNextPage();

  async function loadAll() {
    let loaded = soFar();
    while (loaded.hasNextPage && !loaded.isError) loaded = await query.fetchNextPage();
    // A part of the list must not pass for all of it.
    return loaded.isError ? [] : itemsIn(loaded.data);
  }

  return { ...rest, data: data?.pages[0], items, hasMore: query.hasNextPage, loadMore, loadAll };
}

/** Gives `send(endpoint, arg)`, which resolves to the saved record or throws the server's error. */
export function useSend() {
  const dispatch = useDispatch();
  return (endpoint, arg) => dispatch(endpoint.initiate(arg, { track: false })).unwrap();
}
