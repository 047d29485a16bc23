import { rateAsPercent } from '@cadran/common/invoices.js';
import { isZero, writeNumber } from '@cadran/common/money.js';
import { Sums } from '../../components/Sums.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLanguage, useT } from '../../hooks/useT.js';

export function Totals({ totals: { rounding, subtotal, tax, total, taxRate, currency } }) {
  const t = useT();
  const format = useFormat();
  const percent = format.percent(writeNumber(rateAsPercent(taxRate), useLanguage()));
  return (
    <Sums
      currency={currency}
      parts={[
        !isZero(rounding) && { label: t('invoices.rounding'), amount: rounding },
        { label: t('invoices.subtotal'), amount: subtotal },
        { label: t('invoices.taxAt', { percent }), amount: tax },
      ]}
      total={{ label: t('invoices.total'), amount: total }}
    />
  );
}
