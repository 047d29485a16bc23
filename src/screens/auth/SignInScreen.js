import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useT } from '../../hooks/useT.js';
import { workspaceChosen } from '../../store/session.js';
import { CodeForm } from './CodeForm.js';
import { EntryPage } from './EntryPage.js';
import { SignInForm } from './SignInForm.js';

export function SignInScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const session = useSelector((state) => state.session);
  // The screen is still drawn while it slides away, after the workspace has been forgotten.
  const [workspace] = useState(session.workspace);
  const [{ email, codeSent, forgotPassword }, setAttempt] = useState({ email: session.expiredEmail ?? '' });
  const change = () => dispatch(workspaceChosen({ workspace: null }));

  return (
    <EntryPage title={t('auth.signInTitle')}>
      {session.expiredEmail && <Notice message={t('auth.expired')} />}
      <Card
        title={workspace.name}
        aside={<Button look="plain" label={t('auth.changeWorkspace')} onPress={change} />}
      >
        {codeSent ? (
          <CodeForm email={email} forgotPassword={forgotPassword} onBack={() => setAttempt({ email })} />
        ) : (
          <SignInForm
            email={email}
            sendsMail={workspace.sendsMail}
            onCodeSent={(attempt) => setAttempt({ ...attempt, codeSent: true })}
          />
        )}
      </Card>
    </EntryPage>
  );
}
