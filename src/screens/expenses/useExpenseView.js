import { addDays } from '@cadran/common/time.js';
import { useState } from 'react';
import { optionsOf } from '../../constants/statuses.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { queryOf } from '../../utils/filters.js';
import { PROJECTS } from '../tasks/choices.js';
import { useExpenseWords } from './useExpenseWords.js';

const NO_FILTERS = { memberId: [], stage: [], period: [], category: [], projectId: [], recurrence: [] };

export const OWED = { status: 'approved', reimbursed: false };
const STAGES = { approved: OWED, reimbursed: { status: 'approved', reimbursed: true } };

const monthUpTo = (to) => ({ from: `${to.slice(0, 7)}-01`, to });
const yearUpTo = (to) => ({ from: `${to.slice(0, 4)}-01-01`, to });
const previous = (upTo) => (today) => upTo(addDays(upTo(today).from, -1));

const EXPENSE_PERIODS = {
  this_month: monthUpTo,
  last_month: previous(monthUpTo),
  this_year: yearUpTo,
  last_year: previous(yearUpTo),
};

/** The props of the list's `Filters`, and the `query` that they come to. It starts on one's own expenses. */
export function useExpenseView() {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const today = useToday();
  const { categoryOptions } = useExpenseWords();
  const oversees = may('expenses.oversee');
  const [view, setView] = useState({ ...NO_FILTERS, memberId: oversees ? [me] : [] });

  const periods = Object.keys(EXPENSE_PERIODS).map((value) => ({
    value,
    label: t(`expenses.periods.${value}`),
  }));
  const recurrences = ['weekly', 'monthly'].map((value) => ({
    value,
    label: t(`expenses.recurrences.${value}`),
  }));
  const filters = [
    oversees && {
      name: 'memberId',
      label: t('expenses.member'),
      source: { endpoint: expensesApi.claimants, first: me },
    },
    { name: 'stage', label: t('tasks.status'), options: optionsOf('expense', t) },
    { name: 'period', label: t('expenses.period'), options: periods },
    { name: 'category', label: t('expenses.category'), options: categoryOptions(...view.category) },
    may('projects.read') && { name: 'projectId', label: t('tasks.project'), source: PROJECTS },
    { name: 'recurrence', label: t('expenses.repeat'), options: recurrences, several: true },
  ].filter(Boolean);

  const { stage, period, ...chosen } = queryOf(view);
  const { memberId, ...narrowing } = view;
  const isNarrowed = Object.values(narrowing).some((values) => values.length > 0);
  return {
    ...{ filters, view },
    onChange: (changes) => setView({ ...view, ...changes }),
    query: { ...chosen, ...(STAGES[stage] ?? { status: stage }), ...EXPENSE_PERIODS[period]?.(today) },
    unfilter: isNarrowed && {
      label: t('tasks.clearFilters'),
      onPress: () => setView({ ...NO_FILTERS, memberId }),
    },
  };
}
