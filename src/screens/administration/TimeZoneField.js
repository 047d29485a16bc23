import { holdsWords } from '@cadran/common/text.js';
import { timeIn } from '@cadran/common/time.js';
import { zonesInUse } from '@cadran/common/zones.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Dialog } from '../../components/Dialog.js';
import { Labelled, PickedValue } from '../../components/form/Labelled.js';
import { Icon } from '../../components/Icon.js';
import { PagedList } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Touchable } from '../../components/Touchable.js';
import { useNow } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { cityOf, dotted } from '../../utils/text.js';

const byCity = (a, b) => (cityOf(a) < cityOf(b) ? -1 : 1);

function ZoneDialog({ title, value, onPick, onClose }) {
  const t = useT();
  const now = useNow();
  const { q, unsearch, searching } = useSearch();
  const [zones] = useState(() => [...new Set([value, ...zonesInUse().sort(byCity)])]);
  // Someone who doesn't know which city names their zone knows what time it is.
  const items = zones
    .map((id) => ({ id, time: timeIn(now, id) }))
    .filter(({ id, time }) => holdsWords(`${id} ${time}`, q ?? ''));
  return (
    <Dialog tall title={title} onClose={onClose}>
      <SearchField label={t('workspaceSettings.searchZones')} {...searching} />
      <PagedList
        list={{ data: items, items }}
        filtered={q}
        unfilter={unsearch}
        renderItem={({ id, time }) => (
          <Row
            title={cityOf(id)}
            lines={[t('workspaceSettings.timeThere', { time })]}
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

export function TimeZoneField({ form, name, label, hint }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);

  function pick(zone) {
    onChange(zone);
    setOpen(false);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touchable aria-label={dotted(label, cityOf(value))} onPress={() => setOpen(true)}>
        <PickedValue icon="earth" text={cityOf(value)} error={error} />
      </Touchable>
      {open && <ZoneDialog title={label} value={value} onPick={pick} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
