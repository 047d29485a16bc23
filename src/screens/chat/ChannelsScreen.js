import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { useAction } from '../../hooks/useAction.js';
import { useList } from '../../hooks/useData.js';
import { useMay } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { chatApi } from '../../store/chatApi.js';
import { dotted } from '../../utils/text.js';
import { useChangeConversation } from './useConversation.js';

function Channel({ channel: { id, name, memberCount, joined }, navigate }) {
  const t = useT();
  const change = useChangeConversation();
  const open = () => navigate('Conversation', { id });
  const join = useAction(() => change(chatApi.joinChannel, { id }).then(open));
  const button = (
    <Button look="outlined" label={t('chat.join')} aria-label={t('chat.joinNamed', { name })} {...join} />
  );
  return (
    <Card rows>
      <Row
        leading={<Avatar icon="pound" />}
        title={name}
        lines={[dotted(t('chat.memberCount', { count: memberCount }), joined && t('chat.joined'))]}
        {...(joined ? { onPress: open } : { trailing: button })}
      />
    </Card>
  );
}

export function ChannelsScreen({ navigation: { navigate } }) {
  const t = useT();
  const may = useMay();
  const { q, unsearch, searching } = useSearch();
  const add = may('chat.edit') && { label: t('chat.newChannel'), onPress: () => navigate('NewChannel') };
  return (
    <ListPage
      title={t('chat.openChannels')}
      list={useList(chatApi.channels, { q }, { afresh: true })}
      filtered={q}
      unfilter={unsearch}
      add={add}
      header={<SearchField label={t('chat.channelName')} {...searching} />}
      renderItem={(channel) => <Channel {...{ channel, navigate }} />}
      empty={{ icon: 'pound', title: t('chat.noChannels'), message: t('chat.noChannelsHint'), action: add }}
    />
  );
}
