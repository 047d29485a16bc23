import { balanceUpdate } from '@cadran/common/schemas/leave.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { dotted } from '../../utils/text.js';
import { readAmount } from '../../utils/typedAmount.js';
import { DaysField, typeDays } from './DaysField.js';
import { useLeaveWords } from './useLeaveWords.js';

export function AdjustDialog({ member, balance: { type, daysTotal, daysUsed }, onClose }) {
  const t = useT();
  const words = useLeaveWords();
  const send = useSend();
  const form = useForm({
    draft: `balance ${member.id} ${type}`,
    schema: balanceUpdate,
    editing: true,
    defaults: { daysTotal: typeDays(daysTotal, useLanguage()), reason: '' },
    toInput: (values) => ({ ...values, daysTotal: readAmount(values.daysTotal) }),
    async submit(input) {
      await send(leaveApi.adjustBalance, { ...input, id: member.id, type });
      showToast(t('leave.balances.adjusted'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={dotted(words.typeOf({ type }), member.name)} onClose={onClose}>
      <DaysField
        form={form}
        name="daysTotal"
        label={t('leave.balances.newTotal')}
        hint={t('leave.balances.alreadyUsed', { days: words.days(daysUsed) })}
      />
      <TextField
        form={form}
        name="reason"
        kind="long"
        label={t('common.reason')}
        hint={t('leave.balances.reasonHint')}
      />
    </FormDialog>
  );
}
