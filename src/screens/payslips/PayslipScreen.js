import { negated, percentage } from '@cadran/common/money.js';
import { yearUpTo } from '@cadran/common/payslips.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Meter } from '../../components/Meter.js';
import { Page } from '../../components/Page.js';
import { Sums } from '../../components/Sums.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { UNREACHABLE } from '../../services/http.js';
import { ALL_PAYSLIPS, payslipsApi } from '../../store/payslipsApi.js';
import { isDenial } from '../../store/saved.js';
import { AFRESH, viewerApi } from '../../store/viewerApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { usePayslipWords } from './usePayslipWords.js';

function Breakdown({ of: { gross, deductions, tax, net }, currency }) {
  const t = useT();
  const parts = [
    { label: t('payslips.gross'), amount: gross },
    { label: t('payslips.deductions'), amount: negated(deductions) },
    { label: t(tax < 0 ? 'payslips.taxRefunded' : 'payslips.tax'), amount: negated(tax) },
  ];
  return <Sums parts={parts} total={{ label: t('payslips.net'), amount: net }} currency={currency} />;
}

/** The viewer is a page of the server's. Without the server, the device's copy goes to another app. */
function PdfButton({ id, title }) {
  const t = useT();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { kept, saveKept } = usePlatform().viewer;
  const online = useSelector((state) => state.status.online);
  const open = useAction(async () => {
    const { error } = online
      ? await dispatch(viewerApi.viewedFile.initiate({ id }, AFRESH))
      : { error: UNREACHABLE };
    if (!error) return navigation.isFocused() && navigation.navigate('Viewer', { id });
    const copy = !isDenial(error) && (await kept.read(id));
    if (!copy) throw error;
    return saveKept(copy, { id, name: `${title}.pdf`, mime: 'application/pdf' });
  });
  return <Button icon="file-pdf-box" label={t('payslips.openPdf')} {...open} />;
}

function Payslip({ payslip, others }) {
  const t = useT();
  const format = useFormat();
  const words = usePayslipWords();
  const { period, currency, gross, net, fileId } = payslip;
  const year = yearUpTo(payslip, others);
  return (
    <>
      <Card>
        <View style={styles.net}>
          <Text variant="labelLarge">{t('payslips.net')}</Text>
          <Text selectable variant="headlineLarge" tone="green" bold>
            {format.money(net, currency)}
          </Text>
          <Text tone="grey">{words.published(payslip)}</Text>
        </View>
        {fileId && <PdfButton id={fileId} title={`${t('payslips.single')} ${period}`} />}
      </Card>
      <Card title={t('payslips.breakdown')}>
        <Breakdown of={payslip} currency={currency} />
        <Meter label={t('payslips.netShare')} percent={percentage(net, gross)} tone="green" />
      </Card>
      {year.count > 1 && (
        <Card title={t('payslips.yearSoFar', { year: period.slice(0, 4), count: year.count })}>
          <Breakdown of={year} currency={currency} />
        </Card>
      )}
      <Text variant="bodySmall" tone="grey" centred>
        {t('payslips.private')}
      </Text>
    </>
  );
}

export function PayslipScreen({ route }) {
  const t = useT();
  const words = usePayslipWords();
  const { id } = route.params;
  const { items, refetch } = useList(payslipsApi.payslips, ALL_PAYSLIPS);
  const listed = items.find((each) => each.id === id);
  const alone = useData(payslipsApi.payslip, { id }, { skip: Boolean(listed) });
  const query = listed ? { data: listed, refetch } : alone;
  useSeen(id);

  return (
    <Page title={query.data ? words.period(query.data) : t('payslips.single')} query={query}>
      {(payslip) => <Payslip payslip={payslip} others={items} />}
    </Page>
  );
}

const styles = StyleSheet.create({ net: { alignItems: 'center', gap: 2 } });
