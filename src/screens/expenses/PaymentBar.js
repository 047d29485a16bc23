import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonPair, IconButton } from '../../components/Button.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { FootBar } from '../../components/FootBar.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { unpayable } from '../../store/expensesApi.js';
import { dotted } from '../../utils/text.js';
import { MarkDialog } from './MarkDialog.js';
import { useExpenseWords } from './useExpenseWords.js';

/** What the batch comes to, and the two steps of paying it. */
function Steps({ batch }) {
  const { items, expenseIds, clear, noteExport } = batch;
  const t = useT();
  const today = useToday();
  const [step, setStep] = useState(null);
  const summary = dotted(
    t('reimbursements.count', { count: items.length }),
    ...useExpenseWords().sums(items),
  );
  const dialog = { message: summary, onClose: () => setStep(null) };
  const tickedSince = items.filter(({ exported }) => !exported).length;
  const warning = tickedSince > 0 && tickedSince < items.length && (
    <Notice tone="orange" message={t('reimbursements.notExported', { count: tickedSince })} />
  );

  return (
    <>
      <View style={styles.line}>
        <Text variant="bodyLarge" bold aria-live="polite" style={styles.summary}>
          {summary}
        </Text>
        <IconButton icon="close" label={t('reimbursements.clear')} onPress={clear} />
      </View>
      {warning}
      <ButtonPair
        secondary={{ label: t('exports.title'), onPress: () => setStep('export') }}
        primary={{ label: t('reimbursements.mark'), onPress: () => setStep('mark') }}
      />
      {step === 'export' && (
        <ExportDialog
          {...dialog}
          name={t('expenses.file', { date: today })}
          requestFor={(locale) => ({ method: 'post', url: '/expenses/export', data: { expenseIds, locale } })}
          onSaved={noteExport}
        />
      )}
      {step === 'mark' && (
        <MarkDialog {...dialog} batch={batch}>
          {warning}
        </MarkDialog>
      )}
    </>
  );
}

function Overtaken({ expenses, onRemove }) {
  const t = useT();
  const format = useFormat();
  const { money } = useExpenseWords();
  const count = expenses.length;
  return (
    <Notice tone="red" title={t('reimbursements.overtaken', { count })} message={t('reimbursements.payOnce')}>
      <ScrollView style={styles.names}>
        {expenses.map((expense) => (
          <Text key={expense.id}>
            {dotted(expense.memberName, money(expense), format.date(expense.date))}
          </Text>
        ))}
      </ScrollView>
      <Button look="outlined" tone="red" label={t('reimbursements.untick', { count })} onPress={onRemove} />
    </Notice>
  );
}

/** A batch goes no further while it holds an expense that has been marked, or changed, in the meantime. */
export function PaymentBar({ batch }) {
  const { data: ids = [] } = unpayable.useQuery({ items: batch.items });
  const overtaken = batch.items.filter(({ id }) => ids.includes(id));
  return (
    <FootBar>
      {overtaken.length > 0 ? (
        <Overtaken expenses={overtaken} onRemove={() => batch.remove(overtaken)} />
      ) : (
        <Steps batch={batch} />
      )}
    </FootBar>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  names: { maxHeight: 110 },
});
