import { useState } from 'react';
import { Button, ButtonPair } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { PickDialog } from '../../components/PickDialog.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';

export function Assigning({ asset: { assignedTo, holderName, status }, change }) {
  const t = useT();
  const [open, setOpen] = useState(null);
  const onClose = () => setOpen(null);
  const restore = useAction(() => change({ retired: false }));
  const assign = useAction(async ([{ id, name }]) => {
    onClose();
    await change({ assignedTo: id });
    showToast(t('assets.assigned', { name }));
  });
  const label = t(assignedTo ? 'assets.reassign' : 'assets.assign');

  if (status === 'retired') return <Button look="outlined" label={t('assets.restore')} {...restore} />;
  return (
    <>
      <ButtonPair
        secondary={assignedTo && { label: t('assets.takeBack'), onPress: () => setOpen('takeBack') }}
        primary={{ label, busy: assign.busy, onPress: () => setOpen('assign') }}
      />
      {open === 'assign' && (
        <PickDialog
          title={label}
          endpoint={directoryApi.directory}
          value={[{ id: assignedTo }]}
          onPick={assign.onPress}
          onClose={onClose}
        />
      )}
      {open === 'takeBack' && holderName && (
        <ConfirmDialog
          tone="blue"
          title={t('assets.takeBack')}
          message={t('assets.takeBackMessage', { name: holderName })}
          confirmLabel={t('assets.takeBack')}
          onConfirm={() => change({ assignedTo: null })}
          onClose={onClose}
        />
      )}
    </>
  );
}

export function Retiring({ change }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="plain" label={t('assets.retire')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('assets.retire')}
          message={t('assets.retireMessage')}
          confirmLabel={t('assets.retire')}
          onConfirm={() => change({ retired: true })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
