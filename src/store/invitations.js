import { passwordSignIn } from '@cadran/common/schemas/auth.js';
import { originOf } from '../services/address.js';
import { codeRequestChanged } from './session.js';

export const INVITATION_LINK = /^(?:[^?]*\/)?join\/?\?([^#]*)/;

/**
 * Offers to sign in as an invitation's link says, or gives the key of why not. Any other link is left alone.
 * The device keeps its own server and workspace until a code has worked, so no password can go to the link's.
 */
export const openInvitation =
  (url) =>
  (dispatch, getState, { platform }) => {
    const [, query] = url?.match(INVITATION_LINK) ?? [];
    if (!query) return null;
    const given = Object.fromEntries(new URLSearchParams(query));
    const { address, changeable, accepts } = platform.server;
    const server = changeable && given.server ? originOf(given.server) : address;
    const account = passwordSignIn.pick({ workspace: true, email: true });
    const { workspace, email } = account.safeParse(given).data ?? {};
    if (!server || !email) return 'auth.brokenLink';
    if (!accepts(server)) return 'invalid.insecureServer';

    const { session } = getState();
    if (session.me)
      return session.server === server && session.me.email === email ? null : 'auth.signOutFirst';
    const request = { email, invitation: { server, workspace } };
    const { sentAt, ...pending } = session.codeRequest ?? {};
    // Opening the link again must not take away the field for a code that is on its way.
    if (JSON.stringify(pending) !== JSON.stringify(request)) dispatch(codeRequestChanged(request));
    return null;
  };
