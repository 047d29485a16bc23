import { holdsWords } from '@cadran/common/text.js';
import { useState } from 'react';
import { useList } from '../hooks/useData.js';
import { useSearch } from '../hooks/useSearch.js';
import { useT } from '../hooks/useT.js';
import { dotted } from '../utils/text.js';
import { Avatar } from './Avatar.js';
import { Dialog } from './Dialog.js';
import { Icon } from './Icon.js';
import { PagedList } from './Page.js';
import { Row } from './Row.js';
import { SearchField } from './SearchField.js';

/** A kind of record to pick: its `icon`, the words of its `search` field, and the props of its `row`. */
export const PEOPLE = {
  icon: 'account-outline',
  search: 'common.searchPeople',
  row: (person, t) => ({
    leading: <Avatar name={person.name} url={person.avatarUrl} />,
    lines: [dotted(person.role && t(`roles.${person.role}`), person.department)],
  }),
};

const tickedRow = (ticked) => ({
  role: 'checkbox',
  'aria-checked': ticked,
  trailing: <Icon name={ticked ? 'check-circle' : 'circle-outline'} tone={ticked ? 'blue' : 'grey'} />,
});

/**
 * Picks one record, or `several`, from a list `endpoint`. A value is an array of `{ id, name }`.
 * `first` is a record to offer at the top, even with no network, and `except` the ids not to offer.
 */
export function PickDialog({
  title,
  kind = PEOPLE,
  endpoint,
  filter,
  first,
  except = [],
  several,
  value,
  onPick,
  onClose,
}) {
  const t = useT();
  const { q, unsearch, searching } = useSearch();
  const [chosen, setChosen] = useState(value);
  const isOffered = ({ id }) => !except.includes(id);
  const fetched = useList(endpoint, { ...filter, q });
  const offered = fetched.items.filter(isOffered);
  const isListed = (record) => fetched.items.some(({ id }) => id === record.id);
  // Someone who was chosen and has since left is in no list, and must still be there to untick.
  const isUnlisted = (record) => !isListed(record) && holdsWords(record.name, q ?? '');
  const unlisted = several && fetched.data && !fetched.hasMore ? value.filter(isUnlisted) : [];
  const list = { ...fetched, items: [...offered, ...unlisted] };
  const pinned = q ? undefined : first;

  const isChosen = (record) => chosen.some(({ id }) => id === record.id);
  const allChosen = offered.every(isChosen);

  function set(records, ticked) {
    const picked = ticked ? records.map(({ id, name }) => ({ id, name })) : [];
    if (!several) return onPick(picked);
    return setChosen((before) => [
      ...before.filter(({ id }) => !records.some((record) => record.id === id)),
      ...picked,
    ]);
  }

  const everyone = several && offered.length > 1 && (
    <Row
      title={t(q ? 'common.allMatches' : 'common.everyone')}
      {...tickedRow(allChosen)}
      onPress={async () =>
        set([...(await list.loadAll()).filter(isOffered), ...(allChosen ? unlisted : [])], !allChosen)
      }
    />
  );
  const rowOf = (record) => (
    <Row
      title={record.name}
      {...kind.row(record, t)}
      {...tickedRow(isChosen(record))}
      onPress={() => set([record], !several || !isChosen(record))}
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
      <SearchField label={t(kind.search)} {...searching} />
      <PagedList
        list={list}
        filtered={q}
        unfilter={unsearch}
        empty={{ icon: kind.icon, title: t('common.nothingToChoose') }}
        renderItem={(record) => (record.id === pinned?.id ? null : rowOf(record))}
        ListHeaderComponent={pinned ? rowOf(pinned) : everyone || null}
      />
    </Dialog>
  );
}
