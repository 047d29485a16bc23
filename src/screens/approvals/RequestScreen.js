import { Page } from '../../components/Page.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { MyRequestsScreen } from './MyRequestsScreen.js';
import { RequestCard } from './RequestCard.js';

function Request({ requestType, id }) {
  const t = useT();
  const me = useMe();
  const goBack = useGoBack();
  useSeen(id);
  return (
    <Page title={t('requests.single')} query={useData(requestEndpoint('get', requestType), { id })}>
      {(request) => <RequestCard request={request} own={request.memberId === me.id} onWithdrawn={goBack} />}
    </Page>
  );
}

// An address that names no known type leads to the list.
export const RequestScreen = (props) =>
  props.route.params.requestType ? <Request {...props.route.params} /> : <MyRequestsScreen {...props} />;
