import { useState } from 'react';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { PagedList } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useList, useSend } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';
import { Breadcrumbs } from './Breadcrumbs.js';
import { FileRow } from './FileRow.js';
import { audienceOf } from './FolderNotice.js';

/** Walks the folders from where an item is, to where it is to go. */
export function MoveDialog({ item, onClose }) {
  const t = useT();
  const me = useMe();
  const send = useSend();
  const [id, setId] = useState(item.parentId ?? undefined);
  const [failure, setFailure] = useState(null);
  const { data: folder } = useData(filesApi.file, { id }, { skip: !id });
  const list = useList(filesApi.files, { parentId: id, kind: 'folder' });
  const givesAway = item.ownerId === me.id && folder?.can.add && folder.ownerId !== me.id;
  const audience = folder && id !== item.parentId && audienceOf(folder, t);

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
      action={{ label: t('files.moveHere'), ...move }}
      onClose={onClose}
    >
      <Breadcrumbs folder={folder} onOpen={open} />
      <PagedList
        list={{ ...list, items: list.items.filter((each) => each.id !== item.id) }}
        renderItem={(each) => <FileRow item={each} onOpen={() => open(each.id)} />}
        empty={{ icon: 'folder-outline', title: t('files.noFolders') }}
      />
      {givesAway && <Notice tone="orange" message={t('files.givesAway', { name: folder.ownerName })} />}
      {audience && <Notice tone="orange" message={audience} />}
      {failure && <Notice tone="red" message={failure} />}
    </Dialog>
  );
}
