import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useT } from '../../hooks/useT.js';
import { openInvitation } from '../../store/invitations.js';

/** Follows an invitation's link, whether it started the app or came later. */
export function useInvitationLinks() {
  const t = useT();
  const dispatch = useDispatch();
  const follow = useEffectEvent((url) => {
    const refusal = dispatch(openInvitation(url));
    if (refusal) showToast(t(refusal), 'error');
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => follow(url));
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
