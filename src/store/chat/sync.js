// Fetches what the store lacks. Conversations are fetched one after another, so no reply overtakes an earlier one.
import { LIMITS } from '@cadran/common/limits.js';
import { backoff } from '../../utils/backoff.js';
import { isDenial } from '../saved.js';
import { chatActions as actions } from './slice.js';
import { byActivity, isBehind } from './summaries.js';

const REST_MS = 250;
// The latest conversations are fetched before they are opened, to open at once and to be read offline.
const FETCHED_AHEAD = 12;

export function createSync({ dispatch, getState, request, sendRead }) {
  const state = () => getState().chat;
  const doubted = new Set();
  const pages = new Map();
  let listIsDue = false;
  let [busy, again, failures, timer, closed] = [false, false, 0, null, false];

  /** A version lower than one known before asking means that the server has been restored from a backup. */
  const wentBack = (known, { id, version }) => version < known[id]?.heard;

  async function fetchList() {
    const known = state().summaries;
    const items = [];
    let cursor;
    do {
      const page = await request({ url: '/conversations', params: { limit: LIMITS.pageMax, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    dispatch(actions.conversationsLost(items.filter((item) => wentBack(known, item)).map(({ id }) => id)));
    dispatch(actions.conversationsListed(items));
    // One that is missing may only have moved from a later page to an earlier one.
    const listed = new Set(items.map(({ id }) => id));
    for (const id of Object.keys(known)) if (!listed.has(id)) doubted.add(id);
  }

  /** Fetches the page that ends `before` a message, or with none starts the thread afresh from the latest. */
  async function readPage(id, before) {
    const page = { ...(await request({ url: `/conversations/${id}/messages`, params: { before } })), id };
    dispatch(before ? actions.pageFetched(page) : actions.latestFetched({ ...page, fetchedAt: Date.now() }));
  }

  function fetchPage(id, before) {
    const key = `${id} ${before}`;
    if (!pages.has(key))
      pages.set(
        key,
        readPage(id, before).finally(() => pages.delete(key)),
      );
    return pages.get(key);
  }

  async function fetchChanges(id) {
    const { summaries: known, threads } = state();
    const after = threads[id]?.version;
    const { conversation, ...changes } = threads[id]
      ? await request({ url: `/conversations/${id}/changes`, params: { after, limit: LIMITS.pageMax } })
      : { conversation: await request({ url: `/conversations/${id}` }) };
    if (wentBack(known, conversation)) dispatch(actions.conversationsLost([id]));
    dispatch(actions.conversationFetched(conversation));
    if (changes.nextCursor) await fetchPage(id);
    else if (changes.items)
      dispatch(actions.changesFetched({ ...changes, id, after, heard: known[id].heard }));
  }

  async function round() {
    let failure;
    // One conversation's trouble holds up no other. With no network, the rest can wait.
    const attempt = (id, work) =>
      work.catch((error) => {
        if (isDenial(error)) dispatch(actions.conversationsLost([id]));
        else if (error.status) failure = error;
        else throw error;
      });

    for (const [id, seq] of Object.entries(state().reads))
      await attempt(
        id,
        sendRead(id, seq).then(() => dispatch(actions.readSent({ id, seq }))),
      );
    if (listIsDue) {
      listIsDue = false;
      await fetchList().catch((error) => {
        if (error.status) dispatch(actions.listFailed(error));
        throw error;
      });
    }
    const late = byActivity(state().summaries).filter(
      (summary) => isBehind(summary) || state().threads[summary.id]?.version < summary.heard,
    );
    for (const id of new Set([...doubted, ...late.map((summary) => summary.id)])) {
      doubted.delete(id);
      await attempt(id, fetchChanges(id));
    }
    for (const { id } of byActivity(state().summaries).slice(0, FETCHED_AHEAD))
      if (!state().threads[id]) await attempt(id, fetchPage(id));
    if (failure) throw failure;
  }

  async function work() {
    clearTimeout(timer);
    [busy, again, timer] = [true, false, null];
    try {
      await round();
      failures = 0;
    } catch (error) {
      if (isDenial(error)) dispatch(actions.chatRestored());
      else [failures, listIsDue, again] = [failures + 1, true, true];
    }
    if (closed) return;
    const next = () => (again ? work() : ([busy, timer] = [false, null]));
    timer = setTimeout(next, failures > 0 ? backoff(failures) : REST_MS);
  }

  /** Does whatever the store's state calls for. */
  const poke = () => void (busy || closed ? (again = true) : work());

  return {
    poke,
    fetchPage: (id, before) => fetchPage(id, before).then(poke),

    /** Asks again about one conversation. */
    doubt: (id) => doubted.add(id) && poke(),

    /** Asks again about them all, without further delay. */
    catchUp() {
      listIsDue = true;
      if (state().failure) dispatch(actions.listAsked());
      return timer && !closed ? void work() : poke();
    },

    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
