import { MEETING_TIMES } from '@cadran/common/schemas/meetings.js';
import { dateIn } from '@cadran/common/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { Facts } from '../../components/Facts.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACE } from '../../constants/themes.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { meetingsApi } from '../../store/meetingsApi.js';
import { answerOf, tallyOf } from './answers.js';

function MeetingCard({ meeting, onPress }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const cancelled = meeting.status === 'cancelled';
  const answer = answerOf(meeting, me.id);
  const facts = [
    meeting.place && { icon: 'map-marker-outline', text: meeting.place },
    meeting.link && { icon: 'video-outline', text: t('meetings.online') },
    meeting.organiserId !== me.id && { icon: 'account-outline', text: meeting.organiserName },
    ...(meeting.can.edit ? tallyOf(meeting, t) : []),
  ];
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.head}>
          <Text variant="labelLarge" tone={cancelled ? 'grey' : 'blue'} bold>
            {format.span(meeting.start, meeting.end)}
          </Text>
          {cancelled ? (
            <StatusBadge of="meeting" status="cancelled" />
          ) : (
            (meeting.can.respond || answer !== 'none') && <StatusBadge of="answer" status={answer} />
          )}
        </View>
        <Text variant="bodyLarge" numberOfLines={3} style={cancelled && styles.struck}>
          {meeting.title}
        </Text>
        <Facts facts={facts} />
      </Card>
    </Touchable>
  );
}

export function MeetingsScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useMe().workspace;
  const [when, setWhen] = useState('upcoming');
  const { q, unsearch, searching } = useSearch();
  const list = useList(meetingsApi.meetings, { when, q });
  const add = may('meetings.edit') && {
    label: t('meetings.new'),
    onPress: () => navigation.navigate('NewMeeting'),
  };

  function renderItem(meeting) {
    const date = dateIn(meeting.start, timeZone);
    const above = list.items[list.items.indexOf(meeting) - 1];
    return (
      <>
        {(!above || dateIn(above.start, timeZone) !== date) && (
          <Text role="heading" aria-level={2} variant="titleSmall" bold style={styles.day}>
            {date === today ? t('meetings.today') : format.longDay(date)}
          </Text>
        )}
        <MeetingCard meeting={meeting} onPress={() => navigation.navigate('Meeting', { id: meeting.id })} />
      </>
    );
  }

  return (
    <ListPage
      {...{ add, list, renderItem }}
      title={t('meetings.title')}
      filtered={q}
      unfilter={unsearch}
      empty={{
        icon: 'calendar-account-outline',
        title: t(`meetings.emptyTitle.${when}`),
        message: t('meetings.emptyMessage'),
        action: add,
      }}
      header={
        <View style={styles.controls}>
          <SearchField label={t('meetings.search')} {...searching} />
          <Chips
            label={t('meetings.title')}
            options={MEETING_TIMES.map((value) => ({ value, label: t(`meetings.times.${value}`) }))}
            value={when}
            onChange={setWhen}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, marginBottom: -SPACE.sm },
  day: { paddingVertical: SPACE.sm },
  card: { gap: 2, paddingVertical: 10 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  struck: { textDecorationLine: 'line-through' },
});
