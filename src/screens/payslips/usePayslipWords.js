import { dateIn } from '@cadran/common/time.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';

export function usePayslipWords() {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  return {
    period: ({ period }) => format.monthOfYear(`${period}-01`),
    published: ({ publishedAt }) =>
      t('payslips.publishedOn', { date: format.date(dateIn(publishedAt, timeZone)) }),
  };
}
