import { DeleteButton } from '../../components/DeleteButton.js';
import { Notice } from '../../components/Notice.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';

/** Who else sees what is in a folder, through its own shares or those above. Nothing for a private one. */
export const audienceOf = ({ seenByAll, readerCount: count }, t) =>
  seenByAll ? t('files.seenByAll') : count > 0 && t('files.seenBySome', { count });

/** Says whose a folder is, and who else sees it. */
export function FolderNotice({ folder }) {
  const t = useT();
  const { id, ownerId, ownerName: name, deletedAt, can } = folder;
  const isOthers = ownerId !== useMe().id;
  if (deletedAt) return <Notice tone="orange" message={t('files.inBin')} />;

  const whose = isOthers && t(can.add ? 'files.yoursToEdit' : 'files.yoursToView', { name });
  const message = [whose, audienceOf(folder, t)].filter(Boolean).join(' ');
  if (!message) return null;
  return (
    <Notice message={message}>
      {isOthers && can.unpublish && (
        <DeleteButton
          id={id}
          endpoint={filesApi.unpublish}
          label={t('sharing.unpublish')}
          confirmLabel={t('sharing.unpublish')}
          message={t('sharing.unpublishMessage')}
          done={t('sharing.unpublished')}
        />
      )}
    </Notice>
  );
}
