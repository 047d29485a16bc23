import { RECEIPTS } from '@cadran/common/schemas/expenses.js';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Labelled } from '../../components/form/Labelled.js';
import { useData } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { cancelUpload } from '../../store/uploads.js';
import { viewerApi } from '../../store/viewerApi.js';
import { SourceButtons } from '../uploads/SourceButtons.js';
import { UploadRow } from '../uploads/UploadRow.js';
import { useUploader, useUploads } from '../uploads/useUploader.js';
import { Receipt } from './Receipt.js';

const GROUP = 'receipts';
const LABELS = { camera: 'expenses.fromCamera', photos: 'expenses.fromPhotos', files: 'expenses.fromFiles' };

/** Its value is the id of the `saved` receipt, or of an upload that starts at once, or null. */
export function ReceiptField({ form, name, saved }) {
  const t = useT();
  const dispatch = useDispatch();
  const { value, onChange } = useController({ control: form.control, name }).field;
  const upload = useUploads(GROUP).find(({ id }) => id === value);
  const uploaded = useData(viewerApi.viewedFile, { id: value }, { skip: upload?.state !== 'sent' }).data;
  const receipt = value === saved?.id ? saved : uploaded;

  function admit([file]) {
    if (file) onChange(file.id);
    return [file];
  }

  function remove() {
    onChange(null);
    if (upload) dispatch(cancelUpload(upload.id));
  }

  const { pick, sources } = useUploader({ group: GROUP, accepts: RECEIPTS, single: true, admit });
  const named = sources.map((each) => ({ ...each, label: t(LABELS[each.source]) })).reverse();

  return (
    <Labelled label={t('expenses.receipt')} hint={!receipt && !upload && t('expenses.receiptHint')}>
      {receipt && <Receipt receipt={receipt} height={160} />}
      {receipt && <Button look="plain" tone="red" label={t('expenses.removeReceipt')} onPress={remove} />}
      {!receipt && upload && <UploadRow upload={upload} onCancel={() => onChange(null)} />}
      {!receipt && !upload && (
        <SourceButtons uploader={{ pick, sources: named }} label={t('expenses.receipt')} />
      )}
    </Labelled>
  );
}
