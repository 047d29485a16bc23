import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api.js';
import { articleCopies } from './articlesApi.js';
import { question } from './assistantApi.js';
import { banners } from './banners.js';
import { chat } from './chat/slice.js';
import { drafts } from './drafts.js';
import { outbox } from './outbox.js';
import { preferences } from './preferences.js';
import { createReactions } from './reactions.js';
import { saved } from './saved.js';
import { session } from './session.js';
import { status } from './status.js';
import { uploads } from './uploads.js';

/**
 * Takes `platform`, `storage`, `WebSocket`, `adapter`, `openPushChannel` and `deviceLanguages`.
 * Nothing under store/ imports React Native, so the same store runs in Node.
 */
export function createStore(handed) {
  const extra = { ...handed, account: { current: null } };
  return configureStore({
    reducer: combineSlices(
      status,
      session,
      preferences,
      drafts,
      outbox,
      uploads,
      saved,
      banners,
      chat,
      articleCopies,
      question,
      api,
    ),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(createReactions(extra))
        .concat(api.middleware),
    devTools: false,
  });
}
