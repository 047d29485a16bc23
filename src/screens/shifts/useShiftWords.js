import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

/** Gives a function from a shift to its `pattern` and its `period`, in words. */
export function useShiftWords() {
  const t = useT();
  const format = useFormat();
  return (shift) => {
    const { validFrom, validTo, oneDay } = shift;
    const date = format.date(validFrom);
    if (oneDay) return { pattern: format.shift(shift), period: t('shifts.onlyOn', { date }) };
    return {
      pattern: dotted(format.weekdays(shift.weekdays), format.shift(shift)),
      period: validTo ? format.dates(validFrom, validTo) : t('shifts.from', { date }),
    };
  };
}
