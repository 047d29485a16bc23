import { passwordSignIn } from '@cadran/common/schemas/auth.js';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Submit } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { requestCode, signIn } from '../../store/signIn.js';

const schema = passwordSignIn.pick({ email: true, password: true });

export function SignInForm({ email, sendsMail, onCodeSent }) {
  const t = useT();
  const dispatch = useDispatch();
  const form = useForm({
    schema,
    defaults: { email, password: '' },
    submit: (proof) => dispatch(signIn(proof)),
  });

  const mailCode = (forgotPassword) => async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const address = form.getValues('email').trim();
    await dispatch(requestCode(address));
    onCodeSent({ email: address, forgotPassword });
  };
  const askForCode = useAction(mailCode(false));
  const recover = useAction(mailCode(true));

  return (
    <>
      <TextField form={form} name="email" kind="email" autoComplete="username" label={t('auth.email')} />
      <TextField form={form} name="password" kind="password" label={t('auth.password')} last />
      <Submit form={form} label={t('auth.signIn')} />
      {sendsMail ? (
        <>
          <Button look="outlined" icon="email-outline" label={t('auth.mailCode')} {...askForCode} />
          <Button look="plain" label={t('auth.forgot')} {...recover} />
        </>
      ) : (
        <Text variant="bodySmall" tone="grey" centred>
          {t('auth.forgotWithoutMail')}
        </Text>
      )}
    </>
  );
}
