import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { useList } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { dotted } from '../../utils/text.js';

export function MembersScreen({ navigation }) {
  const t = useT();
  const [q, setQ] = useState();
  const [active, setActive] = useState(true);
  const options = [
    { value: true, label: t('members.active') },
    { value: false, label: t('members.deactivated') },
  ];

  const renderMember = (member) => (
    <Card rows>
      <Row
        leading={<Avatar name={member.name} />}
        title={member.name}
        lines={[dotted(t(`roles.${member.role}`), member.department)]}
        onPress={() => navigation.navigate('Member', { id: member.id })}
      />
    </Card>
  );

  return (
    <ListPage
      title={t('members.title')}
      list={useList(membersApi.members, { q, active })}
      filtered={q}
      add={{ label: t('members.add'), onPress: () => navigation.navigate('NewMember') }}
      renderItem={renderMember}
      empty={{
        icon: 'account-off-outline',
        title: t('members.emptyTitle'),
        message: t('members.emptyMessage'),
        action: { label: t('members.seeActive'), onPress: () => setActive(true) },
      }}
      header={
        <>
          <SearchField label={t('common.searchPeople')} onSearch={setQ} />
          <Chips label={t('members.title')} options={options} value={active} onChange={setActive} />
        </>
      }
    />
  );
}
