import { MODULES } from '@cadran/common/permissions.js';
import { createApi } from '@reduxjs/toolkit/query/react';
import { UNREACHABLE } from '../services/http.js';

/** A query is tagged with the modules that it shows, as `record.changed` names them, and with `punches` if it shows colleagues'. */
export const TAGS = [...MODULES, 'punches', 'members', 'shifts', 'notifications', 'audit', 'me'];

async function baseQuery(request, { extra, type }) {
  const account = extra.account.current;
  if (!account) return { error: UNREACHABLE };
  // Tells which items of the outbox this reply is sure to know of.
  const asOf = account.outbox.mark();
  const outcome = await account.client.request(request).then(
    (data) => ({
      data: { ...data, asOf, ...(request.params?.q && { searchedFor: request.params.q }) },
      meta: { ...request, params: { ...request.params, cursor: undefined } },
    }),
    (error) => ({ error }),
  );
  // A slow reply must not reach whoever has signed in since.
  if (extra.account.current !== account) return { error: UNREACHABLE };
  if (outcome.error && type === 'query') account.live.readFailed(outcome.error);
  return outcome;
}

/** Each area adds its endpoints, from its own file. */
export const api = createApi({ baseQuery, tagTypes: TAGS, endpoints: () => ({}) });

/**
 * Shorthands for an area's endpoints. A `url` is a string, or a function of the argument's `id` and the rest.
 * A record that is created beneath another has its own id in `newId`.
 */
function endpointsFor(build, tags) {
  const target = (url, { id, newId, ...rest } = {}) =>
    typeof url === 'function'
      ? [url(encodeURIComponent(id), rest), { id: newId, ...rest }]
      : [url, { id, ...rest }];
  const get = (url, arg, cursor) => {
    const [address, params] = target(url, arg);
    return { url: address, params: { ...params, cursor } };
  };

  return {
    read: (url, { unsaved } = {}) =>
      build.query({ query: (arg) => ({ ...get(url, arg), unsaved }), providesTags: tags }),
    list: (url) =>
      build.infiniteQuery({
        query: ({ queryArg, pageParam }) => get(url, queryArg, pageParam || undefined),
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
        providesTags: tags,
      }),
    write: (method, url) =>
      build.mutation({
        query(arg) {
          const [address, data] = target(url, arg);
          return { method, url: address, data };
        },
        invalidatesTags: tags,
      }),
  };
}

export const addEndpoints = (tags, define) =>
  api.injectEndpoints({ endpoints: (build) => define(endpointsFor(build, tags)), overrideExisting: true })
    .endpoints;
