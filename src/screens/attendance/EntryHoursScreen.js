import { entryReview } from '@cadran/common/schemas/attendance.js';
import { DAY, ms } from '@cadran/common/time.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { hoursEndpointFor } from '../../store/attendanceApi.js';
import { HoursFields } from './HoursFields.js';
import { hoursFieldOf, instantsOf, valuesOf } from './hoursValues.js';
import { useEntry } from './useSheet.js';

/** An entry with no end starts from its shift's, once that has passed. */
function proposalFor(entry, now) {
  const shiftEnd = entry.scheduledStart && ms(entry.scheduledEnd) < now ? entry.scheduledEnd : null;
  return { ...entry, clockOut: entry.clockOut ?? shiftEnd };
}

function HoursForm({ entry }) {
  const t = useT();
  const format = useFormat();
  const send = useSend();
  const goBack = useGoBack();
  const { timeZone } = useMe().workspace;
  const before = proposalFor(entry, useNow());

  const form = useForm({
    draft: `hours ${entry.id}`,
    schema: entryReview,
    editing: true,
    defaults: { ...valuesOf(before, timeZone), reason: '' },
    toInput: (values) => ({
      clockOut: '',
      ...instantsOf(values, timeZone, { before }),
      reason: values.reason,
    }),
    fieldOf: hoursFieldOf,
    async submit(input) {
      await send(hoursEndpointFor(entry), { ...input, id: entry.id });
      goBack(t('entry.saved'));
    },
  });

  return (
    <Form form={form}>
      {entry.suggestedClockOut && !entry.clockOut && (
        <Notice message={t('entry.suggestion', { moment: format.moment(entry.suggestedClockOut) })}>
          {ms(entry.suggestedClockOut) - ms(entry.clockIn) < DAY && (
            <Button
              look="outlined"
              label={t('entry.useSuggestion')}
              onPress={() => form.setValue('end', format.time(entry.suggestedClockOut))}
            />
          )}
        </Notice>
      )}
      <Card title={entry.memberName}>
        <HoursFields form={form} basis={{ before }} />
        <TextField form={form} name="reason" kind="long" label={t('common.optionalNote')} />
      </Card>
    </Form>
  );
}

export function EntryHoursScreen({ route }) {
  const t = useT();
  const query = useEntry(route.params.id);
  return (
    <Page title={t(query.data?.clockOut ? 'entry.changeHours' : 'entry.setEnd')} query={query}>
      {(entry) => (entry.can.setHours ? <HoursForm entry={entry} /> : <Locked />)}
    </Page>
  );
}
