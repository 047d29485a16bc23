import { assetCreate } from '@cadran/common/schemas/assets.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { assetsApi } from '../../store/assetsApi.js';
import { directoryApi } from '../../store/directoryApi.js';

function AssetForm({ asset: { id, name = '', serial = '', notes = '' } = {} }) {
  const t = useT();
  const goBack = useGoBack();
  const form = useRecordForm({
    id,
    draft: id ? `asset ${id}` : 'new asset',
    schema: assetCreate,
    defaults: { name, serial, notes, assignedTo: [] },
    toInput: (values) => ({ ...values, assignedTo: values.assignedTo[0]?.id }),
    adding: assetsApi.addAsset,
    endpoint: assetsApi.changeAsset,
    toAmendment: (changes) =>
      'assignedTo' in changes ? { ...changes, assignedTo: changes.assignedTo ?? null } : changes,
    onSaved: () => goBack(t('assets.saved')),
  });
  return (
    <Form form={form}>
      <Card>
        <TextField form={form} name="name" label={t('assets.name')} autoFocus={!id} />
        <TextField
          form={form}
          name="serial"
          label={t('assets.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {!id && (
          <PickField
            form={form}
            name="assignedTo"
            label={t('assets.holder')}
            endpoint={directoryApi.directory}
          />
        )}
        <TextField
          form={form}
          name="notes"
          kind="long"
          label={t('assets.notes')}
          hint={t('assets.notesHint')}
        />
      </Card>
    </Form>
  );
}

export function NewAssetScreen() {
  const t = useT();
  return (
    <Page title={t('assets.new')}>
      <AssetForm />
    </Page>
  );
}

export function EditAssetScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('assets.edit')} query={useData(assetsApi.asset, { id: route.params.id })}>
      {(asset) => (asset.can.edit ? <AssetForm asset={asset} /> : <Locked />)}
    </Page>
  );
}
