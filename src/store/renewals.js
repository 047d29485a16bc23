// Saved replies that no screen is showing are asked for again too. That keeps them worth reading offline, and
// takes off the device what the member may no longer see.
import { HOUR } from '@cadran/common/time.js';
import { HOME_KEY, isDenial, replyRenewed } from './saved.js';

const AT_ONCE = 5;
const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

const texts = new WeakMap();

function textOf(reply) {
  if (!texts.has(reply)) texts.set(reply, reply.key + JSON.stringify(reply.data));
  return texts.get(reply);
}

const asOf = ({ data }) => (data.pages?.[0] ?? data).asOf;
const savedBefore = (state, time) =>
  state.saved.filter((reply) => reply.key !== HOME_KEY && asOf(reply) < time);

const isStale = (state, { key }, time) => savedBefore(state, time).some((reply) => reply.key === key);

const renew =
  (reply) =>
  async (dispatch, getState, { account }) => {
    const { client, outbox } = account.current;
    const time = outbox.mark();
    const outcome = await client.request(reply.request).then(
      (data) => ({ data: { ...data, asOf: time } }),
      (error) => ({ error }),
    );
    // A slow reply must not reach whoever has signed in since.
    if (account.current?.client !== client) return;
    if (!isStale(getState(), reply, time) || !(outcome.data || isDenial(outcome.error))) return;
    dispatch(replyRenewed({ key: reply.key, data: outcome.data }));
    // What lies beneath a record that is gone names it, as a file does its folder.
    const [id] = reply.key.match(ID) ?? [];
    if (outcome.error && id) await dispatch(renewMatching(new RegExp(id), time));
  };

/** One at a time, skipping those that have been refetched or dropped meanwhile. */
const renewMatching =
  (pattern, time) =>
  async (dispatch, getState, { account }) => {
    for (const reply of savedBefore(getState(), time).filter((each) => pattern.test(textOf(each))))
      if (account.current && isStale(getState(), reply, time)) await dispatch(renew(reply));
  };

/** Renews the replies from before `time` that are about one of these records, or list it. */
export const renewMentions = (ids, time) => renewMatching(new RegExp(`"id":"(${ids.join('|')})`), time);

/** Changes go unheard while the app is closed, so each reply also gets its turn once it is an hour old. */
export const renewOldest = () => (dispatch, getState) =>
  savedBefore(getState(), Date.now() - HOUR)
    .sort((a, b) => asOf(a) - asOf(b))
    .slice(0, AT_ONCE)
    .forEach((reply) => dispatch(renew(reply)));
