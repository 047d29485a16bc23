import { LIMITS } from '@cadran/common/limits.js';
import { folded } from '@cadran/common/text.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { TextField } from '../../components/form/TextField.js';
import { Row } from '../../components/Row.js';
import { useList } from '../../hooks/useData.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { clientValues, isBlank } from './invoiceValues.js';

const MOST_OFFERED = 3;
const DETAILS = ['clientAddress', 'clientEmail', 'clientTaxId'];

/** Clients of earlier invoices whose name holds what is being typed. A tap fills the untouched fields. */
function KnownClients({ form, defaults }) {
  const language = useLanguage();
  const typed = useWatch({ control: form.control, name: 'client' }).trim();
  const [settled, setSettled] = useState(typed);
  const [filled, setFilled] = useState({});
  const skip = typed === settled || typed.length < 2 || typed.length > LIMITS.name;
  const { items } = useList(invoicesApi.invoices, { q: typed }, { skip });
  if (skip) return null;

  function take(invoice) {
    setSettled(invoice.client);
    const { client, currency, taxRate, ...details } = clientValues(invoice, language);
    // Prices that are already typed must not change their meaning.
    const pricing = form.getValues('lines').every(isBlank) && { currency, taxRate };
    const isUntouched = ([name]) => [defaults[name], filled[name]].includes(form.getValues(name));
    const taken = Object.entries({ ...details, ...pricing }).filter(isUntouched);
    for (const [name, value] of [['client', client], ...taken]) form.setValue(name, value);
    setFilled({ ...filled, ...Object.fromEntries(taken) });
  }

  return items
    .filter(({ client }, index) => items.findIndex((each) => each.client === client) === index)
    .filter(({ client }) => folded(client).includes(folded(typed)))
    .slice(0, MOST_OFFERED)
    .map((invoice) => (
      <Row
        key={invoice.id}
        flush
        icon="history"
        tone="blue"
        title={invoice.client}
        lines={[invoice.clientAddress.replace(/\n+/g, ', ')]}
        onPress={() => take(invoice)}
      />
    ));
}

export function ClientFields({ form, defaults }) {
  const t = useT();
  const hasDetails = useWatch({ control: form.control, name: DETAILS }).some(Boolean);
  const [unfolded, setUnfolded] = useState(false);
  if (hasDetails && !unfolded) setUnfolded(true);

  return (
    <Card>
      <TextField form={form} name="client" kind="name" label={t('invoices.client')} />
      <KnownClients form={form} defaults={defaults} />
      {unfolded ? (
        <>
          <TextField form={form} name="clientAddress" kind="long" label={t('invoices.address')} />
          <TextField form={form} name="clientEmail" kind="email" label={t('invoices.email')} />
          <TextField
            form={form}
            name="clientTaxId"
            autoCapitalize="characters"
            autoCorrect={false}
            label={t('invoices.taxId')}
          />
        </>
      ) : (
        <Button look="plain" icon="plus" label={t('invoices.addDetails')} onPress={() => setUnfolded(true)} />
      )}
    </Card>
  );
}
