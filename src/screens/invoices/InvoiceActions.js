import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button, ButtonPair } from '../../components/Button.js';
import { MenuDialog } from '../../components/MenuDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';
import { AFRESH } from '../../store/viewerApi.js';
import { DIALOGS } from './InvoiceDialogs.js';

/** The invoice's buttons, and the dialog that is `open`: the `menu`, or one of DIALOGS. */
export function InvoiceActions({ invoice, open, onOpen }) {
  const t = useT();
  const may = useMay();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, can } = invoice;
  const Dialog = DIALOGS[open];
  const close = () => onOpen(null);

  const viewing = useAction(async (locale) => {
    const file = await dispatch(invoicesApi.invoiceDocument.initiate({ id, locale }, AFRESH)).unwrap();
    if (navigation.isFocused()) navigation.navigate('Viewer', { id: file.id });
  });

  const step = (name, choice) => can[name] && { ...choice, onPress: () => onOpen(name) };
  const mail = step('mail', { icon: 'email-outline', label: t('invoices.mail') });
  const next =
    step('send', { icon: 'send-check-outline', label: t('invoices.markSent') }) ||
    step('pay', { icon: 'check', label: t('invoices.markPaid') });
  const inFrench = invoice.locale === 'fr';

  const choices = [
    may('invoices.edit') && {
      icon: 'content-copy',
      label: t('invoices.duplicate'),
      onPress: () => navigation.navigate('CopyInvoice', { id }),
    },
    {
      icon: 'translate',
      label: t(inFrench ? 'invoices.pdfInEnglish' : 'invoices.pdfInFrench'),
      onPress: () => viewing.onPress(inFrench ? 'en' : 'fr'),
    },
    step('reopen', { icon: 'undo', label: t('invoices.markUnpaid') }),
    step('void', { icon: 'cancel', tone: 'red', label: t('invoices.void') }),
  ];

  return (
    <>
      {next && <Button {...next} />}
      <ButtonPair
        secondary={{ icon: 'file-pdf-box', label: t('invoices.viewPdf'), ...viewing }}
        primary={mail && { ...mail, look: 'outlined' }}
      />
      {open === 'menu' && <MenuDialog title={invoice.number} choices={choices} onClose={close} />}
      {Dialog && <Dialog invoice={invoice} onClose={close} />}
    </>
  );
}
