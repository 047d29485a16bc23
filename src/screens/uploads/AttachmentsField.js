import { LIMITS } from '@cadran/common/limits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Labelled } from '../../components/form/Labelled.js';
import { useT } from '../../hooks/useT.js';
import { SourceButtons } from './SourceButtons.js';
import { UploadRow } from './UploadRow.js';
import { useUploader, useUploads } from './useUploader.js';

/** Its value is the ids of its uploads, which start at once. The form saves through `useWithUploads`. */
export function AttachmentsField({ form, name, group, label, accepts }) {
  const t = useT();
  const [overflowed, setOverflowed] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const uploads = useUploads(group).filter(({ id }) => field.value.includes(id));
  const ids = uploads.map(({ id }) => id);

  function change(wanted) {
    setOverflowed(wanted.length > LIMITS.attachments);
    field.onChange(wanted.slice(0, LIMITS.attachments));
  }

  function admit(files) {
    change([...ids, ...files.map(({ id }) => id)]);
    return files.slice(0, LIMITS.attachments - ids.length);
  }

  const uploader = useUploader({ group, accepts, admit });
  const tooMany = overflowed ? { message: t('invalid.tooManyFiles', { limit: LIMITS.attachments }) } : null;
  return (
    <Labelled label={label} error={fieldState.error ?? tooMany}>
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onCancel={() => change(ids.filter((id) => id !== upload.id))}
        />
      ))}
      <SourceButtons uploader={uploader} label={label} />
    </Labelled>
  );
}
