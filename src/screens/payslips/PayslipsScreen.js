import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { ALL_PAYSLIPS, payslipsApi } from '../../store/payslipsApi.js';
import { SignInChanges } from '../settings/SignInChanges.js';
import { usePayslipWords } from './usePayslipWords.js';

export function PayslipsScreen({ navigation }) {
  const t = useT();
  const format = useFormat();
  const words = usePayslipWords();
  const list = useList(payslipsApi.payslips, ALL_PAYSLIPS);
  const changes = list.data?.signInChanges ?? [];

  return (
    <ListPage
      title={t('payslips.title')}
      list={list}
      header={changes.length > 0 && <SignInChanges changes={changes} />}
      renderItem={(payslip) => (
        <Card rows>
          <Row
            icon={payslip.fileId ? 'file-pdf-box' : 'text-box-outline'}
            tone="blue"
            title={words.period(payslip)}
            lines={[t('payslips.grossOf', { amount: format.money(payslip.gross, payslip.currency) })]}
            trailing={
              <Text variant="titleMedium" bold>
                {format.money(payslip.net, payslip.currency)}
              </Text>
            }
            onPress={() => navigation.navigate('Payslip', { id: payslip.id })}
          />
        </Card>
      )}
      empty={{
        icon: 'cash-lock',
        title: t('payslips.emptyTitle'),
        message: t('payslips.emptyMessage'),
      }}
    />
  );
}
