import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useT } from '../../hooks/useT.js';
import { openInvitation } from '../../store/invitations.js';

/** Follows an invitation's link, whether it started the app or came later. */
export function useInvitationLinks() {
  const t = useT();
  const dispatch = useDispatch();
  const isSignedIn = useSelector((state) => Boolean(state.session.me));
  const waiting = useRef(null);
  const follow = useEffectEvent((url) => {
    const refusal = dispatch(openInvitation(url));
    waiting.current = refusal === 'auth.signOutFirst' ? url : null;
    if (refusal) showToast(t(refusal), 'error');
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => follow(url));
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);

  // After a change of address, the sign-in that stood in the link's way has already ended on the server.
  useEffect(() => {
    if (!isSignedIn) follow(waiting.current);
  }, [isSignedIn]);
}
