import { MINUTE, SECOND } from '@cadran/common/time.js';
import { openSocket } from '../services/socket.js';
import { api, TAGS } from './api.js';

const REFETCH_EVERY = 2 * MINUTE;
// An administrator hears of every punch in the company.
const BETWEEN_HINTS = SECOND;

/** Keeps what is on screen fresh and the outbox moving. Gives the function that stops it. */
export function stayLive({ server, client, outbox }, dispatch, { platform, WebSocket }) {
  const refetch = (tags) => dispatch(api.util.invalidateTags(tags));
  const hinted = new Set();
  let resting = null;

  function followHints() {
    resting = hinted.size > 0 ? setTimeout(followHints, BETWEEN_HINTS) : null;
    if (resting) refetch([...hinted]);
    hinted.clear();
  }

  function onFrame({ type, data }) {
    if (type !== 'record.changed') return;
    hinted.add(data.module);
    if (!resting) followHints();
  }

  function catchUp() {
    outbox.resume();
    refetch(TAGS);
  }

  const socket = openSocket({ server, client, WebSocket, onFrame, onGap: catchUp });
  const timer = setInterval(catchUp, REFETCH_EVERY);
  const stopWatching = platform.onWake(() => {
    socket.hurry();
    catchUp();
  });

  return () => {
    socket.close();
    clearInterval(timer);
    clearTimeout(resting);
    stopWatching();
  };
}
