import { LIMITS } from '@cadran/common/limits.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Filters } from '../../components/Filters.js';
import { Icon } from '../../components/Icon.js';
import { CardList } from '../../components/Page.js';
import { PageFrame } from '../../components/PageFrame.js';
import { Row } from '../../components/Row.js';
import { Touchable } from '../../components/Touchable.js';
import { TOUCH } from '../../constants/themes.js';
import { useData, useList } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { queryOf } from '../../utils/filters.js';
import { dotted } from '../../utils/text.js';
import { ExpenseCard } from './ExpenseCard.js';
import { PaymentBar } from './PaymentBar.js';
import { useBatch } from './useBatch.js';
import { OWED } from './useExpenseView.js';
import { useExpenseWords } from './useExpenseWords.js';

const Tick = ({ ticked }) => (
  <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={ticked ? 'blue' : 'grey'} />
);

/** What is exported and what is marked are the same ticked expenses, whatever is approved in between. */
export function ReimbursementsScreen({ navigation }) {
  const t = useT();
  const words = useExpenseWords();
  const [view, setView] = useState({ memberId: [] });
  const batch = useBatch();
  const query = { ...OWED, ...queryOf(view) };
  const list = useList(expensesApi.expenses, { ...query, limit: LIMITS.pageMax });
  const owed = useData(expensesApi.expenseTotals, query).data?.items ?? [];
  const allTicked =
    batch.items.length >= LIMITS.expensesAtOnce || (!list.hasMore && list.items.every(batch.has));

  const toggle = (expense) => (batch.has(expense) ? batch.remove : batch.add)([expense]);
  const toggleAll = async () => (allTicked ? batch.remove : batch.add)(await list.loadAll());

  const tickFor = (expense) => (
    <Touchable
      role="checkbox"
      aria-checked={batch.has(expense)}
      aria-label={dotted(expense.memberName, words.money(expense))}
      onPress={() => toggle(expense)}
      style={styles.tick}
    >
      <Tick ticked={batch.has(expense)} />
    </Touchable>
  );
  const filters = [
    { name: 'memberId', label: t('expenses.member'), source: { endpoint: expensesApi.claimants } },
  ];

  return (
    <PageFrame title={t('reimbursements.title')}>
      <CardList
        list={list}
        renderItem={(expense) => <ExpenseCard named expense={expense} tick={tickFor(expense)} />}
        empty={{
          icon: 'cash-check',
          title: t('reimbursements.emptyTitle'),
          message: t('reimbursements.emptyMessage'),
          action: {
            label: t('approvals.emptyAction.decided'),
            onPress: () => navigation.navigate('Approvals'),
          },
        }}
        ListHeaderComponent={
          <>
            <Filters filters={filters} view={view} onChange={setView} />
            {list.items.length > 0 && (
              <Row
                role="checkbox"
                aria-checked={allTicked}
                leading={
                  <View style={styles.all}>
                    <Tick ticked={allTicked} />
                  </View>
                }
                trailing={false}
                title={t('reimbursements.all')}
                lines={[dotted(...words.sums(owed))]}
                onPress={toggleAll}
              />
            )}
          </>
        }
      />
      {batch.items.length > 0 && <PaymentBar batch={batch} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  all: { marginLeft: 14, marginRight: -2 },
  tick: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
