import { credentialIn } from '../services/client.js';
import { httpTo, leaveAccount, openAccount } from './account.js';
import { serverHasLanguage } from './preferences.js';
import { signedIn, workspaceChosen } from './session.js';

export const chooseWorkspace =
  ({ server, name }) =>
  async (dispatch) => {
    const workspace = await dispatch(httpTo(server))({ url: '/workspaces/check', params: { name } });
    dispatch(workspaceChosen({ server, workspace }));
  };

const postAccount =
  (url, fields) =>
  (dispatch, getState, { platform }) => {
    const { server, workspace } = getState().session;
    const data = { ...fields, workspace: workspace.slug, cookie: platform.credentials.inCookie };
    return dispatch(httpTo(server))({ method: 'post', url, data });
  };

export const requestCode = (email) => postAccount('/auth/otp', { email });

/** Signs in with `{ email, password }` or `{ email, code }`. */
export const signIn =
  (proof, { forgotPassword = false } = {}) =>
  async (dispatch, getState, { platform }) => {
    const reply = await dispatch(postAccount(proof.code ? '/auth/otp' : '/auth/login', proof));
    const { member: me, accessToken } = reply;
    await platform.credentials.write(me.id, credentialIn(reply));
    dispatch(serverHasLanguage(me.locale));

    const offerPassword = forgotPassword || me.mustChangePassword || !me.hasPassword;
    const { server } = getState().session;
    await dispatch(openAccount({ server, memberId: me.id, accessToken }, signedIn({ me, offerPassword })));
  };

/** The device is cleared whether or not the server can be told. */
export const signOut =
  () =>
  async (dispatch, getState, { account }) => {
    account.current.client.request({ method: 'post', url: '/auth/logout' }).catch(() => null);
    await dispatch(leaveAccount({ expired: false }));
  };
