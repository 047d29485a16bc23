import { isDate } from '@cadran/common/time.js';
import { useController } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { usePlatform } from '../../platform/context.js';
import { Labelled, PickedValue } from './Labelled.js';

const ICONS = { date: 'calendar-outline', time: 'clock-outline' };

/** Picks a `date` (YYYY-MM-DD) or a `time` (HH:mm), as `mode` says. Empty is ''. */
export function MomentField({ form, name, mode, label, hint, optional }) {
  const { MomentInput } = usePlatform();
  const format = useFormat();
  const suggestions = { date: useToday(), time: format.time(useNow()) };
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const shown = mode === 'time' ? value : isDate(value) ? format.longDay(value) : '';

  return (
    <Labelled
      label={label}
      hint={hint}
      error={error}
      onClear={optional && value ? () => onChange('') : undefined}
    >
      <MomentInput {...{ mode, label, value, shown, onChange }} suggestion={suggestions[mode]}>
        <PickedValue icon={ICONS[mode]} text={shown} error={error} />
      </MomentInput>
    </Labelled>
  );
}
