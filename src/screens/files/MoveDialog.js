import { useState } from 'react';
import { MissingPart } from '../../components/Awaiting.js';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';
import { isDenial } from '../../store/saved.js';
import { audienceOf } from './FolderNotice.js';
import { FolderTree } from './FolderTree.js';

/** Picks the folder that an item is to go to. */
export function MoveDialog({ item, onClose }) {
  const t = useT();
  const me = useMe();
  const send = useSend();
  const [id, setId] = useState(item.parentId ?? undefined);
  const [failure, setFailure] = useState(null);
  const query = useData(filesApi.file, { id }, { skip: !id });
  const { data: folder, error } = query;
  // Nothing moves before its warnings could show.
  const isUnknown = Boolean(id) && !folder && !isDenial(error);
  const isReadOnly = folder?.can.add === false;
  const givesAway = item.ownerId === me.id && folder?.can.add && folder.ownerId !== me.id;
  const audience = folder?.can.add && id !== item.parentId && audienceOf(folder, t);

  function open(folderId) {
    setFailure(null);
    setId(folderId);
  }

  const move = useAction(async () => {
    await send(filesApi.changeFile, { id: item.id, parentId: id ?? null });
    showToast(t('files.moved', { name: folder?.name ?? t('files.title') }));
    onClose();
  }, setFailure);

  return (
    <Dialog
      tall
      title={t('files.moveTitle')}
      action={
        !isReadOnly &&
        !(isUnknown && error) && { label: t('files.moveHere'), ...move, busy: move.busy || isUnknown }
      }
      onClose={onClose}
    >
      <FolderTree id={id} except={item.id} onChoose={open} />
      <MissingPart query={query} message={t('files.folderNotLoaded')} />
      {isReadOnly && <Notice message={t('files.yoursToView', { name: folder.ownerName })} />}
      {givesAway && <Notice tone="orange" message={t('files.givesAway', { name: folder.ownerName })} />}
      {audience && <Notice tone="orange" message={audience} />}
      {failure && <Notice tone="red" message={failure} />}
    </Dialog>
  );
}
