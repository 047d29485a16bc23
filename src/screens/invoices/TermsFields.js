import { addDays, isDate } from '@cadran/common/time.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { MomentField } from '../../components/form/MomentField.js';
import { TextField } from '../../components/form/TextField.js';
import { useT } from '../../hooks/useT.js';

const TERM_DAYS = [0, 30, 60];

export function TermsFields({ form, isNew }) {
  const t = useT();
  const issueDate = useWatch({ control: form.control, name: 'issueDate' });
  // Remembered while the date of issue is half typed.
  const [term, setTerm] = useState();
  const terms =
    isDate(issueDate) &&
    TERM_DAYS.map((days) => ({
      days,
      value: addDays(issueDate, days),
      label: days ? t('invoices.inDays', { days }) : t('invoices.onReceipt'),
    }));
  const languages = [
    { value: 'en', label: t('invoices.english') },
    { value: 'fr', label: t('invoices.french') },
  ];

  function keepTerm(picked) {
    const days = terms ? terms.find(({ value }) => value === form.getValues('dueDate'))?.days : term;
    setTerm(days);
    if (days !== undefined && isDate(picked)) form.setValue('dueDate', addDays(picked, days));
  }

  return (
    <>
      <Card title={t('invoices.dates')}>
        <MomentField
          form={form}
          name="issueDate"
          mode="date"
          label={t('invoices.issueDate')}
          onPicked={keepTerm}
        />
        <MomentField form={form} name="dueDate" mode="date" label={t('invoices.dueDate')} shortcuts={terms} />
      </Card>
      <Card title={t('invoices.document')}>
        <TextField
          form={form}
          name="number"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('invoices.number')}
          hint={isNew && t('invoices.numberHint')}
        />
        <TextField form={form} name="reference" autoCorrect={false} label={t('invoices.reference')} />
        <ChipsField form={form} name="locale" label={t('invoices.language')} options={languages} />
        <TextField form={form} name="notes" kind="long" label={t('invoices.notes')} />
      </Card>
    </>
  );
}
