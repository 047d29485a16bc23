import { categoryName } from '@cadran/common/expenses/categories.js';
import { dueDatesOf } from '@cadran/common/expenses/recurrence.js';
import { byCurrency } from '@cadran/common/expenses/totals.js';
import { isDate } from '@cadran/common/time.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useLanguage, useT } from '../../hooks/useT.js';

export function useExpenseWords() {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { expenseCategories } = useMe().workspace;
  const category = (value) => categoryName(value, language);
  const money = ({ amount, currency }) => format.money(amount, currency);
  const project = ({ projectName }) => projectName ?? t('expenses.hiddenProject');

  return {
    category,
    money,
    project,
    /** The workspace's, and any `others` that it has since dropped. */
    categoryOptions: (...others) =>
      [...new Set([...expenseCategories, ...others])]
        .filter(Boolean)
        .map((value) => ({ value, label: category(value) })),
    /** One sum for each currency. */
    sums: (amounts) => byCurrency(amounts).map(money),
    /** Tells of the drafts that saving a recurrence would make at once, if there are any. */
    catchUp({ date, recurrence, lastDraftDate }, today) {
      const count = isDate(date) && dueDatesOf({ date, recurrence, lastDraftDate }, today).length;
      return count > 0 && t('expenses.catchUp', { count, date: format.date(date) });
    },
    facts: ({ projectId, projectName, recurrence, receiptId }) => [
      projectId && { icon: 'briefcase-outline', text: project({ projectName }) },
      recurrence !== 'none' && { icon: 'repeat', text: t(`expenses.recurrences.${recurrence}`) },
      !receiptId && { icon: 'paperclip-off', tone: 'orange', text: t('expenses.noReceipt') },
    ],
  };
}
