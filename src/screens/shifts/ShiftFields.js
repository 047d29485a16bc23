import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Pair } from '../../components/form/Labelled.js';
import { MomentField } from '../../components/form/MomentField.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';

/** A shift's start and end, under the two field `names` given. */
export function ShiftTimes({ form, names }) {
  const t = useT();
  const [start, end] = useWatch({ control: form.control, name: names });
  const overnight = start && end && end <= start;
  return (
    <Pair>
      <MomentField form={form} name={names[0]} mode="time" label={t('common.startTime')} />
      <MomentField
        form={form}
        name={names[1]}
        mode="time"
        label={t('common.endTime')}
        hint={overnight ? t('shifts.nextDay') : undefined}
      />
    </Pair>
  );
}

export function WeekdaysField(props) {
  const format = useFormat();
  const options = format.weekOrder.map((value) => ({ value, label: format.weekday(value) }));
  return <ChipsField {...props} name="weekdays" options={options} />;
}
