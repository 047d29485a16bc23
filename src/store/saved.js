// The replies that are kept on the device, to show at once and with no network.
import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { signedOut } from './session.js';

// In characters. Android holds 6 MB for the whole app and 2 MB under one key, and the outbox comes first.
const BUDGET = 500_000;

export const savedKey = (endpoint, arg) => `${endpoint} ${JSON.stringify(arg ?? null)}`;
export const HOME_KEY = savedKey('home');

/** Whether an error means that the member may no longer see what they asked for. */
export const isDenial = (error) => error?.status === 403 || error?.status === 404;

const isQuery = (action) => action.meta.arg?.type === 'query';
const keyOf = ({ meta }) => savedKey(meta.arg.endpointName, meta.arg.originalArgs);

/** Home, then the latest replies for as long as they fit. */
function withinBudget(replies) {
  let room = BUDGET;
  return replies.filter(({ key, size }) => key === HOME_KEY || (size <= room && (room -= size) >= 0));
}

export const saved = createSlice({
  name: 'saved',
  initialState: [],
  reducers: {
    savedRestored: (state, { payload }) => payload,
    /** Gives a reply newer `data`, where it stands. With none it is dropped. */
    replyRenewed: (state, { payload: { key, data } }) =>
      state.flatMap((reply) => {
        if (reply.key !== key) return reply;
        return data
          ? { ...reply, data: reply.data.pages ? { pages: [data] } : data, size: JSON.stringify(data).length }
          : [];
      }),
    accessChanged: (state) => state.filter((reply) => reply.key === HOME_KEY),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => [])
      .addMatcher(isFulfilled, (state, action) => {
        if (!isQuery(action) || action.meta.arg.originalArgs?.q || action.meta.baseQueryMeta.unsaved)
          return state;
        const data = action.payload.pages ? { pages: action.payload.pages.slice(0, 1) } : action.payload;
        const reply = {
          key: keyOf(action),
          request: action.meta.baseQueryMeta,
          data,
          size: JSON.stringify(data).length,
        };
        return withinBudget([reply, ...state.filter(({ key }) => key !== reply.key)]);
      })
      .addMatcher(isRejectedWithValue, (state, action) =>
        isQuery(action) && isDenial(action.payload)
          ? state.filter(({ key }) => key !== keyOf(action))
          : state,
      ),
});

export const { savedRestored, replyRenewed, accessChanged } = saved.actions;
