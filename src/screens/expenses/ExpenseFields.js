import { nextDatesOf, RECURRENCES } from '@cadran/common/expenses/recurrence.js';
import { isDate } from '@cadran/common/time.js';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { AmountField } from '../../components/form/AmountField.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { CurrencyField } from '../../components/form/CurrencyField.js';
import { Pair } from '../../components/form/Labelled.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { PROJECTS, UNFINISHED } from '../tasks/choices.js';
import { ReceiptField } from './ReceiptField.js';
import { useExpenseWords } from './useExpenseWords.js';

const DATES_PREVIEWED = 3;

function RecurrenceField({ form, lastDraftDate }) {
  const t = useT();
  const format = useFormat();
  const [date, recurrence] = useWatch({ control: form.control, name: ['date', 'recurrence'] });
  const catchUp = useExpenseWords().catchUp({ date, recurrence, lastDraftDate }, useToday());
  const next = isDate(date) ? nextDatesOf({ date, recurrence, lastDraftDate }, DATES_PREVIEWED) : [];
  return (
    <ChipsField
      form={form}
      name="recurrence"
      label={t('expenses.repeat')}
      options={RECURRENCES.map((value) => ({ value, label: t(`expenses.recurrences.${value}`) }))}
      hint={
        catchUp || (next.length > 0 && t('expenses.draftsOn', { dates: next.map(format.date).join(', ') }))
      }
    />
  );
}

/** `expense` is the saved one that is being changed, if any. */
export function ExpenseFields({ form, expense }) {
  const t = useT();
  const may = useMay();
  const { categoryOptions } = useExpenseWords();
  return (
    <>
      <Card>
        <ReceiptField form={form} name="receiptId" saved={expense?.receipt} />
      </Card>
      <Card>
        <Pair>
          <AmountField form={form} name="amount" label={t('expenses.amount')} />
          <CurrencyField form={form} name="currency" label={t('expenses.currency')} />
        </Pair>
        <ChipsField
          form={form}
          name="category"
          label={t('expenses.category')}
          options={categoryOptions(expense?.category)}
        />
        <MomentField form={form} name="date" mode="date" label={t('common.date')} />
        <TextField form={form} name="reason" kind="long" label={t('common.optionalNote')} />
        {may('projects.read') && (
          <PickField
            {...PROJECTS}
            form={form}
            name="projectId"
            label={t('expenses.optionalProject')}
            filter={{ status: UNFINISHED }}
          />
        )}
        {/* One that a recurrence made would start a second. */}
        {!expense?.originId && <RecurrenceField form={form} lastDraftDate={expense?.lastDraftDate} />}
      </Card>
    </>
  );
}
