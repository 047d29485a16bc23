import { memberDeactivate } from '@cadran/common/schemas/members.js';
import { useWatch } from 'react-hook-form';
import { Badge } from '../../components/Badge.js';
import { ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { PickField } from '../../components/form/PickField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useData, useList, useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';

function HandOver({ member: { id, name, active }, holdings }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const form = useForm({
    schema: memberDeactivate,
    defaults: { heirId: [] },
    toInput: ({ heirId }) => ({ heirId: heirId[0]?.id }),
    async submit(input) {
      await send(membersApi.deactivateMember, { ...input, id });
      goBack(active ? t('members.wasDeactivated', { name }) : t('members.handedOver'));
    },
  });
  const [heir] = useWatch({ control: form.control, name: 'heirId' });

  function outcomeOf(holding) {
    if (!heir || !holding.handsOver) return holding.left;
    const particular = { channels: 'members.channelsGoTo', reports: 'members.reportsGoTo' }[holding.name];
    return t(particular ?? 'members.goesTo', { name: heir.name });
  }

  const action = active
    ? { label: t('members.deactivate'), tone: 'red' }
    : heir && { label: t('members.handOver') };
  return (
    <>
      {active && (
        <Notice
          tone="orange"
          title={t('members.deactivateTitle', { name })}
          message={t('members.deactivateMessage')}
        />
      )}
      {holdings.some(({ handsOver }) => handsOver) && (
        <Card>
          <PickField
            form={form}
            name="heirId"
            label={t('members.heir')}
            hint={active && t('members.heirHint')}
            endpoint={membersApi.members}
            filter={{ active: true }}
            except={[id]}
          />
        </Card>
      )}
      <Card rows title={t('members.holds', { name })}>
        {holdings.map((holding) => (
          <Row
            key={holding.name}
            title={holding.title}
            lines={[outcomeOf(holding)]}
            trailing={<Badge tone="blue" text={holding.count} />}
          />
        ))}
        {holdings.length === 0 && <Row icon="check-circle" tone="green" title={t('members.holdsNothing')} />}
      </Card>
      <Text variant="bodySmall" tone="grey">
        {t('members.staysPrivate')}
      </Text>
      {form.failure && <Notice tone="red" message={form.failure} />}
      {form.hasErrors && <Notice tone="red" message={t('common.fixAbove')} />}
      <ButtonPair
        atEnd
        secondary={{ label: t('common.cancel'), onPress: () => goBack() }}
        primary={action && { ...action, busy: form.busy, onPress: form.save }}
      />
    </>
  );
}

/** Also hands over what someone who was deactivated earlier still holds. */
export function DeactivateScreen({ route }) {
  const t = useT();
  const { id } = route.params;
  const member = useData(membersApi.member, { id });
  const holdings = useList(membersApi.holdings, { id }, { afresh: true });
  return (
    <Page
      title={t(member.data?.active === false ? 'members.handOver' : 'members.deactivate')}
      query={member.data ? holdings : member}
    >
      {() => <HandOver member={member.data} holdings={holdings.items} />}
    </Page>
  );
}
