import { statusOn } from '@cadran/common/invoices.js';
import { daysBetween } from '@cadran/common/time.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';

/** Gives an invoice's `status` as of now, however old the reply, and `words` for the date that matters to it. */
export function useStanding() {
  const t = useT();
  const format = useFormat();
  const today = useToday();

  function wordsFor(status, { issueDate, dueDate, paidDate }) {
    if (status === 'paid') return t('invoices.paidOn', { date: format.date(paidDate) });
    if (status === 'overdue') return t('invoices.daysLate', { count: daysBetween(dueDate, today) });
    if (status !== 'sent') return format.date(issueDate);
    return dueDate === today ? t('invoices.dueToday') : t('invoices.dueOn', { date: format.date(dueDate) });
  }

  return (invoice) => {
    const status = statusOn(invoice, today);
    return { status, words: wordsFor(status, invoice), tone: status === 'overdue' ? 'red' : 'grey' };
  };
}
