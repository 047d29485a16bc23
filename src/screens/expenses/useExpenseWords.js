import { categoryName } from '@cadran/common/expenses/categories.js';
import { byCurrency } from '@cadran/common/expenses/totals.js';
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

  return {
    category,
    money,
    /** The workspace's, and any `others` that it has since dropped. */
    categoryOptions: (...others) =>
      [...new Set([...expenseCategories, ...others])]
        .filter(Boolean)
        .map((value) => ({ value, label: category(value) })),
    /** One sum for each currency. */
    sums: (amounts) => byCurrency(amounts).map(money),
    facts: ({ projectName, recurrence, receiptId }) => [
      projectName && { icon: 'briefcase-outline', text: projectName },
      recurrence !== 'none' && { icon: 'repeat', text: t(`expenses.recurrences.${recurrence}`) },
      !receiptId && { icon: 'paperclip-off', tone: 'orange', text: t('expenses.noReceipt') },
    ],
  };
}
