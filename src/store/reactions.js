// What follows by itself from a change in the store.
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { deviceShelf } from '../services/storage.js';
import { api, TAGS } from './api.js';
import { homeApi } from './homeApi.js';
import { languageChosen, serverHasLanguage } from './preferences.js';
import { accessChanged } from './saved.js';
import { meChanged } from './session.js';

const SAVE_CACHE_AFTER_MS = 200;

const changed = (slice) => (action, state, before) => state.status.ready && state[slice] !== before[slice];

const keepOnDevice = (slice) => ({
  predicate: changed(slice),
  effect: (action, { getState, extra }) => deviceShelf(extra.storage).write(slice, getState()[slice]),
});

const keepDrafts = {
  predicate: changed('drafts'),
  effect: (action, { getState, extra }) => extra.account.current?.shelf.write('drafts', getState().drafts),
};

const keepReplies = {
  predicate: changed('saved'),
  async effect(action, { getState, extra, cancelActiveListeners, delay }) {
    cancelActiveListeners();
    // Home is what a start with no network opens on, so it doesn't wait.
    if (!homeApi.home.matchFulfilled(action)) await delay(SAVE_CACHE_AFTER_MS);
    await extra.account.current?.shelf.writeCache(getState().saved);
  },
};

const followMe = {
  matcher: homeApi.home.matchFulfilled,
  effect({ payload: { me } }, { dispatch, getState }) {
    const before = getState().session.me;
    if (JSON.stringify(me) === JSON.stringify(before)) return;
    dispatch(meChanged(me));
    if (me.locale !== before.locale) dispatch(serverHasLanguage(me.locale));
    if (me.accessVersion !== before.accessVersion) {
      dispatch(accessChanged());
      dispatch(api.util.invalidateTags(TAGS));
    }
  },
};

// A choice that can't be sent now is tried again each time Home gets through.
const sendLanguage = {
  matcher: isAnyOf(languageChosen, homeApi.home.matchFulfilled),
  async effect(action, { dispatch, getState, extra }) {
    const { language, languageUnsent } = getState().preferences;
    if (!languageUnsent) return;
    const request = { method: 'patch', url: '/me', data: { locale: language } };
    const me = await extra.account.current?.client.request(request).catch(() => null);
    if (me) dispatch(serverHasLanguage(me.locale));
  },
};

export function createReactions(extra) {
  const { middleware, startListening } = createListenerMiddleware({ extra });
  const reactions = [
    keepOnDevice('session'),
    keepOnDevice('preferences'),
    keepDrafts,
    keepReplies,
    followMe,
    sendLanguage,
  ];
  reactions.forEach((reaction) => startListening(reaction));
  return middleware;
}
