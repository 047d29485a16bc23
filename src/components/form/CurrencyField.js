import { CURRENCIES } from '@cadran/common/currencies.js';
import { lruMemoize } from '@reduxjs/toolkit';
import { useMe } from '../../hooks/useMe.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { capitalised } from '../../utils/text.js';
import { ListField } from './ListField.js';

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
  [...new Set([own, ...MOST_USED, ...CURRENCIES])].map((id) => {
    const name = nameOf(id, language);
    return { id, line: name, words: name };
  }),
);

/** Picks a currency by its name or its code. The value is the code. */
export function CurrencyField(props) {
  const t = useT();
  const language = useLanguage();
  const { currency } = useMe().workspace;
  return (
    <ListField
      {...props}
      icon="cash-multiple"
      searchLabel={t('common.searchCurrencies')}
      listOptions={() => currenciesIn(language, currency)}
    />
  );
}
