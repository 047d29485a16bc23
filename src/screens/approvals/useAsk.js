import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';

/** The `submit` of a request's form. It ends on My requests, where the new one waits. */
export function useAsk(requestType) {
  const t = useT();
  const send = useSend();
  const navigation = useNavigation();
  return async (input, { id }) => {
    await send(requestEndpoint('ask', requestType), { ...input, id });
    showToast(t('requests.sent'));
    if (navigation.isFocused()) navigation.popTo('MyRequests');
  };
}
