import { stageOf } from '@cadran/common/expenses/totals.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Facts } from '../../components/Facts.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { Beside } from '../../components/Wrapping.js';
import { SPACE, TOUCH } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { dotted } from '../../utils/text.js';
import { useExpenseWords } from './useExpenseWords.js';

const CATEGORY_LOOKS = new Map([
  ['travel', { icon: 'train-car' }],
  ['meals', { icon: 'silverware-fork-knife' }],
  ['lodging', { icon: 'bed-outline' }],
  ['supplies', { icon: 'package-variant-closed' }],
  ['software', { icon: 'laptop' }],
]);

/** A row of a list, which opens the expense. A `tick` takes the place of its icon, and of its status. */
export function ExpenseCard({ expense, named, tick }) {
  const format = useFormat();
  const words = useExpenseWords();
  const { navigate } = useNavigation();
  const { id, reason, memberName } = expense;
  const category = words.category(expense.category);
  const { icon } = CATEGORY_LOOKS.get(expense.category) ?? { icon: 'tag-outline' };
  const amount = (
    <Text variant="bodyLarge" bold>
      {words.money(expense)}
    </Text>
  );
  return (
    <Card style={styles.card}>
      {tick}
      <Touchable onPress={() => navigate('Expense', { id })} style={styles.opener}>
        {!tick && (
          <View style={styles.icon}>
            <Icon name={icon} tone="blue" />
          </View>
        )}
        <View style={styles.words}>
          <Beside aside={amount}>
            <Text variant="bodyLarge" numberOfLines={2}>
              {reason || category}
            </Text>
          </Beside>
          <Beside aside={!tick && <StatusBadge of="expense" status={stageOf(expense)} />}>
            <Text tone="grey">{dotted(format.date(expense.date), reason && category)}</Text>
          </Beside>
          <Facts facts={[named && { icon: 'account-outline', text: memberName }, ...words.facts(expense)]} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, paddingLeft: SPACE.xs },
  opener: { flex: 1, flexDirection: 'row', paddingVertical: 10, paddingRight: 12 },
  icon: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
});
