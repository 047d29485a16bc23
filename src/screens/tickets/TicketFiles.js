import { LIMITS } from '@cadran/common/limits.js';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { showToast } from '../../components/Toasts.js';
import { useT } from '../../hooks/useT.js';
import { ticketsApi, ticketUrl } from '../../store/ticketsApi.js';
import { AttachmentRow } from '../uploads/AttachmentRow.js';
import { SourceButtons } from '../uploads/SourceButtons.js';
import { Uploads } from '../uploads/Uploads.js';
import { useUploader, useUploads } from '../uploads/useUploader.js';

export function TicketFiles({ ticket: { id, attachments, can } }) {
  const t = useT();
  const group = `ticket ${id}`;
  const uploads = useUploads(group);
  const uploader = useUploader({
    group,
    record: { url: `${ticketUrl(id)}/attachments`, module: 'tickets' },
    takesDrops: useIsFocused() && can.edit,
    admit(files) {
      const room = Math.max(0, LIMITS.attachments - attachments.length - uploads.length);
      if (files.length > room) showToast(t('invalid.tooManyFiles', { limit: LIMITS.attachments }), 'error');
      return files.slice(0, room);
    },
  });
  if (attachments.length === 0 && !can.edit) return null;

  const removal = (attachment) => (
    <DeleteButton
      id={attachment.id}
      endpoint={ticketsApi.removeTicketAttachment}
      icon="delete-outline"
      label={t('tickets.remove', attachment)}
      message={t('tickets.removeMessage')}
      done={t('tickets.removed')}
      stays
    />
  );

  return (
    <Card title={t('tickets.attachments')}>
      <View>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            trailing={attachment.can.remove && removal(attachment)}
          />
        ))}
        <Uploads bare group={group} />
        {can.edit && <SourceButtons uploader={uploader} label={t('tickets.attachments')} />}
      </View>
    </Card>
  );
}
