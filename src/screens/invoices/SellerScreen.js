import { sellerSettings } from '@cadran/common/schemas/invoices.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay } from '../../hooks/useMe.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { sellerApi } from '../../store/invoicesApi.js';

const CODE = { autoCapitalize: 'characters', autoCorrect: false };

/** Warns before an invoice goes out without the company's address. */
export function SellerNotice() {
  const t = useT();
  const mayFix = useMay()('workspace.edit');
  const { navigate } = useNavigation();
  const { data } = useData(sellerApi.seller);
  if (!data || data.sellerAddress) return null;
  return (
    <Notice tone="orange" message={t(mayFix ? 'invoices.seller.missing' : 'invoices.seller.askAdmin')}>
      {mayFix && (
        <Button
          look="outlined"
          tone="orange"
          label={t('invoices.seller.title')}
          onPress={() => navigate('Seller')}
        />
      )}
    </Notice>
  );
}

function SellerForm({ workspace }) {
  const t = useT();
  const goBack = useGoBack();
  const form = useRecordForm({
    id: workspace.id,
    draft: 'seller',
    schema: sellerSettings,
    defaults: Object.fromEntries(
      Object.keys(sellerSettings.shape).map((name) => [name, workspace[name] ?? '']),
    ),
    toInput: (values) => ({ ...values, sellerEmail: values.sellerEmail.trim() || null }),
    endpoint: sellerApi.changeSeller,
    onSaved: () => goBack(t('invoices.seller.saved')),
  });

  return (
    <Form form={form}>
      <Notice message={t('invoices.seller.intro')} />
      <Card title={t('invoices.seller.company')}>
        <TextField
          form={form}
          name="sellerName"
          kind="name"
          label={t('invoices.seller.name')}
          placeholder={workspace.name}
        />
        <TextField form={form} name="sellerAddress" kind="long" label={t('invoices.address')} />
        <TextField
          form={form}
          name="sellerEmail"
          kind="email"
          label={t('invoices.email')}
          hint={t('invoices.seller.emailHint')}
        />
        <TextField form={form} name="sellerPhone" inputMode="tel" label={t('invoices.seller.phone')} />
        <TextField form={form} name="sellerTaxId" {...CODE} label={t('invoices.taxId')} />
      </Card>
      <Card title={t('invoices.seller.onEach')}>
        <TextField
          form={form}
          name="sellerPayment"
          kind="long"
          label={t('invoices.seller.payment')}
          hint={t('invoices.seller.paymentHint')}
        />
        <TextField
          form={form}
          name="sellerTerms"
          kind="long"
          label={t('invoices.seller.terms')}
          hint={t('invoices.seller.termsHint')}
        />
        <TextField
          form={form}
          name="invoicePrefix"
          {...CODE}
          label={t('invoices.seller.prefix')}
          hint={t('invoices.seller.prefixHint')}
        />
      </Card>
    </Form>
  );
}

export function SellerScreen() {
  const t = useT();
  return (
    <Page title={t('invoices.seller.title')} query={useData(sellerApi.seller)}>
      {(workspace) => <SellerForm workspace={workspace} />}
    </Page>
  );
}
