import { useDispatch } from 'react-redux';
import { useT } from '../../hooks/useT.js';
import { passwordOfferAnswered } from '../../store/session.js';
import { PasswordForm } from '../settings/PasswordForm.js';
import { EntryPage } from './EntryPage.js';

/** Asks for a password of one's own, after a first one, an invitation or a forgotten one. */
export function WelcomeScreen() {
  const t = useT();
  const dispatch = useDispatch();
  return (
    <EntryPage title={t('password.chooseTitle')}>
      <PasswordForm leaveLabel={t('password.notNow')} onLeave={() => dispatch(passwordOfferAnswered())} />
    </EntryPage>
  );
}
