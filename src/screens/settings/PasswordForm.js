import { LIMITS } from '@cadran/common/limits.js';
import { passwordChange } from '@cadran/common/schemas/auth.js';
import { Card } from '../../components/Card.js';
import { Submit } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { homeApi } from '../../store/homeApi.js';

export function PasswordForm({ leaveLabel, onLeave }) {
  const t = useT();
  const send = useSend();
  const { needsCurrentPassword, mayBeShared, workspace } = useMe();
  const form = useForm({
    schema: passwordChange,
    defaults: { currentPassword: '', password: '' },
    toInput: (values) => ({ ...values, currentPassword: values.currentPassword || undefined }),
    async submit(input) {
      await send(homeApi.changePassword, input);
      showToast(t('password.saved'));
      onLeave();
    },
  });

  return (
    <>
      <Card>
        {mayBeShared && <Text>{t('password.mayBeShared')}</Text>}
        <Text tone="grey">{t('password.explanation')}</Text>
        {needsCurrentPassword && (
          <TextField
            form={form}
            name="currentPassword"
            kind="password"
            label={t('password.current')}
            hint={workspace.sendsMail ? t('password.unknown') : undefined}
          />
        )}
        <TextField
          form={form}
          name="password"
          kind="newPassword"
          label={t('password.new')}
          hint={t('password.rule', { limit: LIMITS.passwordMin })}
          last
        />
      </Card>
      <Submit form={form} label={t('common.save')} secondary={{ label: leaveLabel, onPress: onLeave }} />
    </>
  );
}
