import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ButtonPair } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';
import { discard } from '../../store/outbox.js';
import { refusedPunches } from '../../store/punches.js';
import { describeError } from '../../utils/errors.js';
import { dotted } from '../../utils/text.js';

function Refused({ itemIds, error, clockIn, clockOut, correction }) {
  const t = useT();
  const format = useFormat();
  const dispatch = useDispatch();
  const send = useSend();
  const navigation = useNavigation();
  // A lone clock-out whose entry is gone has no start to ask for. The member has to supply one.
  const entryIsGone = error.status === 404 && !clockIn;
  const refusal = entryIsGone ? t('correction.entryIsGone') : describeError(error, t);
  const why = correction ? refusal : t('correction.nothingLost');
  const tone = correction ? 'red' : 'blue';

  const forget = () => Promise.all(itemIds.map((id) => dispatch(discard(id))));
  const dismiss = useAction(forget);
  const ask = useAction(async () => {
    const reason = t('correction.refusedReason', { why });
    await send(requestEndpoint('ask', 'correction'), { ...correction, id: itemIds[0], reason });
    await forget();
    showToast(t('requests.sent'));
  });

  const punches = dotted(
    clockIn && t('correction.inAt', { moment: format.moment(clockIn) }),
    clockOut && t('correction.outAt', { moment: format.moment(clockOut) }),
  );
  return (
    <Notice tone={tone} title={t('correction.refusedTitle')} message={`${punches}\n${why}`}>
      <ButtonPair
        secondary={{ label: t(correction ? 'common.discard' : 'common.done'), tone, ...dismiss }}
        primary={
          entryIsGone
            ? { label: t('correction.askForgotten'), tone, onPress: () => navigation.navigate('Correction') }
            : correction && { label: t('correction.sendRefused'), tone, ...ask }
        }
      />
    </Notice>
  );
}

/** Queued punches that the server refused stay here until they are sent as a correction or discarded. */
export function RefusedPunches({ entries }) {
  const items = useOutbox(({ state }) => state === 'failed');
  return refusedPunches(items, entries).map((refused) => <Refused key={refused.itemIds[0]} {...refused} />);
}
