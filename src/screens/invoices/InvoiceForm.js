import { LIMITS } from '@cadran/common/limits.js';
import { invoiceCreate, invoiceLine } from '@cadran/common/schemas/invoices.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { CurrencyField } from '../../components/form/CurrencyField.js';
import { Form } from '../../components/form/Form.js';
import { Pair } from '../../components/form/Labelled.js';
import { TextField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { ClientFields } from './ClientFields.js';
import { blankInvoice, copyOf, previewOf, toInput, valuesOf } from './invoiceValues.js';
import { LinesField } from './LinesField.js';
import { isOvertaken } from './sharedLines.js';
import { TermsFields } from './TermsFields.js';
import { Totals } from './Totals.js';

// The lines are one field of the form, which finds out for itself where their faults are.
const WITHIN_LINES = Object.fromEntries(
  Object.keys(invoiceLine.shape).flatMap((part) =>
    Array.from({ length: LIMITS.invoiceLines }, (_, index) => [`lines.${index}.${part}`, 'lines']),
  ),
);

function LiveTotals({ form }) {
  const t = useT();
  // A keystroke shows first, and doesn't wait for hundreds of lines to be added up.
  const typed = useDeferredValue(useWatch({ control: form.control, name: ['lines', 'taxRate', 'currency'] }));
  const totals = useMemo(() => previewOf(...typed), [typed]);
  return totals ? <Totals totals={totals} /> : <Notice tone="orange" message={t('invoices.noTotal')} />;
}

function InvoiceForm({ id, revision, defaults, ...options }) {
  const t = useT();
  const stored = id && { revision, lines: defaults.lines };
  // A new invoice that was saved unawares may have been changed since. That is said once, before it is overwritten.
  const [known, setKnown] = useState(1);
  const form = useRecordForm({
    ...{ id, toInput, ...options },
    defaults: { ...defaults, linesFrom: null },
    schema: invoiceCreate,
    fieldOf: () => WITHIN_LINES,
    endpoint: invoicesApi.changeInvoice,
    adding: invoicesApi.addInvoice,
    toChanges: (changes, { linesFrom }) => ({
      ...changes,
      revision: changes.lines && (isOvertaken(linesFrom, stored) ? linesFrom : stored).revision,
    }),
    toAmendment(changes, invoice) {
      setKnown(invoice.revision);
      return { ...changes, revision: changes.lines && known };
    },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });

  return (
    <Form form={form} label={t('invoices.saveDraft')}>
      <ClientFields form={form} defaults={defaults} />
      <LinesField form={form} stored={stored} currency={currency} />
      <Card>
        <Pair>
          <TextField
            form={form}
            name="taxRate"
            kind="amount"
            placeholder="0"
            label={t('invoices.taxRate')}
            problem={t('invoices.badRate')}
          />
          <CurrencyField form={form} name="currency" label={t('invoices.currency')} />
        </Pair>
        <LiveTotals form={form} />
      </Card>
      <TermsFields form={form} isNew={!id} />
    </Form>
  );
}

const openOnceSaved = (navigation, t) => (invoice) => {
  showToast(t('invoices.saved'));
  if (navigation.isFocused()) navigation.replace('Invoice', { id: invoice.id });
};

export function NewInvoiceScreen({ navigation }) {
  const t = useT();
  const defaults = blankInvoice(useMe().workspace.currency, useLanguage(), useToday());
  return (
    <Page title={t('invoices.new')}>
      <InvoiceForm draft="new invoice" defaults={defaults} onSaved={openOnceSaved(navigation, t)} />
    </Page>
  );
}

export function CopyInvoiceScreen({ navigation, route: { params } }) {
  const t = useT();
  const [language, today] = [useLanguage(), useToday()];
  return (
    <Page title={t('invoices.new')} query={useData(invoicesApi.invoice, { id: params.id })}>
      {(invoice) => (
        <InvoiceForm
          draft={`copy of invoice ${invoice.id}`}
          defaults={copyOf(invoice, language, today)}
          onSaved={openOnceSaved(navigation, t)}
        />
      )}
    </Page>
  );
}

export function EditInvoiceScreen({ navigation, route: { params } }) {
  const t = useT();
  const [language, goBack] = [useLanguage(), useGoBack()];
  return (
    <Page title={t('invoices.edit')} query={useData(invoicesApi.invoice, { id: params.id })}>
      {(invoice) =>
        invoice.can.edit ? (
          <InvoiceForm
            id={invoice.id}
            revision={invoice.revision}
            draft={`invoice ${invoice.id}`}
            defaults={valuesOf(invoice, language)}
            onSaved={() => goBack(t('invoices.saved'))}
          />
        ) : (
          <EmptyState
            icon="lock-outline"
            title={t('invoices.notDraft')}
            action={{
              label: t('invoices.open'),
              onPress: () => navigation.popTo('Invoice', { id: invoice.id }),
            }}
          />
        )
      }
    </Page>
  );
}
