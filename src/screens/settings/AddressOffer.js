import { ButtonPair } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { homeApi } from '../../store/homeApi.js';

function useChoice(email) {
  const t = useT();
  const send = useSend();
  return useAction(async () => {
    await send(homeApi.chooseAddress, { email });
    showToast(t('addressOffer.chosen', { email }));
  });
}

export function AddressOffer({ me: { email, proposedEmail } }) {
  const t = useT();
  const keep = useChoice(email);
  const accept = useChoice(proposedEmail);
  return (
    <Notice title={t('addressOffer.title')} message={t('addressOffer.message', { email: proposedEmail })}>
      <ButtonPair
        secondary={{ label: t('addressOffer.decline'), ...keep }}
        primary={{ label: t('addressOffer.accept'), ...accept }}
      />
    </Notice>
  );
}
