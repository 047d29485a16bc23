import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Detail, PriorityDetail } from '../../components/Detail.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { confirmProposal } from '../../store/assistantApi.js';
import { PLACES } from '../search/places.js';

function Fields({ fields, names }) {
  const t = useT();
  const format = useFormat();
  const nameOf = (id) => names[id];
  const details = {
    assigneeId: { icon: 'account-outline', label: t('tasks.assignee'), write: nameOf },
    dueDate: { icon: 'calendar-outline', label: t('tasks.dueDate'), write: format.day },
    projectId: { icon: 'briefcase-outline', label: t('tasks.project'), write: nameOf },
    status: {
      icon: 'progress-check',
      label: t('tasks.status'),
      write: (status) => t(STATUSES.project[status].label),
    },
    memberIds: {
      icon: 'account-multiple-outline',
      label: t('projects.members'),
      write: (ids) => ids.map(nameOf).join(', '),
    },
    budget: { icon: 'wallet-outline', label: t('projects.budget'), write: format.money },
    spent: { icon: 'cash-minus', label: t('projects.spent'), write: format.money },
  };
  return (
    <View>
      {Object.entries(details).map(
        ([field, { write, ...detail }]) =>
          field in fields && (
            <Detail key={field} {...detail} value={(fields[field] && write(fields[field])) || '–'} />
          ),
      )}
      {fields.priority && <PriorityDetail priority={fields.priority} />}
    </View>
  );
}

/** All that would be created, which nothing is until the member says so. */
export function ProposalCard({ id, proposal: { type, fields, names, doubts, recordId: knownId } }) {
  const t = useT();
  const send = useSend();
  const { navigate } = useNavigation();
  const [{ createdId, failure }, setOutcome] = useState({});
  const recordId = knownId ?? createdId;
  const resting = useResting(recordId);
  const confirm = useAction(
    async () => setOutcome({ createdId: (await send(confirmProposal, { id })).id }),
    (message) => setOutcome({ failure: message }),
  );
  const standing = recordId
    ? { tone: 'green', icon: 'check-circle-outline', text: t('assistant.confirmed') }
    : { tone: 'orange', icon: 'help-circle-outline', text: t('assistant.toConfirm') };

  return (
    <Card edge={standing.tone} title={t(`assistant.proposals.${type}`)} aside={<Badge {...standing} />}>
      <Text selectable variant="titleMedium">
        {fields.title ?? fields.name}
      </Text>
      <Text selectable tone={fields.description ? undefined : 'grey'}>
        {fields.description || t('assistant.noDescription')}
      </Text>
      <Fields fields={fields} names={names} />
      {recordId ? (
        <ButtonPair
          secondary={{
            label: t(`assistant.open.${type}`),
            disabled: resting,
            onPress: () => navigate(...PLACES[type].to({ id: recordId })),
          }}
        />
      ) : (
        <>
          {Object.keys(doubts).length > 0 && (
            <Notice tone="orange" message={Object.values(doubts).join('\n')} />
          )}
          {failure && <Notice tone="red" message={failure} />}
          <ButtonPair
            secondary={{ label: t('assistant.edit'), onPress: () => navigate('Proposal', { id }) }}
            primary={{ label: t('assistant.confirm'), ...confirm }}
          />
        </>
      )}
    </Card>
  );
}
