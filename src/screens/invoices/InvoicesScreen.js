import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MissingPart } from '../../components/Awaiting.js';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { Strip } from '../../components/Strip.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { Beside } from '../../components/Wrapping.js';
import { optionsOf } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useData, useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { ExportButton } from './ExportButton.js';
import { Owed } from './Owed.js';
import { useStanding } from './useStanding.js';

function InvoiceCard({ invoice, standing: { status, words, tone }, onPress }) {
  const format = useFormat();
  const total = (
    <Text variant="bodyLarge" bold style={status === 'void' && styles.struck}>
      {format.money(invoice.total, invoice.currency)}
    </Text>
  );
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Beside aside={total}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {invoice.client}
          </Text>
        </Beside>
        <Beside aside={<StatusBadge of="invoice" status={status} />}>
          <Text tone="grey">
            {invoice.number} · <Text tone={tone}>{words}</Text>
          </Text>
        </Beside>
      </Card>
    </Touchable>
  );
}

export function InvoicesScreen({ navigation, route }) {
  const t = useT();
  const may = useMay();
  const standingOf = useStanding();
  const { q, unsearch, searching } = useSearch();
  const [status, setStatus] = useState(route.params?.status ?? '');
  const list = useList(invoicesApi.invoices, { q, status: status || undefined });
  const totals = useData(invoicesApi.invoiceTotals);
  const statuses = [{ value: '', label: t('invoices.all') }, ...optionsOf('invoice', t)];
  const add = may('invoices.edit') && {
    label: t('invoices.new'),
    onPress: () => navigation.navigate('NewInvoice'),
  };
  const isBare = !q && !status && list.data && list.items.length === 0;

  return (
    <ListPage
      add={add}
      title={t('invoices.title')}
      aside={!isBare && <ExportButton />}
      list={{ ...list, refetch: () => Promise.all([list.refetch(), totals.refetch()]) }}
      filtered={q || status}
      unfilter={status ? { label: t('invoices.showAll'), onPress: () => setStatus('') } : unsearch}
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          standing={standingOf(invoice)}
          onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
        />
      )}
      empty={{
        icon: 'file-document-outline',
        title: t('invoices.emptyTitle'),
        message: t('invoices.emptyMessage'),
        action: add,
      }}
      header={
        isBare ? null : (
          <>
            {list.data && <MissingPart query={totals} message={t('common.totalsNotLoaded')} />}
            {totals.data && <Owed totals={totals.data.items} status={status} onStatus={setStatus} />}
            <View style={styles.controls}>
              <SearchField label={t('invoices.search')} {...searching} />
              <Strip>
                <Chips label={t('tasks.status')} options={statuses} value={status} onChange={setStatus} />
              </Strip>
            </View>
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm },
  card: { gap: SPACE.xs, paddingVertical: 12 },
  struck: { textDecorationLine: 'line-through' },
});
