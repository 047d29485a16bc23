import { HALVES } from '@cadran/common/leave/days.js';
import { leaveCreate } from '@cadran/common/schemas/leave.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FootBar } from '../../components/FootBar.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';
import { leaveApi } from '../../store/leaveApi.js';
import { Cost } from './Cost.js';
import { DatesField } from './DatesField.js';
import { MonthCard } from './Month.js';
import { useLeaveWords } from './useLeaveWords.js';

const WHOLE = 'whole';

function spanOf({ type, length, start, end }) {
  return length === WHOLE ? { type, start, end } : { type, start, end: start, halfDay: true, half: length };
}

function LeaveForm({ page, recording }) {
  const { member, balances, leave, holidays } = page.query.data;
  const t = useT();
  const words = useLeaveWords();
  const send = useSend();
  const goBack = useGoBack();
  const today = useToday();
  const [sentId, setSentId] = useState(null);
  const usual = recording
    ? { type: 'sick', start: today, end: today }
    : { type: 'annual', start: '', end: '' };

  const form = useForm({
    draft: `leave ${member.id}`,
    schema: leaveCreate,
    defaults: { ...usual, length: WHOLE, reason: '' },
    toInput: (values) => ({ ...spanOf(values), reason: values.reason, memberId: member.id }),
    fieldOf: ({ length }) => (length === WHOLE ? {} : { end: 'start' }),
    async submit(input, { id }) {
      setSentId(id);
      await send(recording ? leaveApi.recordLeave : requestEndpoint('ask', 'leave'), { ...input, id }).catch(
        // A refusal of the dates as a whole reads better by the button than under half a row.
        (error) => Promise.reject(error.code === 'invalid' ? error : { ...error, fields: undefined }),
      );
      goBack(t(recording ? 'leave.form.recorded' : 'requests.sent'));
    },
  });

  const [type, length, start, end] = useWatch({
    control: form.control,
    name: ['type', 'length', 'start', 'end'],
  });
  const balance = balances.find((each) => each.type === type);
  // Once it is stored, the request must not seem to overlap itself.
  const known = { holidays, leave: leave.filter(({ id }) => id !== sentId) };
  const lengths = [
    { value: WHOLE, label: t('leave.form.wholeDays') },
    ...HALVES.map((value) => ({ value, label: t(`leave.halves.${value}`) })),
  ];

  const fields = () => (
    <Form form={form} label={t(recording ? 'leave.record' : 'requests.send')}>
      <MonthCard title={recording && member.name}>
        <ChipsField
          form={form}
          name="type"
          label={t('leave.type')}
          hint={t('leave.form.available', { days: words.days(balance.daysLeft) })}
          options={words.typeOptions()}
        />
        <ChipsField form={form} name="length" label={t('leave.form.length')} options={lengths} />
        <DatesField form={form} single={length !== WHOLE} {...known} />
        <TextField
          form={form}
          name="reason"
          kind="long"
          label={t('leave.form.reason')}
          hint={recording ? t('leave.form.recordHint') : undefined}
        />
      </MonthCard>
    </Form>
  );

  return (
    <>
      <Page {...page}>{fields}</Page>
      <FootBar>
        <Cost
          asked={leaveCreate.safeParse(spanOf({ type, length, start, end })).data}
          balance={balance}
          {...known}
        />
      </FootBar>
    </>
  );
}

/** Asks for one's own leave, or records that of the `memberId` in the address. */
export function NewLeaveScreen({ route }) {
  const t = useT();
  const { memberId } = route.params ?? {};
  const query = useData(leaveApi.leaveOverview, { memberId });
  const page = { query, title: t(memberId ? 'leave.record' : 'leave.ask') };
  return query.data ? <LeaveForm page={page} recording={Boolean(memberId)} /> : <Page {...page} />;
}
