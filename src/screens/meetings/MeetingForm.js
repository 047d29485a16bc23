import { meetingCreate } from '@cadran/common/schemas/meetings.js';
import { dateIn, HOUR, isDate, iso, ms, spanOn, timeIn } from '@cadran/common/time.js';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { Pair } from '../../components/form/Labelled.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { meetingsApi } from '../../store/meetingsApi.js';
import { isTime } from '../../utils/typedTime.js';

function instantsOf({ date, start, end }, zone) {
  if (!isDate(date) || !isTime(start)) return { start: '' };
  const { startsAt, endsAt } = spanOn(date, start, isTime(end) ? end : start, zone);
  return { start: iso(startsAt), end: isTime(end) ? iso(endsAt) : '' };
}

/** Until an end is picked, it follows the start and the meeting keeps its `length`. */
function Times({ form, length, hint }) {
  const t = useT();
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const endPicked = useRef(form.restored);

  function follow(time) {
    if (endPicked.current || !isTime(time)) return;
    form.setValue('end', timeIn(ms(`2000-01-01T${time}:00Z`) + length, 'UTC'));
  }

  return (
    <Card title={t('meetings.when')}>
      <MomentField form={form} name="date" mode="date" label={t('meetings.date')} hint={hint} />
      <Pair>
        <MomentField form={form} name="start" mode="time" label={t('common.startTime')} onPicked={follow} />
        <MomentField
          form={form}
          name="end"
          mode="time"
          label={t('common.endTime')}
          hint={isTime(start) && isTime(end) && end <= start ? t('shifts.nextDay') : undefined}
          onPicked={() => (endPicked.current = true)}
        />
      </Pair>
    </Card>
  );
}

function MeetingForm({ meeting, onSaved }) {
  const { id, title = '', description = '', place = '', link = '', invitees = [], start, end } = meeting;
  const t = useT();
  const me = useMe();
  const may = useMay();
  const zone = me.workspace.timeZone;
  const form = useRecordForm({
    id,
    draft: `meeting ${id ?? 'new'}`,
    schema: meetingCreate,
    defaults: {
      ...{ title, description, place, link, inviteeIds: invitees },
      ...{ date: dateIn(start, zone), start: timeIn(start, zone), end: timeIn(end, zone) },
    },
    toInput: (values) => ({
      ...{ ...values, end: undefined, ...instantsOf(values, zone) },
      inviteeIds: values.inviteeIds.map((invitee) => invitee.id),
    }),
    fieldOf: ({ date }) => ({ start: isDate(date) && date >= dateIn(Date.now(), zone) ? 'start' : 'date' }),
    endpoint: meetingsApi.changeMeeting,
    adding: meetingsApi.addMeeting,
    onSaved,
  });

  return (
    <Form form={form} label={id ? undefined : t('meetings.add')}>
      <Card>
        <TextField form={form} name="title" label={t('tasks.titleField')} autoFocus={!id} />
        {may('directory.read') && (
          <PickField
            form={form}
            name="inviteeIds"
            label={t('meetings.invitees')}
            endpoint={directoryApi.directory}
            except={[me.id]}
            several
          />
        )}
      </Card>
      <Times
        form={form}
        length={ms(end) - ms(start)}
        hint={invitees.length > 0 ? t('meetings.moveHint') : undefined}
      />
      <Card title={t('meetings.details')}>
        <TextField form={form} name="place" label={t('meetings.place')} />
        <TextField form={form} name="link" kind="address" label={t('meetings.link')} />
        <TextField form={form} name="description" kind="long" label={t('meetings.agenda')} />
      </Card>
    </Form>
  );
}

export function NewMeetingScreen({ navigation }) {
  const t = useT();
  const start = useNow(HOUR / 2) + HOUR;

  function open(meeting) {
    showToast(t('meetings.added'));
    if (navigation.isFocused()) navigation.replace('Meeting', { id: meeting.id });
  }

  return (
    <Page title={t('meetings.new')}>
      <MeetingForm meeting={{ start, end: start + HOUR }} onSaved={open} />
    </Page>
  );
}

export function EditMeetingScreen({ route }) {
  const t = useT();
  const goBack = useGoBack();
  return (
    <Page title={t('meetings.change')} query={useData(meetingsApi.meeting, { id: route.params.id })}>
      {(meeting) =>
        meeting.can.edit ? (
          <MeetingForm meeting={meeting} onSaved={() => goBack(t('meetings.saved'))} />
        ) : (
          <Locked />
        )
      }
    </Page>
  );
}
