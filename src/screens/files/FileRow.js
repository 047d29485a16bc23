import { dateIn } from '@cadran/common/time.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { TOUCH } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { AttachmentRow } from '../uploads/AttachmentRow.js';

export function sharingOf({ ownerName: name, sharedWith = [], seenByAll, readerCount: count }, t) {
  if (seenByAll) return { icon: 'folder-home', line: t('files.wholeCompany') };
  if (count > 0) return { icon: 'folder-account', line: t('files.sharedWith', { count }) };
  return sharedWith.length > 0
    ? { icon: 'folder-account', line: t('files.sharedBy', { name }) }
    : { icon: 'folder' };
}

/** A file, which opens in the viewer, or a folder, which calls `onOpen`. A `note` is one more line. */
export function FileRow({ item, note, trailing, onOpen }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const { name, attachment, createdAt } = item;
  if (attachment) {
    const facts = dotted(
      format.bytes(attachment.size),
      format.date(dateIn(createdAt, me.workspace.timeZone)),
    );
    return <AttachmentRow attachment={attachment} title={name} lines={[facts, note]} trailing={trailing} />;
  }

  const { icon, line } = sharingOf(item, t);
  const tile = <Icon name={icon} tone="blue" size={TOUCH} />;
  return <Row leading={tile} title={name} lines={[line, note]} button={trailing} onPress={onOpen} />;
}
