import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonPair } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { PAGE_WIDTH, SPACE } from '../../constants/themes.js';
import { useSend } from '../../hooks/useData.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { expensesApi } from '../../store/expensesApi.js';
import { dotted } from '../../utils/text.js';
import { useExpenseWords } from './useExpenseWords.js';

/** What the `chosen` expenses come to, and the two steps of paying them. */
export function PaymentBar({ chosen, onPaid }) {
  const t = useT();
  const send = useSend();
  const today = useToday();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [step, setStep] = useState(null);
  const expenseIds = chosen.map(({ id }) => id);
  const summary = dotted(
    t('reimbursements.count', { count: chosen.length }),
    ...useExpenseWords().sums(chosen),
  );
  const dialog = { message: summary, onClose: () => setStep(null) };

  async function mark() {
    const { count } = await send(expensesApi.reimburseExpenses, { expenseIds });
    showToast(t('reimbursements.marked', { count }));
    onPaid();
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottom },
      ]}
    >
      <View style={styles.content}>
        <Text variant="bodyLarge" bold centred aria-live="polite">
          {summary}
        </Text>
        <ButtonPair
          secondary={{ label: t('exports.title'), onPress: () => setStep('export') }}
          primary={{ label: t('reimbursements.mark'), onPress: () => setStep('mark') }}
        />
      </View>
      {step === 'export' && (
        <ExportDialog
          {...dialog}
          name={t('expenses.file', { date: today })}
          requestFor={(locale) => ({ method: 'post', url: '/expenses/export', data: { expenseIds, locale } })}
        />
      )}
      {step === 'mark' && (
        <ConfirmDialog
          {...dialog}
          title={t('reimbursements.markTitle')}
          tone="blue"
          confirmLabel={t('reimbursements.confirm')}
          onConfirm={mark}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
});
