import { stageOf } from '@cadran/common/expenses/totals.js';
import { Avatar } from '../../components/Avatar.js';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Folded } from '../../components/Folded.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { STATUSES } from '../../constants/statuses.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { dotted } from '../../utils/text.js';
import { useSeen } from '../notifications/useSeen.js';
import { Confirmed, NextStep } from './ExpenseActions.js';
import { Claim } from './requestType.js';
import { Revocation } from './Revocation.js';
import { UnsentExpense, useUnsent } from './UnsentExpenses.js';

/** Its own recurrence, or the one that made it, so that either can be stopped from here. */
function Recurrence({ expense }) {
  const t = useT();
  const format = useFormat();
  const origin = useData(expensesApi.expense, { id: expense.originId }, { skip: !expense.originId }).data;
  const { id, recurrence, nextDate, can } = expense.nextDate ? expense : (origin ?? expense);
  if (!nextDate) return null;
  return (
    <Card>
      <Row
        flush
        icon="repeat"
        tone="blue"
        title={t(`expenses.recurrences.${recurrence}`)}
        lines={[t('expenses.nextDraft', { date: format.date(nextDate) })]}
      />
      {can.stop && (
        <Confirmed
          label={t('expenses.stopRepeating')}
          message={t('expenses.stopMessage')}
          confirmLabel={t('expenses.stop')}
          endpoint={expensesApi.changeExpense}
          input={{ id, recurrence: 'none' }}
        />
      )}
    </Card>
  );
}

function History({ expense }) {
  const { id, status, askedAt, decidedAt, decidedByName, note, paidDate, can } = expense;
  const t = useT();
  const format = useFormat();
  const steps = [
    ['rejected', expense.rejectedAt, expense.rejectedByName, expense.rejectionNote],
    ['submitted', askedAt],
    [status, decidedAt, decidedByName, status === 'approved' && note],
    ['reimbursed', paidDate],
  ].filter(([, at]) => at);
  return (
    <Card title={t('expenses.history')}>
      {steps.map(([stage, at, by, said]) => {
        const { label, ...look } = STATUSES.expense[stage];
        const title = t(stage === 'submitted' ? 'expenses.sent' : label);
        const when = stage === 'reimbursed' ? format.date(at) : format.moment(at);
        return <Row key={stage + at} flush {...look} title={title} lines={[dotted(when, by), said]} />;
      })}
      {can.revoke && <Revocation expense={expense} />}
      {can.reimburse && Boolean(paidDate) && (
        <Confirmed
          label={t('reimbursements.undo')}
          message={t('reimbursements.undoMessage')}
          confirmLabel={t('reimbursements.confirm')}
          endpoint={expensesApi.undoReimbursement}
          input={{ id }}
        />
      )}
    </Card>
  );
}

function Summary({ expense, children }) {
  const t = useT();
  const { memberName, status, reason, decidedByName, note } = expense;
  return (
    <Card>
      <Row
        flush
        leading={<Avatar name={memberName} />}
        title={memberName}
        trailing={<StatusBadge of="expense" status={stageOf(expense)} />}
      />
      {decidedByName && status !== 'approved' && (
        <Notice
          tone="red"
          title={t('expenses.rejectedBy', { name: decidedByName })}
          message={note ?? t('expenses.noReason')}
        />
      )}
      <Claim request={expense} />
      {Boolean(reason) && <Folded text={reason} />}
      {children}
    </Card>
  );
}

export function ExpenseScreen({ route }) {
  const t = useT();
  const { id } = route.params;
  const unsent = useUnsent(id);
  useSeen(id);
  return (
    <Page title={t('expenses.single')} query={useData(expensesApi.expense, { id })}>
      {(expense) => (
        <>
          {unsent && <UnsentExpense item={unsent} />}
          <Summary expense={expense}>{!unsent && <NextStep expense={expense} />}</Summary>
          <Recurrence expense={expense} />
          {expense.askedAt && <History expense={expense} />}
          {expense.can.edit && !unsent && (
            <DeleteButton
              id={id}
              endpoint={expensesApi.deleteExpense}
              label={t('expenses.delete')}
              message={t(expense.nextDate ? 'expenses.deleteRecurring' : 'expenses.deleteMessage')}
              done={t('expenses.deleted')}
            />
          )}
        </>
      )}
    </Page>
  );
}
