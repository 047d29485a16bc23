import { decision } from '@cadran/common/schemas/requests.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';

function RevokeDialog({ expense: { id, askedAt, memberName }, onClose }) {
  const t = useT();
  const send = useSend();
  const form = useForm({
    draft: `revocation ${id}`,
    schema: decision,
    defaults: { note: '' },
    async submit(input) {
      await send(expensesApi.revokeExpense, { ...input, id, askedAt });
      showToast(t('reimbursements.revoked'));
      onClose();
    },
  });
  const action = { label: t('reimbursements.confirm'), tone: 'red' };
  return (
    <FormDialog {...{ form, action, onClose }} title={t('reimbursements.revoke')}>
      <Text tone="grey">{t('reimbursements.revokeMessage')}</Text>
      <TextField
        form={form}
        name="note"
        kind="long"
        label={t('common.optionalNote')}
        hint={t('approvals.noteHint', { name: memberName })}
      />
    </FormDialog>
  );
}

/** An approver's way back from an approval that was a mistake. */
export function Revocation({ expense }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="outlined" tone="red" label={t('reimbursements.revoke')} onPress={() => setAsking(true)} />
      {asking && <RevokeDialog expense={expense} onClose={() => setAsking(false)} />}
    </>
  );
}
