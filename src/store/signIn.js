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

/** Where to sign in. Only a code ever goes where an invitation's link says. */
const placeOf = ({ server, workspace, codeRequest }, { password }) =>
  (!password && codeRequest?.invitation) || { server, workspace: workspace.slug };

const postAccount =
  (url, fields) =>
  (dispatch, getState, { platform }) => {
    const { server, workspace } = placeOf(getState().session, fields);
    const data = { ...fields, workspace, cookie: platform.credentials.inCookie };
    return dispatch(httpTo(server))({ method: 'post', url, data });
  };

export const requestCode = (email) => postAccount('/auth/otp', { email });

/** Signs in with `{ email, password }` or `{ email, code }`. */
export const signIn =
  (proof, { forgotPassword = false } = {}) =>
  async (dispatch, getState, { platform }) => {
    const { server } = placeOf(getState().session, proof);
    const reply = await dispatch(postAccount(proof.code ? '/auth/otp' : '/auth/login', proof));
    const { member: me, accessToken } = reply;
    await platform.credentials.write(me.id, credentialIn(reply));
    dispatch(serverHasLanguage(me.locale));

    const offerPassword = forgotPassword || me.mustChangePassword || me.mayBeShared || !me.hasPassword;
    const { name, slug, sendsMail } = me.workspace;
    const arrival = signedIn({ server, workspace: { name, slug, sendsMail }, me, offerPassword });
    await dispatch(openAccount({ server, memberId: me.id, accessToken }, arrival));
  };

/** The device is cleared whether or not the server can be told. */
export const signOut =
  () =>
  async (dispatch, getState, { account }) => {
    account.current.client.request({ method: 'post', url: '/auth/logout' }).catch(() => null);
    await dispatch(leaveAccount({ expired: false }));
  };
