import { useNavigation } from '@react-navigation/native';
import { Marks } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Row } from '../../components/Row.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { isUnsentExpense } from '../../store/expensesApi.js';
import { UploadRows } from '../uploads/Uploads.js';

/** The item of the outbox that has yet to save this expense, if any. */
export const useUnsent = (id) => useOutbox(isUnsentExpense).find((item) => item.id === id);

/** An expense that waits for the network or for its receipt, or that the server refused. */
export function UnsentExpense({ item: { id, state, about, data } }) {
  const t = useT();
  const { navigate } = useNavigation();
  if (state === 'failed') {
    return (
      <>
        <RefusedItems recordId={id} />
        <Button
          look="outlined"
          icon="pencil-outline"
          label={t('expenses.correct')}
          onPress={() => navigate(about.isNew ? 'NewExpense' : 'EditExpense', { id })}
        />
      </>
    );
  }
  return (
    <Card rows>
      <Row title={about.title}>
        <Marks on={{ waiting: true }} />
      </Row>
      <UploadRows ids={data.attachmentIds} />
    </Card>
  );
}

export function UnsentExpenses() {
  return useOutbox(isUnsentExpense).map((item) => <UnsentExpense key={item.id} item={item} />);
}
