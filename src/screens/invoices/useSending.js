import { addDays, daysBetween, monthOf } from '@cadran/common/time.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { invoicesApi } from '../../store/invoicesApi.js';

/** For a dialog: `send(mail)` sends the invoice as it was on opening, and `warning` shows if its dates have gone by. */
export function useSending({ id, status, issueDate, dueDate, revision: opened }) {
  const [t, format, send, today] = [useT(), useFormat(), useSend(), useToday()];
  const [revision, setRevision] = useState(opened);
  const [failure, setFailure] = useState(null);
  const dates = { issueDate: today, dueDate: addDays(today, daysBetween(issueDate, dueDate)) };
  const redate = useAction(async () => {
    const redated = await send(invoicesApi.changeInvoice, { id, revision, ...dates });
    setRevision(redated.revision);
  }, setFailure);
  const words = {
    was: format.date(dueDate),
    would: format.date(dates.dueDate),
    issued: format.date(issueDate),
  };
  const worry =
    (dueDate < today && t('invoices.alreadyOverdue', words)) ||
    (issueDate < monthOf(today).from && t('invoices.earlierMonth', words));

  return {
    send: (mail) => send(invoicesApi.sendInvoice, { ...mail, id, revision }),
    warning: status === 'draft' && worry && (
      <Notice tone="orange" message={failure ?? worry}>
        <Button look="outlined" tone="orange" label={t('invoices.dateToday')} {...redate} />
      </Notice>
    ),
  };
}
