import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { PickDialog } from '../../components/PickDialog.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { filesApi } from '../../store/filesApi.js';
import { dotted } from '../../utils/text.js';

const rightOf = (canEdit, t) => t(canEdit ? 'sharing.canEdit' : 'sharing.canView');

function Share({ id, share: { memberId, memberName: name, canEdit } }) {
  const t = useT();
  const send = useSend();
  const change = useAction((chosen) => send(filesApi.share, { id, memberId, canEdit: chosen }));
  const withdraw = useAction(() => send(filesApi.withdrawShare, { id, memberId }));
  const options = [false, true].map((value) => ({ value, label: rightOf(value, t) }));
  return (
    <View>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        trailing={
          <IconButton
            icon="account-remove-outline"
            tone="red"
            label={t('sharing.withdraw', { name })}
            {...withdraw}
          />
        }
      />
      <Chips label={name} options={options} value={canEdit} onChange={change.onPress} />
    </View>
  );
}

function Sharing({ folder: { id, name, ownerId, published, sharedWith, shares, can } }) {
  const t = useT();
  const send = useSend();
  const [picking, setPicking] = useState(false);
  const publish = useAction(() => send(published ? filesApi.unpublish : filesApi.publish, { id }));
  const add = useAction(async (people) => {
    setPicking(false);
    for (const person of people) await send(filesApi.share, { id, memberId: person.id });
  });
  const inherited = shares.filter(({ through }) => through);

  return (
    <>
      <Card title={name}>
        <Text tone="grey">{t(shares.length > 0 ? 'sharing.explanation' : 'sharing.onlyYou')}</Text>
        {shares
          .filter(({ memberId, through }) => memberId && !through)
          .map((share) => (
            <Share key={share.memberId} id={id} share={share} />
          ))}
        <Button
          icon="account-plus-outline"
          label={t('sharing.addPeople')}
          busy={add.busy}
          onPress={() => setPicking(true)}
        />
      </Card>
      {(can.publish || published) && (
        <Card rows>
          <SwitchRow
            icon="domain"
            title={t('sharing.publish')}
            lines={[t('sharing.publishHint')]}
            value={published}
            onChange={publish.onPress}
          />
        </Card>
      )}
      {inherited.length > 0 && (
        <Card rows title={t('sharing.inherited')}>
          {inherited.map(({ memberId, memberName, canEdit, through }) => (
            <LinkRow
              key={through.id + memberId}
              to="Sharing"
              params={{ id: through.id }}
              title={memberName ?? t('files.wholeCompany')}
              lines={[dotted(rightOf(canEdit, t), through.name)]}
            />
          ))}
        </Card>
      )}
      {picking && (
        <PickDialog
          several
          title={t('sharing.addPeople')}
          endpoint={directoryApi.directory}
          except={[ownerId, ...sharedWith]}
          value={[]}
          onPick={add.onPress}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function SharingScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('sharing.title')} query={useData(filesApi.file, { id: route.params.id })}>
      {(folder) =>
        folder.can.share ? <Sharing folder={folder} /> : <Notice message={t('sharing.ownerOnly')} />
      }
    </Page>
  );
}
