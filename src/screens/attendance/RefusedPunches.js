import { useDispatch, useSelector } from 'react-redux';
import { ButtonPair } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';
import { discard } from '../../store/outbox.js';
import { refusedPunches } from '../../store/punches.js';
import { describeError } from '../../utils/errors.js';
import { dotted } from '../../utils/text.js';

function Refused({ itemIds, error, correction }) {
  const t = useT();
  const format = useFormat();
  const dispatch = useDispatch();
  const send = useSend();
  const why = describeError(error, t);

  const forget = () => Promise.all(itemIds.map((id) => dispatch(discard(id))));
  const dismiss = useAction(forget);
  const ask = useAction(async () => {
    await send(requestEndpoint('ask', 'correction'), {
      ...correction,
      reason: t('correction.refusedReason', { why }),
    });
    await forget();
    showToast(t('requests.sent'));
  });

  const punches = dotted(
    correction.clockIn && t('correction.inAt', { moment: format.moment(correction.clockIn) }),
    correction.clockOut && t('correction.outAt', { moment: format.moment(correction.clockOut) }),
  );
  return (
    <Notice tone="red" title={t('correction.refusedTitle')} message={`${punches}\n${why}`}>
      <ButtonPair
        secondary={{ label: t('common.discard'), tone: 'red', ...dismiss }}
        primary={{ label: t('correction.sendRefused'), tone: 'red', ...ask }}
      />
    </Notice>
  );
}

/** Queued punches that the server refused stay here until they are sent as a correction or discarded. */
export function RefusedPunches() {
  const items = useSelector((state) => state.outbox);
  return refusedPunches(items).map((refused) => <Refused key={refused.correction.id} {...refused} />);
}
