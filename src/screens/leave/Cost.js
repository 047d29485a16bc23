import { affords, charged, daysLeftIn } from '@cadran/common/leave/balances.js';
import { costOf, covers, daysIn, isWeekday, overlap } from '@cadran/common/leave/days.js';
import { View } from 'react-native';
import { Notice } from '../../components/Notice.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { useLeaveWords } from './useLeaveWords.js';

/** What the leave that is `asked` for would cost, or why it will be refused. */
export function Cost({ asked, balance, leave, holidays }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();

  function problemWith(cost) {
    if (cost.length === 0) return t('leave.form.noWorkingDay');
    const other = leave.find((each) => overlap(each, asked));
    if (other) return t('leave.form.overlaps', { dates: words.dates(other) });
    return !affords(balance, cost) && t('leave.form.overBalance', { days: words.days(balance.daysLeft) });
  }

  function remarksOn(cost) {
    const free = holidays.filter(({ date }) => covers(asked, date) && isWeekday(date));
    const nextYear = daysIn(cost.filter(({ date }) => balance.renewsOn && date >= balance.renewsOn));
    return [
      t('leave.form.leftAfter', { days: words.days(daysLeftIn(charged(balance, cost))) }),
      balance.daysPending > 0 && t('leave.form.alsoPending', { days: words.days(balance.daysPending) }),
      free.length > 0 && t('leave.form.notCounted', { names: free.map(({ name }) => name).join(', ') }),
      nextYear > 0 &&
        t('leave.form.nextYear', { days: words.days(nextYear), date: format.date(balance.renewsOn) }),
    ].filter(Boolean);
  }

  function notice() {
    if (!asked) return { message: t('leave.form.pickDates') };
    const cost = costOf(asked, holidays);
    const problem = problemWith(cost);
    return {
      tone: problem ? 'red' : 'blue',
      title: t('leave.form.costs', { days: words.days(daysIn(cost)) }),
      message: problem || remarksOn(cost).join('\n'),
    };
  }

  return (
    <View aria-live="polite">
      <Notice {...notice()} />
    </View>
  );
}
