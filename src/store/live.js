import { MINUTE, SECOND } from '@cadran/common/time.js';
import { followPushChannel } from '../services/pushChannel.js';
import { openSocket } from '../services/socket.js';
import { backoff } from '../utils/backoff.js';
import { api, TAGS } from './api.js';
import { isPassing, notificationPushed } from './banners.js';
import { isPunch, leavesHomeAlone } from './punches.js';
import { renewMentions, renewOldest } from './renewals.js';
import { closeUndoWindows } from './taskTaps.js';

const REFETCH_EVERY = 2 * MINUTE;
// An administrator hears of every punch in the company.
const BETWEEN_HINTS = SECOND;
const HINT_COMES_WITHIN = 150;
// Their events name a member, as nearly every reply does.
const ABOUT_MEMBERS = ['me', 'members', 'directory', 'notifications'];

/** Keeps what is on screen fresh and the outbox moving. Gives the `socket`, `expectHint`, `readFailed` and `close`. */
export function stayLive(
  { server, client, outbox, uploader, chat },
  { dispatch, getState },
  { platform, WebSocket, openPushChannel },
) {
  const refetch = (tags) => dispatch(api.util.invalidateTags(tags));
  const hinted = new Set();
  const frameListeners = new Set();
  let resting = null;
  let changed = [];
  let followed = null;
  let [gapTimer, retryTimer, retries] = [null, null, 0];

  function followHints() {
    // A turn later, by when those on screen have been refetched.
    if (followed) dispatch(renewMentions(followed.ids, followed.time));
    [followed, changed] = [changed.length > 0 && { ids: changed, time: outbox.mark() }, []];
    resting = hinted.size > 0 ? setTimeout(followHints, BETWEEN_HINTS) : null;
    if (resting) refetch([...hinted]);
    hinted.clear();
  }

  function onFrame({ type, data }) {
    frameListeners.forEach((listener) => listener({ type, data }));
    if (type === 'record.changed') hinted.add(leavesHomeAlone(getState(), data) ? 'punches' : data.module);
    if (type === 'record.changed' && !ABOUT_MEMBERS.includes(data.module)) changed.push(data.id);
    if (type === 'notification' && data.seq) dispatch(notificationPushed(data));
    if (type === 'notification' && !isPassing(data)) hinted.add('notifications');
    if (type === 'gap') gapTimer ??= setTimeout(catchUp, data.refetchInMs);
    chat.hear({ type, data });
    if (!resting) followHints();
  }

  /** For the member's own write. Its event is on its way, and one refetch serves for both. */
  function expectHint(item) {
    hinted.add(isPunch(item) && item.state === 'sent' ? 'punches' : item.module);
    resting ??= setTimeout(followHints, HINT_COMES_WITHIN);
  }

  const channel = openPushChannel?.({
    request: client.request,
    onFrame: (listener) => frameListeners.add(listener) && (() => frameListeners.delete(listener)),
  });
  const push = channel && followPushChannel(channel, (pushed) => dispatch(notificationPushed(pushed)));

  // Without the socket there is no use in trying, and its return brings a catch-up.
  function retryReads() {
    retryTimer = null;
    if (socket.isOpen()) refetch(TAGS);
  }

  /** A read can meet a failing server while the socket is on a sound one. */
  function readFailed({ status }) {
    if (status === 0 || status === 503) retryTimer ??= setTimeout(retryReads, backoff((retries += 1)));
  }

  function catchUp() {
    [gapTimer, retryTimer].forEach((each) => clearTimeout(each));
    [gapTimer, retryTimer, retries] = [null, null, 0];
    push?.retry();
    outbox.resume();
    uploader.resume();
    chat.catchUp();
    refetch(TAGS);
    dispatch(renewOldest());
  }

  const socket = openSocket({
    server,
    client,
    WebSocket,
    onFrame,
    onGap: catchUp,
    onFirstOpen: chat.catchUp,
  });
  const timer = setInterval(catchUp, REFETCH_EVERY);
  const stopWatching = platform.onWake(() => {
    socket.hurry();
    catchUp();
  });
  const stopWatchingSleep = platform.onSleep?.(() => {
    dispatch(closeUndoWindows());
    chat.save();
  });

  function close() {
    socket.close();
    push?.close();
    clearInterval(timer);
    [resting, gapTimer, retryTimer].forEach((each) => clearTimeout(each));
    stopWatching();
    stopWatchingSleep?.();
  }

  return { socket, expectHint, readFailed, close };
}
