import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Detail } from '../../components/Detail.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { InvoiceActions } from './InvoiceActions.js';
import { LinePager, LineRow, pageAround } from './Lines.js';
import { SellerNotice } from './SellerScreen.js';
import { Totals } from './Totals.js';
import { useStanding } from './useStanding.js';

const LONG_AMOUNT = 15;

function Summary({ invoice, children }) {
  const format = useFormat();
  const { status, words, tone } = useStanding()(invoice);
  const total = format.money(invoice.total, invoice.currency);
  const details = [invoice.clientAddress, invoice.clientEmail, invoice.clientTaxId].filter(Boolean);
  return (
    <Card>
      <View style={styles.line}>
        <StatusBadge of="invoice" status={status} />
        <Text tone={tone}>{words}</Text>
      </View>
      <Text selectable variant={total.length > LONG_AMOUNT ? 'titleLarge' : 'headlineMedium'} bold>
        {total}
      </Text>
      <View>
        <Text selectable variant="titleMedium">
          {invoice.client}
        </Text>
        {details.length > 0 && (
          <Text selectable tone="grey">
            {details.join('\n')}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

function Contents({ invoice, aside }) {
  const t = useT();
  const { lines, currency, notes } = invoice;
  const [index, setIndex] = useState(0);
  const page = pageAround(index, lines.length);
  return (
    <Card title={t('invoices.lines')} aside={aside}>
      <LinePager page={page} count={lines.length} onIndex={setIndex} />
      <View>
        {page.map((at) => (
          <LineRow key={at} {...lines[at]} currency={currency} />
        ))}
      </View>
      <Totals totals={invoice} />
      {Boolean(notes) && <Text tone="grey">{notes}</Text>}
    </Card>
  );
}

export function InvoiceScreen({ navigation, route }) {
  const t = useT();
  const format = useFormat();
  const { id } = route.params;
  const query = useData(invoicesApi.invoice, { id });
  const [open, setOpen] = useState(null);
  const edit = (
    <Button
      look="outlined"
      icon="pencil-outline"
      label={t('invoices.edit')}
      onPress={() => navigation.navigate('EditInvoice', { id })}
    />
  );

  return (
    <Page
      title={query.data ? t('invoices.numbered', { number: query.data.number }) : t('invoices.title')}
      query={query}
      aside={
        query.data && (
          <IconButton
            icon="dots-vertical"
            label={t('invoices.moreActions')}
            onPress={() => setOpen('menu')}
          />
        )
      }
    >
      {(invoice) => (
        <>
          {invoice.can.send && <SellerNotice />}
          <Summary invoice={invoice}>
            <InvoiceActions invoice={invoice} open={open} onOpen={setOpen} />
          </Summary>
          {invoice.mails.length > 0 && (
            <Card rows title={t('invoices.mails')}>
              {invoice.mails.map(({ id: key, to, createdAt, status }) => (
                <Row
                  key={key}
                  title={to}
                  lines={[format.moment(createdAt)]}
                  trailing={<StatusBadge of="invoiceMail" status={status} />}
                />
              ))}
            </Card>
          )}
          <Contents invoice={invoice} aside={invoice.can.edit && edit} />
          <Card rows>
            <Detail
              icon="calendar-outline"
              label={t('invoices.issueDate')}
              value={format.date(invoice.issueDate)}
            />
            <Detail
              icon="calendar-clock"
              label={t('invoices.dueDate')}
              value={format.date(invoice.dueDate)}
            />
            {Boolean(invoice.reference) && (
              <Detail icon="pound" label={t('invoices.reference')} value={invoice.reference} />
            )}
          </Card>
          {invoice.can.edit && (
            <DeleteButton
              id={id}
              endpoint={invoicesApi.deleteInvoice}
              label={t('invoices.delete')}
              message={t('invoices.deleteWarning')}
              done={t('invoices.deleted')}
            />
          )}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
