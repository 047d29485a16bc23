import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isDenial, savedKey } from '../store/saved.js';

function useWithSaved(endpoint, arg, { data, currentData, error, isFetching, isUninitialized, refetch }) {
  // While someone types, the last matches stay in place of a skeleton.
  const fetched = arg?.q && isFetching ? data : currentData;
  const key = savedKey(endpoint.name, arg);
  const saved = useSelector((state) => state.saved.find((reply) => reply.key === key)?.data);
  return {
    data: isDenial(error) ? undefined : (fetched ?? saved),
    error: isFetching ? undefined : error,
    refetch: async () => isUninitialized || refetch(),
  };
}

/** A query's `{ data, error, refetch }`. Until the server answers, `data` is what the device saved. */
export const useData = (endpoint, arg, { skip } = {}) =>
  useWithSaved(endpoint, arg, endpoint.useQuery(skip ? skipToken : arg));

const itemsIn = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** The same for a paged list, with its `items` so far, `loadMore` and `loadAll`. `afresh` is for one that no event renews. */
export function useList(endpoint, arg = {}, { skip, afresh } = {}) {
  const query = endpoint.useInfiniteQuery(skip ? skipToken : arg, { refetchOnMountOrArgChange: afresh });
  const { data, ...rest } = useWithSaved(endpoint, arg, query);
  const items = useMemo(() => itemsIn(data), [data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage();

  async function loadAll() {
    let loaded = query;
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
