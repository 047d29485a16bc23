import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { useSend } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { attendanceApi } from '../../store/attendanceApi.js';

export function DeleteEntry({ id }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="plain" tone="red" label={t('entry.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('entry.delete')}
          message={t('entry.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => send(attendanceApi.deleteEntry, { id }).then(() => goBack(t('entry.deleted')))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
