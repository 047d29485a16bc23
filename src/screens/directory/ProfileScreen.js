import { Avatar } from '../../components/Avatar.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useData } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { dotted } from '../../utils/text.js';
import { useMessageMember } from '../chat/useConversation.js';
import { ColleagueRow } from './ColleagueRow.js';
import { PhotoButton } from './PhotoButton.js';
import { Portrait } from './Portrait.js';

function Colleagues({ title, colleagues }) {
  if (colleagues.length === 0) return null;
  return (
    <Card rows title={title}>
      {colleagues.map((colleague) => (
        <ColleagueRow key={colleague.id} colleague={colleague} />
      ))}
    </Card>
  );
}

export function ProfileScreen({ route }) {
  const t = useT();
  const me = useMe();
  const copy = useCopy();
  const message = useMessageMember();
  return (
    <Page title={t('directory.profile')} query={useData(directoryApi.profile, { id: route.params.id })}>
      {({ id, name, avatarUrl, role, department, email, active, manager, reports, can }) => (
        <>
          <Portrait name={name} line={dotted(t(`roles.${role}`), department)}>
            <Avatar name={name} url={avatarUrl} size={112} />
          </Portrait>
          {!active && <Notice tone="orange" message={t('chat.peerLeft', { name })} />}
          {can.changePhoto && <PhotoButton hasPhoto={Boolean(avatarUrl)} />}
          {can.message && (
            <Button
              icon="chat-outline"
              label={t(id === me.id ? 'directory.noteToSelf' : 'directory.message')}
              busy={message.busy}
              onPress={() => message.onPress(id)}
            />
          )}
          <Card rows>
            <Row
              icon="email-outline"
              title={email}
              button={
                <IconButton
                  icon="content-copy"
                  label={t('directory.copyEmail')}
                  onPress={() => copy(email)}
                />
              }
            />
          </Card>
          <Colleagues title={t('directory.manager')} colleagues={manager ? [manager] : []} />
          <Colleagues title={t('directory.reports')} colleagues={reports} />
        </>
      )}
    </Page>
  );
}
