// What follows by itself from a change in the store.
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { deviceShelf } from '../services/storage.js';
import { api, TAGS } from './api.js';
import { keepArticles } from './articlesApi.js';
import { doubtChat } from './chat/taps.js';
import { draftDropped, draftKept } from './drafts.js';
import { homeApi } from './homeApi.js';
import { keepPayslips } from './payslipsApi.js';
import { languageChosen, serverHasLanguage } from './preferences.js';
import { keepReminders } from './reminders.js';
import { accessChanged, HOME_KEY } from './saved.js';
import { keepTasks } from './savedTasks.js';
import { meChanged } from './session.js';
import { dropUploadsOfDraft } from './uploads.js';

const SAVE_CACHE_AFTER_MS = 200;

const changed = (slice) => (action, state, before) => state.status.ready && state[slice] !== before[slice];

const keepOnDevice = (slice) => ({
  predicate: changed(slice),
  effect: (action, { getState, extra }) => deviceShelf(extra.storage).write(slice, getState()[slice]),
});

// Each has its own key, so that two tabs don't overwrite each other's.
const keepDraft = {
  actionCreator: draftKept,
  effect: ({ payload }, { extra }) => extra.account.current?.shelf.write(`drafts/${payload.key}`, payload),
};

const dropDraft = {
  actionCreator: draftDropped,
  effect: ({ payload }, { extra }) => extra.account.current?.shelf.remove(`drafts/${payload}`),
};

const isHome = ({ key }) => key === HOME_KEY;

const keepHome = {
  matcher: homeApi.home.matchFulfilled,
  effect: (action, { getState, extra }) =>
    extra.account.current?.shelf.write('cache/home', getState().saved.filter(isHome)),
};

const keepReplies = {
  predicate: changed('saved'),
  async effect(action, { getState, extra, cancelActiveListeners, delay }) {
    cancelActiveListeners();
    await delay(SAVE_CACHE_AFTER_MS);
    const others = getState().saved.filter((reply) => !isHome(reply));
    await extra.account.current?.shelf.write('cache/others', others);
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
      dispatch(doubtChat());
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
    keepDraft,
    dropDraft,
    dropUploadsOfDraft,
    keepHome,
    keepReplies,
    followMe,
    keepTasks,
    keepPayslips,
    keepArticles,
    sendLanguage,
  ];
  if (extra.platform.reminders) reactions.push(keepReminders(extra.platform.reminders));
  reactions.forEach((reaction) => startListening(reaction));
  return middleware;
}
