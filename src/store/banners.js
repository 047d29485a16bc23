// The notifications that wait to show as a banner. Each does once, whoever brings it first.
import { PASSING_TYPE } from '@cadran/common/schemas/notifications.js';
import { createSlice } from '@reduxjs/toolkit';
import { api } from './api.js';
import { homeApi } from './homeApi.js';
import { notificationsApi } from './notificationsApi.js';

// Behind the one that is showing. Of a longer burst the badge tells the rest.
const MOST_WAITING = 2;

// `since` is the server's time at the first reply. What is older was there before the app opened.
const initialState = { since: null, known: {}, queue: [], watchedId: null };

export const isPassing = ({ type }) => type === PASSING_TYPE;

function add(state, notifications) {
  const unknown = notifications.filter(({ id, readAt }) => !readAt && !state.known[id]);
  for (const { id } of unknown.filter((each) => !isPassing(each))) state.known[id] = true;
  const fresh = unknown.filter(({ recordId }) => recordId !== state.watchedId);
  if (fresh.length === 0) return;
  // A conversation's latest message takes the place of the one before.
  const latest = new Map(
    [...state.queue, ...fresh].map((each) => [each.seq ? each.type + each.recordId : each.id, each]),
  );
  const [showing, ...waiting] = latest.values();
  state.queue = [showing, ...waiting.slice(-MOST_WAITING)];
}

function addFetched(state, newestFirst) {
  if (state.since) add(state, newestFirst.filter(({ createdAt }) => createdAt >= state.since).reverse());
}

export const banners = createSlice({
  name: 'banners',
  initialState,
  reducers: {
    notificationPushed: (state, { payload }) => add(state, [payload]),
    /** Takes the `id` of a record, and whether it `isOnScreen`. Its news then needs no banner. */
    recordWatched(state, { payload: { id, isOnScreen } }) {
      if (isOnScreen) state.queue = state.queue.filter(({ recordId }) => recordId !== id);
      if (isOnScreen || state.watchedId === id) state.watchedId = isOnScreen ? id : null;
    },
    /** Takes the id of a notification, or of a record for all of its own. */
    bannersDismissed(state, { payload }) {
      state.queue = state.queue.filter(({ id, recordId }) => id !== payload && recordId !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(api.util.resetApiState, () => initialState)
      .addMatcher(homeApi.home.matchFulfilled, (state, { payload }) => {
        state.since ??= payload.notifications.checkedAt;
        addFetched(state, payload.notifications.newest);
      })
      .addMatcher(notificationsApi.inbox.matchFulfilled, (state, { payload }) =>
        addFetched(state, payload.pages[0].items),
      ),
});

export const { notificationPushed, bannersDismissed, recordWatched } = banners.actions;
