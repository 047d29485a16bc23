import { useState } from 'react';
import { useSend } from '../hooks/useData.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useT } from '../hooks/useT.js';
import { Button, IconButton } from './Button.js';
import { ConfirmDialog } from './Dialog.js';
import { showToast } from './Toasts.js';

/** Asks with `message`, deletes a record, and says `done`. It then leaves the screen, unless it `stays` or has `onDeleted`. */
export function DeleteButton({ id, endpoint, label, confirmLabel, message, done, icon, stays, onDeleted }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);

  const Trigger = icon ? IconButton : Button;

  async function remove() {
    await send(endpoint, { id });
    showToast(done);
    if (!stays) (onDeleted ?? goBack)();
  }

  return (
    <>
      <Trigger look="plain" tone="red" icon={icon} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={label}
          message={message}
          confirmLabel={confirmLabel ?? t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
