import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { PEOPLE, PickDialog } from '../PickDialog.js';
import { Touchable } from '../Touchable.js';
import { Labelled, PickedValue } from './Labelled.js';

const NAMES_SHOWN = 3;

/**
 * A field that opens a `PickDialog`, and takes its props. A `required` one can be changed but not emptied.
 * `onChanging` hears of the value that is about to be replaced.
 */
export function PickField({ form, name, label, hint, required, kind = PEOPLE, onChanging, ...source }) {
  const t = useT();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const names = value
    .slice(0, NAMES_SHOWN)
    .map((record) => record.name)
    .join(', ');
  const shown =
    value.length > NAMES_SHOWN ? t('common.andOthers', { names, count: value.length - NAMES_SHOWN }) : names;

  function pick(records) {
    onChanging?.(value);
    onChange(records);
    setOpen(false);
  }

  return (
    <Labelled
      label={label}
      hint={hint}
      error={error}
      onClear={shown && !required ? () => pick([]) : undefined}
    >
      <Touchable aria-label={dotted(label, shown)} onPress={() => setOpen(true)}>
        <PickedValue icon={kind.icon} text={shown} error={error} />
      </Touchable>
      {open && (
        <PickDialog
          {...source}
          kind={kind}
          title={label}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
