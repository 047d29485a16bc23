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
import { directoryApi } from '../../store/directoryApi.js';
import { expensesApi } from '../../store/expensesApi.js';
import { queryOf } from '../../utils/filters.js';
import { dotted } from '../../utils/text.js';
import { ExpenseCard } from './ExpenseCard.js';
import { PaymentBar } from './PaymentBar.js';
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
  const [ticked, setTicked] = useState(new Set());
  const query = { ...OWED, ...queryOf(view) };
  const list = useList(expensesApi.expenses, { ...query, limit: LIMITS.pageMax });
  const owed = useData(expensesApi.expenseTotals, query).data?.items ?? [];
  const chosen = list.items.filter(({ id }) => ticked.has(id));
  const allTicked =
    chosen.length >= LIMITS.expensesAtOnce || (!list.hasMore && chosen.length === list.items.length);

  function toggle(id) {
    const next = new Set(ticked);
    setTicked(next.delete(id) ? next : next.add(id));
  }

  async function toggleAll() {
    const all = allTicked ? [] : await list.loadAll();
    setTicked(new Set(all.slice(0, LIMITS.expensesAtOnce).map(({ id }) => id)));
  }

  const tickFor = (expense) => (
    <Touchable
      role="checkbox"
      aria-checked={ticked.has(expense.id)}
      aria-label={dotted(expense.memberName, words.money(expense))}
      onPress={() => toggle(expense.id)}
      style={styles.tick}
    >
      <Tick ticked={ticked.has(expense.id)} />
    </Touchable>
  );
  const filters = [
    { name: 'memberId', label: t('expenses.member'), source: { endpoint: directoryApi.directory } },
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
      {chosen.length > 0 && <PaymentBar chosen={chosen} onPaid={() => setTicked(new Set())} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  all: { marginLeft: 14, marginRight: -2 },
  tick: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
