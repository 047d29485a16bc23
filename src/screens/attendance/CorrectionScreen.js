import { correctionCreate } from '@cadran/common/schemas/attendance.js';
import { on } from '@cadran/common/schemas/fields.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { useWeek } from '../../hooks/useWeek.js';
import { useAsk } from '../approvals/useAsk.js';
import { HoursFields } from './HoursFields.js';
import { hoursFieldOf, instantsOf, valuesOf } from './hoursValues.js';
import { useEntry, useWeekSheet } from './useSheet.js';

const differsFrom = (entry) =>
  correctionCreate.refine(
    ({ clockIn, clockOut = null }) => clockIn !== entry.clockIn || (clockOut && clockOut !== entry.clockOut),
    on('clockIn', 'invalid.unchanged'),
  );

/** Asks to change an `entry`, or without one to add the hours of a `date`. */
function CorrectionForm({ entry, date, shifts }) {
  const t = useT();
  const format = useFormat();
  const ask = useAsk('correction');
  const { timeZone } = useMe().workspace;
  const basis = { before: entry, shifts };

  const form = useForm({
    draft: `correction ${entry?.id ?? date ?? ''}`,
    schema: entry ? differsFrom(entry) : correctionCreate,
    defaults: {
      date: useToday(),
      start: '',
      end: '',
      reason: '',
      ...(entry ? valuesOf(entry, timeZone) : date && { date }),
    },
    toInput: (values) => ({
      ...instantsOf(values, timeZone, basis),
      entryId: entry?.id,
      reason: values.reason,
    }),
    editing: Boolean(entry),
    fieldOf: hoursFieldOf,
    // A time that isn't asked for stays whatever it is when the request is approved.
    submit: (input, record) =>
      ask(changesIn(input, { clockIn: entry?.clockIn, clockOut: entry?.clockOut }), record),
  });

  return (
    <Form form={form} label={t('requests.send')}>
      <Card title={t('correction.rightHours')}>
        <Text tone="grey">
          {entry
            ? t('correction.recorded', { span: format.span(entry.clockIn, entry.clockOut) })
            : t('correction.explanation')}
        </Text>
        <HoursFields
          form={form}
          basis={basis}
          endHint={!entry || entry.status === 'open' ? t('correction.stillWorking') : undefined}
        />
        <TextField form={form} name="reason" kind="long" label={t('common.reason')} />
      </Card>
    </Form>
  );
}

export function CorrectionScreen({ route }) {
  const t = useT();
  const { entryId, date } = route.params ?? {};
  const query = useEntry(entryId);
  // The shifts say on which side of midnight a time falls.
  const sheet = useWeekSheet(useMe().id, useWeek());
  return entryId ? (
    <Page title={t('correction.title')} query={sheet.data ? query : sheet}>
      {(entry) =>
        entry.waiting || entry.can.correct ? (
          <CorrectionForm entry={entry} shifts={sheet.data.shifts} />
        ) : (
          <Locked />
        )
      }
    </Page>
  ) : (
    <Page title={t('correction.forgottenTitle')} query={sheet}>
      {({ shifts }) => <CorrectionForm date={date} shifts={shifts} />}
    </Page>
  );
}
