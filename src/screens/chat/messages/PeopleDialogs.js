import { Avatar } from '../../../components/Avatar.js';
import { Dialog } from '../../../components/Dialog.js';
import { PagedList } from '../../../components/Page.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useList } from '../../../hooks/useData.js';
import { useT } from '../../../hooks/useT.js';
import { chatApi } from '../../../store/chatApi.js';

function PeopleDialog({ id, endpoint, title, empty, onClose }) {
  const t = useT();
  return (
    <Dialog title={title} closeLabel={t('uploads.close')} onClose={onClose}>
      <PagedList
        list={useList(endpoint, { id }, { afresh: true })}
        keyExtractor={({ memberId, emoji }) => `${memberId} ${emoji}`}
        empty={empty}
        renderItem={({ memberName, emoji }) => (
          <Row
            leading={<Avatar name={memberName} />}
            title={memberName}
            trailing={<Text variant="titleLarge">{emoji}</Text>}
          />
        )}
      />
    </Dialog>
  );
}

export function ReactorsDialog(props) {
  const t = useT();
  const empty = { icon: 'emoticon-outline', title: t('chat.noReactions') };
  return <PeopleDialog {...props} endpoint={chatApi.reactions} title={t('chat.reactions')} empty={empty} />;
}

export function ReadersDialog(props) {
  const t = useT();
  const empty = { icon: 'check', title: t('chat.noReaders') };
  return <PeopleDialog {...props} endpoint={chatApi.readers} title={t('chat.readBy')} empty={empty} />;
}
