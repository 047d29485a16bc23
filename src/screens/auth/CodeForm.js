import { codeSignIn } from '@cadran/common/schemas/auth.js';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Submit } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { requestCode, signIn } from '../../store/signIn.js';

const schema = codeSignIn.pick({ code: true });

export function CodeForm({ email, forgotPassword, onBack }) {
  const t = useT();
  const dispatch = useDispatch();
  const form = useForm({
    schema,
    defaults: { code: '' },
    submit: ({ code }) => dispatch(signIn({ email, code }, { forgotPassword })),
  });
  const resend = useAction(async () => {
    await dispatch(requestCode(email));
    showToast(t('auth.codeResent'));
  });

  return (
    <>
      <Text tone="grey">{t('auth.codeSent', { email })}</Text>
      <TextField form={form} name="code" kind="code" label={t('auth.code')} autoFocus last />
      <Submit form={form} label={t('auth.signIn')} secondary={{ label: t('common.back'), onPress: onBack }} />
      <Button look="plain" label={t('auth.resend')} {...resend} />
    </>
  );
}
