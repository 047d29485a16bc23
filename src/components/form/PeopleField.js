import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useList } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { Avatar } from '../Avatar.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { PagedList } from '../Page.js';
import { Row } from '../Row.js';
import { SearchField } from '../SearchField.js';
import { Touchable } from '../Touchable.js';
import { Labelled, PickedValue } from './Labelled.js';

const NAMES_SHOWN = 3;

const tickedRow = (ticked) => ({
  role: 'checkbox',
  'aria-checked': ticked,
  trailing: <Icon name={ticked ? 'check-circle' : 'circle-outline'} tone={ticked ? 'blue' : 'grey'} />,
});

function PeopleDialog({ title, endpoint, filter, several, value, onPick, onClose }) {
  const t = useT();
  const [q, setQ] = useState();
  const [chosen, setChosen] = useState(value);
  const list = useList(endpoint, { ...filter, q });

  const isChosen = (person) => chosen.some(({ id }) => id === person.id);
  const allChosen = list.items.every(isChosen);

  function set(people, ticked) {
    const picked = ticked ? people.map(({ id, name }) => ({ id, name })) : [];
    if (!several) return onPick(picked);
    return setChosen((before) => [
      ...before.filter(({ id }) => !people.some((person) => person.id === id)),
      ...picked,
    ]);
  }

  const everyone = several && list.items.length > 1 && (
    <Row
      title={t(q ? 'common.allMatches' : 'common.everyone')}
      {...tickedRow(allChosen)}
      onPress={async () => set(await list.loadAll(), !allChosen)}
    />
  );
  const renderPerson = (person) => (
    <Row
      leading={<Avatar name={person.name} />}
      title={person.name}
      lines={[dotted(person.role && t(`roles.${person.role}`), person.department)]}
      {...tickedRow(isChosen(person))}
      onPress={() => set([person], !several || !isChosen(person))}
    />
  );

  return (
    <Dialog
      tall
      title={title}
      onClose={onClose}
      action={
        several && { label: t('common.chooseCount', { count: chosen.length }), onPress: () => onPick(chosen) }
      }
    >
      <SearchField label={t('common.searchPeople')} onSearch={setQ} />
      <PagedList list={list} filtered renderItem={renderPerson} ListHeaderComponent={everyone || null} />
    </Dialog>
  );
}

/** Picks one person, or `several`, from a list `endpoint`. Its value is an array of `{ id, name }`. */
export function PeopleField({ form, name, label, hint, ...source }) {
  const t = useT();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const names = value
    .slice(0, NAMES_SHOWN)
    .map((person) => person.name)
    .join(', ');
  const shown =
    value.length > NAMES_SHOWN ? t('common.andOthers', { names, count: value.length - NAMES_SHOWN }) : names;

  function pick(people) {
    onChange(people);
    setOpen(false);
  }

  return (
    <Labelled label={label} hint={hint} error={error} onClear={shown ? () => onChange([]) : undefined}>
      <Touchable aria-label={dotted(label, shown)} onPress={() => setOpen(true)}>
        <PickedValue icon="account-outline" text={shown} error={error} />
      </Touchable>
      {open && (
        <PeopleDialog {...source} title={label} value={value} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}
