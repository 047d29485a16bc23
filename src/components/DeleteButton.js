import { useState } from 'react';
import { useSend } from '../hooks/useData.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useT } from '../hooks/useT.js';
import { Button } from './Button.js';
import { ConfirmDialog } from './Dialog.js';
import { showToast } from './Toasts.js';

/** Asks with `message`, deletes a record, and says `done`. Unless told otherwise, it then leaves the screen. */
export function DeleteButton({ id, endpoint, label, message, done, onDeleted }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);

  async function remove() {
    await send(endpoint, { id });
    showToast(done);
    (onDeleted ?? goBack)();
  }

  return (
    <>
      <Button look="plain" tone="red" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={label}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
