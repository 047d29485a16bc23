import { holdsWords } from '@cadran/common/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSearch } from '../../hooks/useSearch.js';
import { dotted } from '../../utils/text.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { PagedList } from '../Page.js';
import { Row } from '../Row.js';
import { SearchField } from '../SearchField.js';
import { Touchable } from '../Touchable.js';
import { Labelled, PickedValue } from './Labelled.js';

function ListDialog({ label, searchLabel, options, titleOf, value, onPick, onClose }) {
  const { q, unsearch, searching } = useSearch();
  const items = options.filter(({ id, words }) => holdsWords(`${id} ${words}`, q ?? ''));
  return (
    <Dialog tall title={label} onClose={onClose}>
      <SearchField label={searchLabel} {...searching} />
      <PagedList
        list={{ data: items, items }}
        filtered={q}
        unfilter={unsearch}
        renderItem={({ id, line }) => (
          <Row
            title={titleOf(id)}
            lines={[line]}
            role="radio"
            aria-checked={id === value}
            trailing={id === value && <Icon name="check-circle" tone="blue" />}
            onPress={() => onPick(id)}
          />
        )}
      />
    </Dialog>
  );
}

/**
 * Picks an id from a long list that the app itself holds. `listOptions(value)` is called as it opens, and gives each
 * one's `id`, its `line`, and the `words` that also find it.
 */
export function ListField({ form, name, label, hint, icon, searchLabel, listOptions, titleOf = String }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [options, setOptions] = useState(null);
  const onClose = () => setOptions(null);

  function onPick(id) {
    onChange(id);
    onClose();
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touchable aria-label={dotted(label, titleOf(value))} onPress={() => setOptions(listOptions(value))}>
        <PickedValue icon={icon} text={titleOf(value)} error={error} />
      </Touchable>
      {options && <ListDialog {...{ label, searchLabel, options, titleOf, value, onPick, onClose }} />}
    </Labelled>
  );
}
