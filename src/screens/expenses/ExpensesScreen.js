import { EXPENSE_STATUSES } from '@cadran/common/schemas/expenses.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MissingPart } from '../../components/Awaiting.js';
import { IconButton } from '../../components/Button.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { Figures } from '../../components/Figures.js';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { STATUSES } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useData, useList } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { QueueLink } from '../approvals/QueueLink.js';
import { ExpenseCard } from './ExpenseCard.js';
import { UnsentExpenses } from './UnsentExpenses.js';
import { useExpenseView } from './useExpenseView.js';
import { useExpenseWords } from './useExpenseWords.js';

/** What the list comes to at each stage. A tile also narrows the list to its stage. */
function Totals({ query: { status, reimbursed, ...query }, chosen, isListed, onChoose }) {
  const t = useT();
  const { sums } = useExpenseWords();
  // All that was ever paid back is of interest only for a period, a project and the like.
  const isNarrow = Object.entries(query).some(([name, value]) => value && name !== 'memberId');
  const asked = useData(expensesApi.expenseTotals, isNarrow ? query : { ...query, reimbursed: false });
  if (!asked.data) return isListed && <MissingPart query={asked} message={t('common.totalsNotLoaded')} />;
  const figures = Object.entries(STATUSES.expense).flatMap(([stage, { tone }]) => {
    const amounts = asked.data.items.filter((total) => total.stage === stage);
    if (amounts.length === 0) return [];
    return {
      tone,
      label: t(`expenses.totals.${stage}`, { count: amounts.reduce((sum, { count }) => sum + count, 0) }),
      value: sums(amounts).join('\n'),
      chosen: stage === chosen,
      onPress: () => onChoose(stage === chosen ? [] : [stage]),
    };
  });
  return figures.length > 0 && <Figures figures={figures} />;
}

export function ExpensesScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const today = useToday();
  const { q, unsearch, searching } = useSearch();
  const [exporting, setExporting] = useState(false);
  const { query: filtered, unfilter, ...filters } = useExpenseView();
  const query = { ...filtered, q };
  const list = useList(expensesApi.expenses, query);
  const add = may('expenses.edit') && {
    label: t('expenses.new'),
    onPress: () => navigation.navigate('NewExpense'),
  };
  const status = query.status ?? EXPENSE_STATUSES.join();

  return (
    <>
      <ListPage
        {...{ list, add }}
        title={t('expenses.title')}
        filtered={q || unfilter}
        unfilter={unfilter || unsearch}
        renderItem={(expense) => <ExpenseCard expense={expense} named={expense.memberId !== me.id} />}
        aside={
          list.items.length > 0 && (
            <IconButton
              icon="tray-arrow-down"
              tone="blue"
              label={t('exports.title')}
              onPress={() => setExporting(true)}
            />
          )
        }
        empty={{
          icon: 'receipt-text-outline',
          title: t('expenses.emptyTitle'),
          message: t('expenses.emptyMessage'),
          action: add,
        }}
        header={
          <>
            <QueueLink module="expenses" requestType="expense" />
            <View style={styles.controls}>
              <SearchField label={t('expenses.search')} {...searching} />
              <Filters {...filters} />
            </View>
            <UnsentExpenses />
            <Totals
              isListed={Boolean(list.data)}
              query={query}
              chosen={filters.view.stage[0]}
              onChoose={(stage) => filters.onChange({ stage })}
            />
          </>
        }
      />
      {exporting && (
        <ExportDialog
          name={t('expenses.file', { date: today })}
          message={t('expenses.exportMessage')}
          requestFor={(locale) => ({ url: '/expenses/export', params: { ...query, status, locale } })}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { marginBottom: -SPACE.xs } });
