// An account is one member on one server: their client, shelf of storage, outbox, uploader and chat.
// They are made together and closed together, so nothing of one member is ever sent as another.
import { DEFAULT_LOCALE, LOCALES } from '@cadran/common/i18n/translator.js';
import { LIMITS } from '@cadran/common/limits.js';
import { MINUTE } from '@cadran/common/time.js';
import { createClient } from '../services/client.js';
import { createHttp } from '../services/http.js';
import { createOutbox } from '../services/outbox.js';
import { accountShelf, CHAT_CACHE, deviceShelf } from '../services/storage.js';
import { afterUploads } from '../services/uploads/afterUploads.js';
import { createUploader } from '../services/uploads/uploader.js';
import { api } from './api.js';
import { createChatLink } from './chat/link.js';
import { chatActions } from './chat/slice.js';
import { draftsRestored } from './drafts.js';
import { homeApi } from './homeApi.js';
import { stayLive } from './live.js';
import { outboxChanged } from './outbox.js';
import { preferencesRestored } from './preferences.js';
import { savedRestored } from './saved.js';
import { sessionRestored, signedOut } from './session.js';
import { contactMade, readinessChanged } from './status.js';
import { uploadsChanged } from './uploads.js';

export const httpTo =
  (server) =>
  (dispatch, getState, { adapter }) =>
    createHttp({
      server,
      adapter,
      getLanguage: () => getState().preferences.language,
      onContact: (online) => dispatch(contactMade(online)),
    });

export const closeAccount =
  () =>
  (dispatch, getState, { account }) => {
    account.current?.close();
    account.current = null;
    dispatch(api.util.resetApiState());
  };

/** After an expiry the member's drafts and queue wait for their return. After signing out nothing stays. */
export const leaveAccount =
  ({ expired }) =>
  async (dispatch, getState, { account, platform }) => {
    if (!account.current) return;
    const { shelf, files, memberId } = account.current;
    dispatch(closeAccount());
    dispatch(signedOut({ expired }));
    await Promise.all([platform.credentials.remove(memberId), expired ? shelf.dropCaches() : shelf.clear()]);
    platform.viewer?.dropCopies?.();
    if (!expired) await files.clear();
  };

/** Loads what the device holds for a member, then dispatches `arrival`, the action that shows their screens. */
export const openAccount =
  ({ server, memberId, accessToken }, arrival) =>
  async (dispatch, getState, extra) => {
    const shelf = accountShelf(extra.storage, server, memberId);
    const client = createClient({
      http: dispatch(httpTo(server)),
      credentials: extra.platform.credentials,
      memberId,
      accessToken,
      onExpired: () => dispatch(leaveAccount({ expired: true })),
    });
    const chat = createChatLink({ client, shelf, memberId, dispatch, getState });
    const requestFor = (item) =>
      item.module === 'chat' ? (config) => chat.deliver(item, config) : client.request;
    const expectHint = (item) => extra.account.current?.live.expectHint(item);
    const outbox = createOutbox({
      shelf,
      send: (config, item) => afterUploads(uploader, requestFor(item), config),
      onChange: (items) => dispatch(outboxChanged(items)),
      onSettled: expectHint,
    });
    const files = extra.platform.uploads.openFiles(memberId);
    const uploader = createUploader({
      ...{ shelf, files },
      request: client.request,
      mark: outbox.mark,
      onChange: (uploads) => dispatch(uploadsChanged(uploads)),
      onRecorded: expectHint,
    });

    const [caches, drafts, chats] = await Promise.all([
      shelf.readAll('cache/'),
      shelf.readAll('drafts/'),
      shelf.read(CHAT_CACHE),
    ]);
    const replies = caches.flat();
    for (const { data } of replies) outbox.mark(data.asOf);
    await Promise.all([outbox.resume(), uploader.reload()]);
    dispatch(closeAccount());
    dispatch(savedRestored(replies));
    dispatch(draftsRestored(drafts));
    dispatch(chatActions.chatRestored(chats));

    const live = stayLive({ server, client, outbox, uploader, chat }, { dispatch, getState }, extra);
    const close = () => [client, outbox, uploader, chat, live].forEach((part) => part.close());
    extra.account.current = { memberId, client, shelf, outbox, files, uploader, chat, live, close };
    dispatch(arrival);
    // Home carries the member's permissions, so it is kept fresh whichever screen is showing.
    dispatch(homeApi.home.initiate());
    chat.start(live.socket);
  };

/** Starts the app from what the device holds. It waits for no network. */
export const restore =
  () =>
  async (dispatch, getState, { storage, deviceLanguages }) => {
    const device = deviceShelf(storage);
    const [preferences, session] = await Promise.all([device.read('preferences'), device.read('session')]);
    const language = deviceLanguages.find((code) => LOCALES.includes(code)) ?? DEFAULT_LOCALE;
    dispatch(preferencesRestored({ language, ...preferences }));

    const codeIsLive = Date.now() - session?.codeRequest?.sentAt < LIMITS.codeMinutes * MINUTE;
    const arrival = sessionRestored({ ...session, ...(!codeIsLive && { codeRequest: null }) });
    await dispatch(
      session?.me ? openAccount({ server: session.server, memberId: session.me.id }, arrival) : arrival,
    );
    dispatch(readinessChanged(true));
  };

/** Follows what another tab has stored: a change to the outbox, an upload or a draft, or the sign-in. */
export const followOtherTab =
  (key, value) =>
  async (dispatch, getState, { account }) => {
    if (key.includes('/outbox/')) await account.current?.outbox.resume();
    if (key.includes('/uploads/')) await account.current?.uploader.reload();
    if (key.includes('/drafts/') && account.current)
      dispatch(draftsRestored(await account.current.shelf.readAll('drafts/')));
    if (!key.endsWith('/device/session')) return;
    const [theirs, ours] = [JSON.parse(value), getState().session];
    if (theirs?.me?.id === ours.me?.id && theirs?.offerPassword === ours.offerPassword) return;
    // While the store isn't ready it writes nothing back.
    dispatch(readinessChanged(false));
    dispatch(closeAccount());
    dispatch(signedOut({ expired: false }));
    await dispatch(restore());
  };
