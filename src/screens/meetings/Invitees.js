import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { Badge, StatusBadge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Facts } from '../../components/Facts.js';
import { Row } from '../../components/Row.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { answerOf, tallyOf } from './answers.js';

const AT_FIRST = 12;
// Those who can't come are what an organiser looks for.
const ORDER = ['no', 'none', 'yes'];

export function Invitees({ meeting }) {
  const t = useT();
  const organises = useMe().id === meeting.organiserId;
  const [shown, setShown] = useState(AT_FIRST);
  const invitees = meeting.invitees
    .map((invitee) => ({ ...invitee, answer: organises && answerOf(meeting, invitee.id) }))
    .sort((a, b) => ORDER.indexOf(a.answer) - ORDER.indexOf(b.answer));
  const count = invitees.length;
  if (count === 0) return null;

  return (
    <Card rows title={t('meetings.invitees')} aside={<Badge tone="grey" text={count} />}>
      {organises && <Facts facts={tallyOf(meeting, t)} />}
      {invitees.slice(0, shown).map(({ id, name, answer }) => (
        <Row
          key={id}
          leading={<Avatar small name={name} />}
          title={name}
          trailing={answer && <StatusBadge of="answer" status={answer} />}
        />
      ))}
      {count > shown && (
        <Button look="plain" label={t('meetings.allInvitees')} onPress={() => setShown(Infinity)} />
      )}
    </Card>
  );
}
