import { Marks } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { UploadRows } from '../uploads/Uploads.js';

/** The member's tickets that wait for the network, or for their files. */
export function QueuedTickets() {
  const queued = useOutbox(({ kind, state }) => kind === 'ticket' && state === 'pending');
  return queued.map(({ id, data }) => (
    <Card key={id} rows>
      <Row title={data.title}>
        <Marks on={{ waiting: true }} />
      </Row>
      <UploadRows ids={data.attachmentIds} />
    </Card>
  ));
}
