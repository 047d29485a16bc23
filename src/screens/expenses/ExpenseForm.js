import { expenseCreate } from '@cadran/common/schemas/expenses.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Form } from '../../components/form/Form.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useData } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { expensesApi, saveExpense } from '../../store/expensesApi.js';
import { dotted } from '../../utils/text.js';
import { readAmount, typeAmount } from '../../utils/typedAmount.js';
import { useDemandUploads } from '../uploads/AttachmentsField.js';
import { ExpenseFields } from './ExpenseFields.js';
import { UnsentExpense, useUnsent } from './UnsentExpenses.js';
import { useExpenseWords } from './useExpenseWords.js';

const toInput = ({ amount, projectId: [project], ...values }) => ({
  ...values,
  amount: readAmount(amount),
  projectId: project?.id ?? null,
});

const valuesOf = (
  { amount, currency, category, date, reason, projectId, projectName, receiptId, recurrence },
  language,
) => ({
  ...{ currency, category, date, reason, receiptId, recurrence },
  amount: typeAmount(amount, language),
  projectId: projectId ? [{ id: projectId, name: projectName }] : [],
});

const BLANK = { amount: '', category: '', reason: '', projectId: [], receiptId: null, recurrence: 'none' };

function ExpenseForm({ id, expense, defaults, onSaved }) {
  const t = useT();
  const dispatch = useDispatch();
  const words = useExpenseWords();
  const demandUploads = useDemandUploads();
  const today = useToday();
  const [question, setQuestion] = useState(null);
  const form = useForm({
    draft: `expense ${id ?? 'new'}`,
    schema: expenseCreate,
    defaults: { ...defaults, submit: true },
    editing: Boolean(id),
    // On one that a recurrence made, `none` would stop that recurrence.
    toInput: (values) => toInput(expense?.originId ? { ...values, recurrence: undefined } : values),
    async submit(input, { id: newId, values }) {
      demandUploads([input.receiptId]);
      const newReceipt = input.receiptId && input.receiptId !== expense?.receiptId;
      const about = { title: dotted(words.money(input), words.category(input.category)), values };
      await dispatch(saveExpense({ id: id ?? newId, isNew: !expense, newReceipt, input, about }));
      onSaved();
    },
  });

  const saving = (submit) => async () => {
    form.setValue('submit', submit);
    const catchUp = words.catchUp({ ...expense, ...form.getValues() }, today);
    return catchUp && (await form.trigger()) ? setQuestion(catchUp) : form.save();
  };

  return (
    <>
      <Form form={{ ...form, save: saving(true) }} label={t('expenses.submit')}>
        <ExpenseFields form={form} expense={expense} />
      </Form>
      <Button look="plain" label={t('expenses.saveDraft')} disabled={form.busy} onPress={saving(false)} />
      {question && (
        <ConfirmDialog
          title={t('expenses.catchUpTitle')}
          message={question}
          tone="blue"
          confirmLabel={t('expenses.catchUpAction')}
          onConfirm={form.save}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

/** With an `id`, it takes up a new expense that the server refused. */
export function NewExpenseScreen({ navigation, route }) {
  const t = useT();
  const blank = { ...BLANK, currency: useMe().workspace.currency, date: useToday() };
  const [refused] = useState(useUnsent(route.params?.id));
  const correction = refused?.state === 'failed' && { id: refused.id, defaults: refused.about.values };
  return (
    <Page title={t('expenses.new')}>
      <ExpenseForm defaults={blank} {...correction} onSaved={() => navigation.popTo('Expenses')} />
    </Page>
  );
}

export function EditExpenseScreen({ route }) {
  const t = useT();
  const goBack = useGoBack();
  const language = useLanguage();
  const words = useExpenseWords();
  const { id } = route.params;
  const unsent = useUnsent(id);
  const [refused] = useState(unsent?.state === 'failed' ? unsent : null);

  function formFor(expense) {
    // A second change would take the place of the one that is on its way.
    if (unsent?.state === 'pending') return <UnsentExpense item={unsent} />;
    if (!expense.can.edit) return <Notice message={t('expenses.locked')} />;
    const defaults =
      refused?.about.values ?? valuesOf({ ...expense, projectName: words.project(expense) }, language);
    return <ExpenseForm {...{ id, expense, defaults }} onSaved={goBack} />;
  }

  return (
    <Page title={t('expenses.edit')} query={useData(expensesApi.expense, { id })}>
      {formFor}
    </Page>
  );
}
