import { ANSWERS } from '@cadran/common/schemas/meetings.js';
import { dateIn, ms } from '@cadran/common/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { StatusBadge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { Detail } from '../../components/Detail.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Folded } from '../../components/Folded.js';
import { LinkedText, useOpenLink } from '../../components/LinkedText.js';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { meetingsApi, saveCalendarFile } from '../../store/meetingsApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { answerOf } from './answers.js';
import { Invitees } from './Invitees.js';

function stageOf({ status, start, end }, now) {
  if (status === 'cancelled' || now < ms(start)) return status;
  return now < ms(end) ? 'running' : 'over';
}

function Summary({ meeting }) {
  const { title, description, link } = meeting;
  const t = useT();
  const openLink = useOpenLink();
  const stage = stageOf(meeting, useNow());
  return (
    <Card>
      <View style={styles.line}>
        <StatusBadge of="meeting" status={stage} />
      </View>
      <Text selectable variant="titleLarge" bold>
        {title}
      </Text>
      {Boolean(description) && <Folded text={description} />}
      {Boolean(link) && <LinkedText selectable numberOfLines={2} text={link} />}
      {Boolean(link) && ['scheduled', 'running'].includes(stage) && (
        <Button icon="video-outline" label={t('meetings.join')} onPress={() => openLink(link)} />
      )}
    </Card>
  );
}

function Answer({ meeting }) {
  const t = useT();
  const me = useMe();
  const send = useSend();
  const respond = useAction((answer) => send(meetingsApi.answerMeeting, { id: meeting.id, answer }));
  return (
    <Card title={t('meetings.question')}>
      <Chips
        label={t('meetings.question')}
        options={ANSWERS.map((value) => ({ value, label: t(`meetings.choices.${value}`) }))}
        value={answerOf(meeting, me.id)}
        onChange={(answer) => respond.busy || respond.onPress(answer)}
      />
    </Card>
  );
}

function Actions({ meeting: { id, start, can } }) {
  const t = useT();
  const send = useSend();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const name = t('meetings.file', { date: dateIn(start, useMe().workspace.timeZone) });
  const save = useAction(() => dispatch(saveCalendarFile(id, name)));
  return (
    <>
      <Button look="outlined" icon="calendar-export" label={t('meetings.calendarFile')} {...save} />
      {can.edit && (
        <Button look="plain" tone="red" label={t('meetings.cancel')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmDialog
          title={t('meetings.cancelTitle')}
          message={t('meetings.cancelMessage')}
          confirmLabel={t('meetings.cancel')}
          closeLabel={t('meetings.keep')}
          onConfirm={() => send(meetingsApi.cancelMeeting, { id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function MeetingScreen({ navigation, route }) {
  const t = useT();
  const format = useFormat();
  const { id } = route.params;
  const query = useData(meetingsApi.meeting, { id });
  const edit = () => navigation.navigate('EditMeeting', { id });
  useSeen(id);

  return (
    <Page
      title={t('meetings.single')}
      query={query}
      aside={
        query.data?.can.edit && (
          <IconButton icon="pencil-outline" tone="blue" label={t('meetings.change')} onPress={edit} />
        )
      }
    >
      {(meeting) => (
        <>
          <Summary meeting={meeting} />
          <Card rows>
            <Detail icon="calendar-outline" label={t('meetings.date')} value={format.dayOf(meeting.start)} />
            <Detail
              icon="clock-outline"
              label={t('meetings.time')}
              value={format.span(meeting.start, meeting.end)}
            />
            {Boolean(meeting.place) && (
              <Detail icon="map-marker-outline" label={t('meetings.place')} value={meeting.place} />
            )}
            <Detail icon="account-outline" label={t('meetings.organiser')} value={meeting.organiserName} />
          </Card>
          {meeting.can.respond && <Answer meeting={meeting} />}
          <Invitees meeting={meeting} />
          <Actions meeting={meeting} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
