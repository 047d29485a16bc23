import { reimbursement } from '@cadran/common/schemas/expenses.js';
import { FormDialog } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';

/** Asks on which day a batch was paid, and marks it. */
export function MarkDialog({ batch: { expenseIds, clear }, message, onClose, children }) {
  const t = useT();
  const send = useSend();
  const form = useForm({
    schema: reimbursement,
    defaults: { paidDate: useToday() },
    toInput: (values) => ({ ...values, expenseIds }),
    async submit(input) {
      const { count } = await send(expensesApi.reimburseExpenses, input);
      showToast(t('reimbursements.marked', { count }));
      clear();
    },
  });
  const action = { label: t('reimbursements.confirm') };
  return (
    <FormDialog {...{ form, action, onClose }} title={t('reimbursements.markTitle')}>
      <Text centred>{message}</Text>
      {children}
      <MomentField form={form} name="paidDate" mode="date" label={t('invoices.paidDate')} />
    </FormDialog>
  );
}
