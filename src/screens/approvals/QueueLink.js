import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';

/** Leads an approver to the waiting requests of one type. */
export function QueueLink({ module, requestType }) {
  const t = useT();
  const may = useMay();
  if (!may(`${module}.approve`)) return null;
  return (
    <Card rows>
      <LinkRow
        to="Approvals"
        params={{ requestType }}
        icon="check-decagram-outline"
        title={t('approvals.queue')}
      />
    </Card>
  );
}
