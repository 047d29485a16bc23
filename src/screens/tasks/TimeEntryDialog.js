import { timeEntryCreate, timeEntryUpdate } from '@cadran/common/schemas/work.js';
import { dateIn, HOUR } from '@cadran/common/time.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { FormDialog } from '../../components/form/Form.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { HoursFields } from '../attendance/HoursFields.js';
import { hoursFieldOf, instantsOf, valuesOf } from '../attendance/hoursValues.js';

/** Corrects a time entry or, given an empty one, adds one. A running timer may be left without an end. */
export function TimeEntryDialog({ taskId, entry, onClose }) {
  const t = useT();
  const send = useSend();
  const now = useNow();
  const { timeZone } = useMe().workspace;
  const { id, start = now - HOUR, end = now } = entry;
  const hours = { date: dateIn(start, timeZone), clockIn: start, clockOut: end };
  const basis = { before: id && hours };

  const form = useForm({
    draft: `time ${id ?? taskId}`,
    schema: end ? timeEntryCreate : timeEntryUpdate,
    defaults: valuesOf(hours, timeZone),
    editing: Boolean(id),
    toInput(values) {
      const { clockIn, clockOut } = instantsOf(values, timeZone, basis);
      return { start: clockIn, end: clockOut };
    },
    fieldOf: (values) => ({ start: hoursFieldOf(values).clockIn }),
    async submit(times, { id: newId }) {
      if (id) await send(workApi.changeTimeEntry, { ...times, id });
      else await send(workApi.addTimeEntry, { ...times, id: taskId, newId });
      showToast(t('time.saved'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t(id ? 'time.correct' : 'time.add')} onClose={onClose}>
      <HoursFields inMinutes form={form} basis={basis} endHint={end ? undefined : t('time.stillRunning')} />
      {id && (
        <DeleteButton
          id={id}
          endpoint={workApi.deleteTimeEntry}
          label={t('time.delete')}
          message={t('time.deleteMessage')}
          done={t('time.deleted')}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}
