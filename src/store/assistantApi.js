import { LIMITS } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import { createSlice } from '@reduxjs/toolkit';
import { addEndpoints, api } from './api.js';
import { draftDropped } from './drafts.js';
import { signedOut } from './session.js';

// The server gives up first.
const PATIENCE = (LIMITS.answerSeconds + 15) * SECOND;

export const PROMPT_DRAFT = 'prompt';

export const assistantApi = addEndpoints(['assistant'], ({ read, list, write }) => ({
  thread: list('/assistant'),
  exchange: read((id) => `/assistant/${id}`, { unsaved: true }),
  clearThread: write('delete', '/assistant'),
}));

export const { confirmProposal } = addEndpoints(
  ['assistant', 'tasks', 'tickets', 'projects'],
  ({ write }) => ({
    confirmProposal: write('post', (id) => `/assistant/${id}/confirm`),
  }),
);

/**
 * The latest question, which goes on when its screen is left: what was `asked`, then also its `error`, or in its place
 * the `exchange` and when it was `answeredAt`.
 */
export const question = createSlice({
  name: 'question',
  initialState: {},
  reducers: { questionChanged: (state, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => ({})).addMatcher(assistantApi.clearThread.matchFulfilled, () => ({})),
});

const { questionChanged } = question.actions;
const underWay = new WeakMap();

export const cancelQuestion =
  () =>
  (dispatch, getState, { account }) => {
    underWay.get(account.current)?.abort();
    dispatch(questionChanged({}));
  };

export const questionAnswered =
  (exchange) =>
  (dispatch, getState, { account }) => {
    underWay.delete(account.current);
    if (getState().drafts[PROMPT_DRAFT]?.values.typed.trim() === exchange.prompt)
      dispatch(draftDropped(PROMPT_DRAFT));
    dispatch(questionChanged({ exchange, answeredAt: account.current.outbox.mark() }));
    dispatch(api.util.invalidateTags(['assistant']));
  };

/** Its draft, if it was typed, stays until it has been answered. */
export const askAssistant =
  (asked) =>
  async (dispatch, getState, { account }) => {
    dispatch(cancelQuestion());
    const [asker, controller] = [account.current, new AbortController()];
    underWay.set(asker, controller);
    dispatch(questionChanged({ asked }));

    const request = {
      method: 'post',
      url: '/assistant',
      data: asked,
      timeout: PATIENCE,
      signal: controller.signal,
    };
    const { exchange, error } = await asker.client.request(request).then(
      (reply) => ({ exchange: reply }),
      (failure) => ({ error: failure }),
    );
    if (controller.signal.aborted || underWay.get(account.current) !== controller) return;
    dispatch(exchange ? questionAnswered(exchange) : questionChanged({ asked, error }));
  };
