import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useT } from '../../hooks/useT.js';
import { codeRequestChanged, workspaceChosen } from '../../store/session.js';
import { CodeForm } from './CodeForm.js';
import { EntryPage } from './EntryPage.js';
import { Invitation } from './Invitation.js';
import { SignInForm } from './SignInForm.js';

export function SignInScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const session = useSelector((state) => state.session);
  // The screen is still drawn while it slides away, after the workspace has been forgotten.
  const [workspace] = useState(session.workspace);
  const { codeRequest } = session;
  const [email, setEmail] = useState(session.expiredEmail ?? '');
  const change = () => dispatch(workspaceChosen({ workspace: null }));

  function leaveCode() {
    setEmail(codeRequest.email);
    dispatch(codeRequestChanged(null));
  }

  if (codeRequest?.invitation) return <Invitation request={codeRequest} />;
  if (!workspace) return null;
  return (
    <EntryPage title={t('auth.signInTitle')}>
      {session.expiredEmail && <Notice message={t('auth.expired')} />}
      <Card
        title={workspace.name}
        aside={<Button look="plain" label={t('auth.changeWorkspace')} onPress={change} />}
      >
        {codeRequest ? (
          <CodeForm {...codeRequest} onBack={leaveCode} />
        ) : (
          <SignInForm
            email={email}
            sendsMail={workspace.sendsMail}
            onCodeSent={(request) => dispatch(codeRequestChanged({ ...request, sentAt: Date.now() }))}
          />
        )}
      </Card>
    </EntryPage>
  );
}
