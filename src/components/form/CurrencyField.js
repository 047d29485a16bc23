import { CURRENCIES } from '@cadran/common/currencies.js';
import { folded } from '@cadran/common/text.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMe } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { capitalised, dotted } from '../../utils/text.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { PagedList } from '../Page.js';
import { Row } from '../Row.js';
import { SearchField } from '../SearchField.js';
import { Touchable } from '../Touchable.js';
import { Labelled, PickedValue } from './Labelled.js';

const MOST_USED = ['EUR', 'USD', 'GBP', 'CHF', 'CAD'];

// Hermes has no `Intl.DisplayNames`, so a name is what is left of "1 euro".
function nameOf(currency, language) {
  const whole = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const one = (1).toLocaleString(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    ...whole,
  });
  return capitalised(one.replace('1', '').trim());
}

const currenciesIn = lruMemoize((language, own) =>
  [...new Set([own, ...MOST_USED, ...CURRENCIES])].map((id) => ({ id, name: nameOf(id, language) })),
);

function CurrencyDialog({ title, value, onPick, onClose }) {
  const t = useT();
  const { q, unsearch, searching } = useSearch();
  const words = folded(q ?? '').split(/\s+/);
  const items = currenciesIn(useLanguage(), useMe().workspace.currency).filter(({ id, name }) =>
    words.every((word) => folded(`${id} ${name}`).includes(word)),
  );
  return (
    <Dialog tall title={title} onClose={onClose}>
      <SearchField label={t('common.searchCurrencies')} {...searching} />
      <PagedList
        list={{ data: items, items }}
        filtered={q}
        unfilter={unsearch}
        renderItem={({ id, name }) => (
          <Row
            title={id}
            lines={[name]}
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

/** Picks a currency by its name or its code. The value is the code. */
export function CurrencyField({ form, name, label }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);

  function pick(code) {
    onChange(code);
    setOpen(false);
  }

  return (
    <Labelled label={label} error={error}>
      <Touchable aria-label={dotted(label, value)} onPress={() => setOpen(true)}>
        <PickedValue icon="cash-multiple" text={value} error={error} />
      </Touchable>
      {open && <CurrencyDialog title={label} value={value} onPick={pick} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
