// An expense in Approvals and in My requests.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Facts } from '../../components/Facts.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { Receipt } from './Receipt.js';
import { useExpenseWords } from './useExpenseWords.js';

/** All that it takes to decide on an expense. */
export function Claim({ request: expense }) {
  const t = useT();
  const format = useFormat();
  const words = useExpenseWords();
  const isUndecided = expense.status === 'draft' || expense.status === 'submitted';
  return (
    <>
      <View>
        <Text selectable variant="headlineSmall" bold>
          {words.money(expense)}
        </Text>
        <Text tone="grey">{dotted(words.category(expense.category), format.day(expense.date))}</Text>
        <Facts facts={words.facts(expense)} />
      </View>
      {isUndecided && expense.possibleDuplicate && <Notice tone="orange" message={t('expenses.duplicate')} />}
      {expense.status === 'submitted' && expense.rejectedAt && (
        <Notice
          tone="orange"
          title={t('expenses.rejectedBefore', {
            name: expense.rejectedByName,
            moment: format.moment(expense.rejectedAt),
          })}
          message={expense.rejectionNote ?? t('expenses.noReason')}
        />
      )}
      {expense.receipt && <Receipt receipt={expense.receipt} />}
    </>
  );
}

function Opening({ request: { id, can }, own }) {
  const t = useT();
  const { navigate } = useNavigation();
  return (
    (own || can.revoke) && (
      <Button look="outlined" label={t('expenses.open')} onPress={() => navigate('Expense', { id })} />
    )
  );
}

export const expenseRequest = {
  module: 'expenses',
  screen: 'NewExpense',
  askLabel: 'expenses.ask',
  describe: (request, t) => ({ title: t('expenses.single') }),
  Body: Claim,
  Actions: Opening,
};
