import { shallowEqual, useSelector } from 'react-redux';
import { Marks } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { UploadRows } from '../uploads/Uploads.js';

/** The member's tickets that wait for the network, or for their files. */
export function QueuedTickets() {
  const queued = useSelector(
    ({ outbox }) => outbox.filter(({ kind, state }) => kind === 'ticket' && state === 'pending'),
    shallowEqual,
  );
  return queued.map(({ id, data }) => (
    <Card key={id} rows>
      <Row title={data.title}>
        <Marks on={{ waiting: true }} />
      </Row>
      <UploadRows ids={data.attachmentIds} />
    </Card>
  ));
}
