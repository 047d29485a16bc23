import { addPeriods, isPeriod } from '@cadran/common/payslips.js';
import { useRoute } from '@react-navigation/native';
import { PeriodBanner } from '../../components/WeekBanner.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { usePayslipWords } from './usePayslipWords.js';

/** The month of a screen's address, or else this one. */
export function usePeriod() {
  const today = useToday();
  return useRoute().params?.period ?? today.slice(0, 7);
}

export function PeriodPicker({ value, onChange }) {
  const t = useT();
  const words = usePayslipWords();
  const moveTo = (period) => () => isPeriod(period) && onChange(period);
  return (
    <PeriodBanner
      title={words.period({ period: value })}
      previous={{ label: t('leave.previousMonth'), onPress: moveTo(addPeriods(value, -1)) }}
      next={{ label: t('leave.nextMonth'), onPress: moveTo(addPeriods(value, 1)) }}
    />
  );
}
