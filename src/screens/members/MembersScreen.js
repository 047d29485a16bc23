import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ImportButton } from '../../components/ImportButton.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { AWAITED, membersApi } from '../../store/membersApi.js';
import { dotted } from '../../utils/text.js';
import { WaysIn } from './Awaited.js';

const MEMBER_VIEWS = { active: { active: true }, awaited: AWAITED, deactivated: { active: false } };

export function MembersScreen({ navigation, route }) {
  const t = useT();
  const { sendsMail } = useMe().workspace;
  const { q, unsearch, searching } = useSearch();
  const [view, setView] = useState(route.params?.show === 'awaited' ? 'awaited' : 'active');
  const list = useList(membersApi.members, { q, ...MEMBER_VIEWS[view] });
  const options = Object.keys(MEMBER_VIEWS).map((value) => ({ value, label: t(`members.views.${value}`) }));
  const isAwaited = ({ active, hasSignedIn }) => active && !hasSignedIn;
  const isLockedOut = (member) => isAwaited(member) && !member.hasPassword && !sendsMail;
  const awaited = view === 'awaited';

  const renderMember = (member) => (
    <Card rows>
      <Row
        leading={<Avatar name={member.name} />}
        title={member.name}
        lines={[dotted(t(`roles.${member.role}`), member.department)]}
        onPress={() => navigation.navigate('Member', { id: member.id })}
      >
        {isAwaited(member) && (
          <Text variant="bodySmall" tone="orange">
            {t(isLockedOut(member) ? 'members.noWayIn' : 'members.awaited')}
          </Text>
        )}
      </Row>
    </Card>
  );

  return (
    <ListPage
      title={t('members.title')}
      list={list}
      filtered={q}
      unfilter={unsearch}
      aside={<ImportButton kind="members" to="ImportMembers" />}
      add={{ label: t('members.add'), onPress: () => navigation.navigate('NewMember') }}
      renderItem={renderMember}
      empty={{
        icon: awaited ? 'account-check-outline' : 'account-off-outline',
        title: t(awaited ? 'members.allInTitle' : 'members.emptyTitle'),
        message: t(awaited ? 'members.allInMessage' : 'members.emptyMessage'),
        action: { label: t('members.seeActive'), onPress: () => setView('active') },
      }}
      header={
        <>
          <SearchField label={t('common.searchPeople')} {...searching} />
          <Chips label={t('members.title')} options={options} value={view} onChange={setView} />
          {!q && list.items.some(awaited ? isAwaited : isLockedOut) && <WaysIn />}
        </>
      }
    />
  );
}
