import { LIMITS } from '@cadran/common/limits.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useStore } from 'react-redux';
import { Labelled } from '../../components/form/Labelled.js';
import { useT } from '../../hooks/useT.js';
import { FILE_REFUSED } from '../../services/uploads/uploader.js';
import { SourceButtons } from './SourceButtons.js';
import { UploadRow } from './UploadRow.js';
import { useUploader, useUploads } from './useUploader.js';

/** Gives a check for a form's `submit`, which throws while one of these uploads stands refused. */
export function useDemandUploads() {
  const store = useStore();
  return (ids) => {
    if (store.getState().uploads.some(({ id, state }) => ids.includes(id) && state === 'failed'))
      throw FILE_REFUSED;
  };
}

/** Its value is the ids of its uploads, which start at once. An item of the outbox waits for them. */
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
    // Read now, since another picker may have closed while this one was open.
    const held = form.getValues(name);
    change([...held, ...files.map(({ id }) => id)]);
    return files.slice(0, LIMITS.attachments - held.length);
  }

  const uploader = useUploader({ group, accepts, admit, takesDrops: useIsFocused() });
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
