import { invoiceMail, invoicePayment } from '@cadran/common/schemas/invoices.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { FormDialog } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { useSending } from './useSending.js';

function SendDialog({ invoice, onClose }) {
  const t = useT();
  const { send, warning } = useSending(invoice);
  const title = t('invoices.markSent');
  return (
    <ConfirmDialog
      {...{ title, onClose }}
      tone="blue"
      message={t('invoices.sendWarning')}
      confirmLabel={title}
      closeLabel={t('common.back')}
      onConfirm={send}
    >
      {warning}
    </ConfirmDialog>
  );
}

function MailDialog({ invoice, onClose }) {
  const { id, mailTo, status } = invoice;
  const t = useT();
  const { send, warning } = useSending(invoice);
  const form = useForm({
    draft: `mail of invoice ${id}`,
    schema: invoiceMail,
    defaults: { to: mailTo ?? '', message: '' },
    async submit(input) {
      await send(input);
      showToast(t('invoices.mailing', { to: input.to }));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('invoices.mail')}
      action={{ label: t('invoices.send') }}
      onClose={onClose}
    >
      {warning}
      <TextField form={form} name="to" kind="email" label={t('invoices.email')} />
      <TextField
        form={form}
        name="message"
        kind="long"
        label={t('invoices.message')}
        hint={t('invoices.messageHint')}
      />
      {status === 'draft' && <Text tone="grey">{t('invoices.sendWarning')}</Text>}
    </FormDialog>
  );
}

function PayDialog({ invoice: { id }, onClose }) {
  const t = useT();
  const send = useSend();
  const form = useForm({
    schema: invoicePayment,
    defaults: { paidDate: useToday() },
    submit: (input) => send(invoicesApi.payInvoice, { ...input, id }).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('invoices.markPaid')} onClose={onClose}>
      <MomentField form={form} name="paidDate" mode="date" label={t('invoices.paidDate')} />
    </FormDialog>
  );
}

const confirming = (endpoint, tone, { title, message }) =>
  function Confirming({ invoice: { id }, onClose }) {
    const t = useT();
    const send = useSend();
    return (
      <ConfirmDialog
        {...{ tone, onClose }}
        title={t(title)}
        message={t(message)}
        confirmLabel={t(title)}
        closeLabel={t('common.back')}
        onConfirm={() => send(endpoint, { id })}
      />
    );
  };

/** By the name that each has in an invoice's `can`. */
export const DIALOGS = {
  mail: MailDialog,
  pay: PayDialog,
  send: SendDialog,
  reopen: confirming(invoicesApi.reopenInvoice, 'blue', {
    title: 'invoices.markUnpaid',
    message: 'invoices.unpaidWarning',
  }),
  void: confirming(invoicesApi.voidInvoice, 'red', {
    title: 'invoices.void',
    message: 'invoices.voidWarning',
  }),
};
