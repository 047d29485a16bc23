import { PHOTO } from '@cadran/common/schemas/members.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { MenuDialog } from '../../components/MenuDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { Uploads } from '../uploads/Uploads.js';
import { choicesOf, useUploader } from '../uploads/useUploader.js';

const GROUP = 'my photo';
const RECORD = { url: '/me/photo', module: 'directory' };

export function PhotoButton({ hasPhoto }) {
  const t = useT();
  const send = useSend();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const uploader = useUploader({
    group: GROUP,
    record: RECORD,
    accepts: PHOTO,
    single: true,
  });
  const remove = useAction(() => send(directoryApi.removePhoto));
  const label = t(hasPhoto ? 'directory.changePhoto' : 'directory.addPhoto');
  const { photos, camera } = choicesOf(uploader, close);
  const choices = [
    { ...photos, label: t('directory.choosePhoto') },
    camera,
    hasPhoto && { icon: 'delete-outline', tone: 'red', label: t('directory.removePhoto'), ...remove },
  ];

  return (
    <>
      <Button look="outlined" icon="camera-outline" label={label} onPress={() => setAsking(true)} />
      <Uploads group={GROUP} />
      {asking && <MenuDialog title={label} choices={choices} onClose={close} />}
    </>
  );
}
