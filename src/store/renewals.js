// Saved replies that no screen is showing are asked for again too. That keeps them worth reading offline, and
// takes off the device what the member may no longer see.
import { HOUR } from '@cadran/common/time.js';
import { HOME_KEY, isDenial, replyRenewed } from './saved.js';

const AT_ONCE = 5;
const IDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const mentioned = new WeakMap();

function mentions(reply, ids) {
  if (!mentioned.has(reply)) mentioned.set(reply, new Set(JSON.stringify(reply).match(IDS)));
  return ids.some((id) => mentioned.get(reply).has(id));
}

const asOf = ({ data }) => (data.pages?.[0] ?? data).asOf;
const savedBefore = (state, time) =>
  state.saved.filter((reply) => reply.key !== HOME_KEY && asOf(reply) < time);

const renew =
  (reply) =>
  async (dispatch, getState, { account }) => {
    const { client, outbox } = account.current;
    const time = outbox.mark();
    const outcome = await client.request(reply.request).then(
      (data) => ({ data: { ...data, asOf: time } }),
      (error) => ({ error }),
    );
    if (!getState().saved.includes(reply) || !(outcome.data || isDenial(outcome.error))) return;
    dispatch(replyRenewed({ key: reply.key, data: outcome.data }));
    // What lies beneath a record that is gone names it, as a file does its folder.
    if (outcome.error) dispatch(renewMentions(reply.key.match(IDS) ?? [], time));
  };

/** Renews the latest replies from before `time` that name one of these records, and drops the others. */
export const renewMentions =
  (ids, time) =>
  (dispatch, getState, { account }) => {
    const stale = account.current
      ? savedBefore(getState(), time).filter((reply) => mentions(reply, ids))
      : [];
    stale.forEach((reply, index) =>
      dispatch(index < AT_ONCE ? renew(reply) : replyRenewed({ key: reply.key })),
    );
  };

/** Changes go unheard while the app is closed, so each reply also gets its turn once it is an hour old. */
export const renewOldest = () => (dispatch, getState) =>
  savedBefore(getState(), Date.now() - HOUR)
    .sort((a, b) => asOf(a) - asOf(b))
    .slice(0, AT_ONCE)
    .forEach((reply) => dispatch(renew(reply)));
