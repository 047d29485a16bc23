import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ButtonPair } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { Decision } from '../approvals/RequestActions.js';

/** The next step, for its author or for an approver. */
export function NextStep({ expense }) {
  const t = useT();
  const send = useSend();
  const { navigate } = useNavigation();
  const { id, status, can } = expense;
  const resting = useResting(status);
  const step = useAction(async () => {
    await send(can.withdraw ? expensesApi.withdrawExpense : expensesApi.submitExpense, { id });
    showToast(t(can.withdraw ? 'expenses.withdrawn' : 'expenses.submitted'));
  });
  const move = { ...step, disabled: resting || step.busy };
  const edit = { disabled: resting, onPress: () => navigate('EditExpense', { id }) };

  return (
    <>
      {can.decide && <Decision request={expense} resting={resting} />}
      {can.withdraw && <Button look="outlined" label={t('requests.withdraw')} {...move} />}
      {can.edit && status === 'draft' && (
        <ButtonPair
          secondary={{ label: t(expense.receiptId ? 'expenses.change' : 'expenses.complete'), ...edit }}
          primary={{ label: t('expenses.submit'), ...move }}
        />
      )}
      {can.edit && status === 'rejected' && <Button label={t('expenses.correctAndSend')} {...edit} />}
    </>
  );
}

/** A button that asks with `message` before it sends `input` to an `endpoint`. */
export function Confirmed({ label, message, confirmLabel, endpoint, input }) {
  const send = useSend();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="outlined" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          {...{ message, confirmLabel }}
          title={label}
          onConfirm={() => send(endpoint, input)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
