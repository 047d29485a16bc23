import { fileName } from '@cadran/common/schemas/files.js';
import { splitName } from '@cadran/common/uploads.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';

/** Renames an `item`, which keeps its extension, or, with none, makes a folder in `parentId`. */
export function NameDialog({ item, parentId, onClose }) {
  const t = useT();
  const send = useSend();
  const [stem, extension] = item?.kind === 'file' ? splitName(item.name) : [item?.name ?? '', ''];
  const form = useForm({
    schema: fileName,
    defaults: { name: stem },
    toInput: ({ name }) => ({
      name: name.trim() && (name.trim().endsWith(extension) ? name : name.trim() + extension),
    }),
    submit: ({ name }, { id }) =>
      (item
        ? send(filesApi.changeFile, { id: item.id, name })
        : send(filesApi.addFolder, { id, kind: 'folder', name, parentId })
      ).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      title={t(item ? 'files.rename' : 'files.newFolder')}
      action={{ label: t(item ? 'common.save' : 'files.create') }}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('files.name')} autoFocus last />
    </FormDialog>
  );
}
