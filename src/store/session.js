import { createAction, createSlice } from '@reduxjs/toolkit';

/** Every slice that holds something of a member empties on this. */
export const signedOut = createAction('session/signedOut');

const SIGNED_OUT = { me: null, expiredEmail: null, offerPassword: false, codeRequest: null };

export const session = createSlice({
  name: 'session',
  initialState: { server: null, workspace: null, ...SIGNED_OUT },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload }),
    workspaceChosen: (state, { payload }) => ({
      ...state,
      ...payload,
      expiredEmail: null,
      codeRequest: null,
    }),
    // Kept, because a phone may close the app while the member reads their mail.
    codeRequestChanged: (state, { payload }) => ({ ...state, codeRequest: payload }),
    signedIn: (state, { payload }) => ({ ...state, ...SIGNED_OUT, ...payload }),
    passwordOfferAnswered: (state) => ({ ...state, offerPassword: false }),
    meChanged(state, { payload: me }) {
      const { name, slug, sendsMail } = me.workspace;
      return { ...state, me, workspace: { name, slug, sendsMail } };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => ({
      ...state,
      ...SIGNED_OUT,
      expiredEmail: payload.expired ? state.me.email : null,
    })),
});

export const {
  codeRequestChanged,
  sessionRestored,
  workspaceChosen,
  signedIn,
  passwordOfferAnswered,
  meChanged,
} = session.actions;
