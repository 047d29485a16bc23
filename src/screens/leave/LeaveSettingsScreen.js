import { ALLOWANCES, renewalAfter } from '@cadran/common/leave/balances.js';
import { ALLOWANCE_STARTS, leaveSettings } from '@cadran/common/schemas/leave.js';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { readAmount } from '../../utils/typedAmount.js';
import { DaysField, typeDays } from './DaysField.js';
import { useLeaveWords } from './useLeaveWords.js';

const IN_DAYS = [...Object.values(ALLOWANCES), 'carryOverCap'];
const eachInDays = (valueOf) => Object.fromEntries(IN_DAYS.map((name) => [name, valueOf(name)]));

/** Puts the server's warning as a question. The field holds the month that was agreed to, so another asks again. */
function EarlyRenewal({ form }) {
  const t = useT();
  const { error } = useController({ control: form.control, name: 'renewEarly' }).fieldState;

  function confirm() {
    form.setValue('renewEarly', form.getValues('leaveYearMonth'));
    return form.save();
  }

  if (!error) return null;
  return (
    <ConfirmDialog
      title={t('leave.settings.earlyTitle')}
      message={error.message}
      confirmLabel={t('leave.settings.renewEarly')}
      onConfirm={confirm}
      onClose={() => form.trigger()}
    />
  );
}

export function LeaveSettingsScreen() {
  const t = useT();
  const may = useMay();
  const language = useLanguage();
  const format = useFormat();
  const words = useLeaveWords();
  const goBack = useGoBack();
  const today = useToday();
  const { workspace } = useMe();

  const form = useRecordForm({
    id: workspace.id,
    draft: 'leave settings',
    endpoint: leaveApi.changeLeaveSettings,
    schema: leaveSettings,
    defaults: {
      ...eachInDays((name) => (workspace[name] ? typeDays(workspace[name], language) : '')),
      leaveYearMonth: workspace.leaveYearMonth,
      allowancesFrom: 'renewal',
      renewEarly: null,
    },
    toInput: (values) => ({
      ...values,
      ...eachInDays((name) => readAmount(values[name])),
      renewEarly: values.renewEarly === values.leaveYearMonth,
    }),
    onSaved: () => goBack(t('leave.settings.saved')),
  });

  const [leaveYearMonth, allowancesFrom] = useWatch({
    control: form.control,
    name: ['leaveYearMonth', 'allowancesFrom'],
  });
  const renewalIn = (month) => renewalAfter(today, { leaveYearMonth: month });
  const months = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: format.shortMonth(renewalIn(index + 1)),
  }));

  return (
    <Page title={t('leave.settings.title')}>
      <Card rows>
        <LinkRow to="Holidays" icon="flag-variant-outline" title={t('holidays.title')} />
        {may('leave.oversee') && (
          <LinkRow to="LeaveBalances" icon="scale-balance" title={t('leave.settings.adjustOne')} />
        )}
      </Card>
      <Form form={form}>
        <Card title={t('leave.settings.allowances')}>
          {Object.entries(ALLOWANCES).map(([type, name]) => (
            <DaysField key={type} form={form} name={name} label={words.typeOf({ type })} />
          ))}
          <ChipsField
            form={form}
            name="allowancesFrom"
            label={t('leave.settings.from')}
            hint={t(`leave.settings.fromHints.${allowancesFrom}`)}
            options={ALLOWANCE_STARTS.map((value) => ({ value, label: t(`leave.settings.starts.${value}`) }))}
          />
        </Card>
        <Card title={t('leave.settings.year')}>
          <ChipsField
            form={form}
            name="leaveYearMonth"
            label={t('leave.settings.month')}
            hint={
              leaveYearMonth &&
              t('leave.settings.nextRenewal', { date: format.date(renewalIn(leaveYearMonth)) })
            }
            options={months}
          />
          <DaysField
            form={form}
            name="carryOverCap"
            label={t('leave.settings.cap')}
            hint={t('leave.settings.capHint')}
          />
        </Card>
      </Form>
      <EarlyRenewal form={form} />
    </Page>
  );
}
