import { Page } from '../../components/Page.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { PasswordForm } from './PasswordForm.js';

export function PasswordScreen() {
  const t = useT();
  return (
    <Page title={t('password.title')}>
      <PasswordForm leaveLabel={t('common.cancel')} onLeave={useGoBack()} />
    </Page>
  );
}
