import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { codeRequestChanged } from '../../store/session.js';
import { requestCode } from '../../store/signIn.js';
import { CodeForm } from './CodeForm.js';
import { EntryPage } from './EntryPage.js';

/** Signing in from a link. Anyone can write a link, so this names the server and asks for no password. */
export function Invitation({ request }) {
  const t = useT();
  const dispatch = useDispatch();
  const { email, invitation, sentAt } = request;
  const ask = useAction(async () => {
    await dispatch(requestCode(email));
    dispatch(codeRequestChanged({ ...request, sentAt: Date.now() }));
  });

  return (
    <EntryPage title={t('auth.workspaceTitle')}>
      <Card title={t('auth.join', { workspace: invitation.workspace })}>
        <Row flush icon="server-outline" title={new URL(invitation.server).host} lines={[t('auth.server')]} />
        {sentAt ? (
          <CodeForm email={email} onBack={() => dispatch(codeRequestChanged({ email, invitation }))} />
        ) : (
          <>
            <Row flush icon="account-outline" title={email} lines={[t('auth.email')]} />
            <Text tone="grey">{t('auth.joinHint')}</Text>
            <Button icon="email-outline" label={t('auth.mailCode')} {...ask} />
            <Button
              look="plain"
              label={t('auth.otherWay')}
              onPress={() => dispatch(codeRequestChanged(null))}
            />
          </>
        )}
      </Card>
    </EntryPage>
  );
}
