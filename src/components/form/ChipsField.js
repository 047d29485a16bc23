import { useController } from 'react-hook-form';
import { Chips } from '../Chips.js';
import { Labelled } from './Labelled.js';

export function ChipsField({ form, name, label, hint, options }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
