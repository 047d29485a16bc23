import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Avatar } from '../../components/Avatar.js';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Folded } from '../../components/Folded.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { REQUESTS } from '../../constants/requests.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { Decision, Withdrawal } from './RequestActions.js';
import { REQUEST_TYPES } from './requestTypes.js';

function Change({ when, before, after }) {
  const t = useT();
  return (
    <View
      accessible
      role="group"
      aria-label={t('requests.change', { when, before, after })}
      style={[styles.change, { backgroundColor: useTheme().colors.surface }]}
    >
      <Text variant="labelLarge">{when}</Text>
      <View style={styles.values}>
        <Text tone="grey">{before}</Text>
        <Icon name="arrow-right" size={16} />
        <Text variant="bodyLarge" tone="blue" bold>
          {after}
        </Text>
      </View>
    </View>
  );
}

const OwnWithdrawal = ({ request, own, onWithdrawn }) =>
  own && request.can.withdraw && <Withdrawal request={request} onWithdrawn={onWithdrawn} />;

/** A request of any type. It is headed by its author, or by its type in the list of one's `own`. */
export function RequestCard({ request, own, resting, onWithdrawn }) {
  const t = useT();
  const format = useFormat();
  const { memberName, status, decidedByName, decidedAt, note, can } = request;
  const { icon } = REQUESTS[request.requestType];
  const { describe, Body, Actions = OwnWithdrawal } = REQUEST_TYPES[request.requestType];
  const { title, ...change } = describe(request, t, format, useToday());
  // What was decided and then cancelled had been approved.
  const verdict = status === 'rejected' ? status : 'approved';
  const head = own
    ? { icon, tone: 'blue', title }
    : { leading: <Avatar name={memberName} />, title: memberName, lines: [title] };

  return (
    <Card>
      <Row flush {...head} trailing={(own || !can.decide) && <StatusBadge of="request" status={status} />} />
      {Body ? <Body request={request} own={own} /> : <Change {...change} />}
      <View>
        {Boolean(request.reason) && <Folded text={request.reason} />}
        <Text variant="bodySmall" tone="grey">
          {t('requests.askedOn', { moment: format.moment(request.askedAt) })}
        </Text>
      </View>
      {decidedAt && (
        <View>
          {note && <Folded text={note} />}
          <Text variant="bodySmall" tone="grey">
            {t(`requests.decidedBy.${verdict}`, { name: decidedByName, moment: format.moment(decidedAt) })}
          </Text>
        </View>
      )}
      {can.decide && <Decision request={request} resting={resting} />}
      <Actions request={request} own={own} onWithdrawn={onWithdrawn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: 12, paddingVertical: SPACE.sm, borderRadius: RADIUS.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
