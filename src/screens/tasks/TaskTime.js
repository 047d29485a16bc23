import { dateIn } from '@cadran/common/time.js';
import { useState } from 'react';
import { View } from 'react-native';
import { MissingPart } from '../../components/Awaiting.js';
import { Button, ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Stopwatch } from '../../components/Stopwatch.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { startTimer, stopTimer, withTimerTaps } from '../../store/taskTaps.js';
import { workApi } from '../../store/workApi.js';
import { dotted } from '../../utils/text.js';
import { TimeEntryDialog } from './TimeEntryDialog.js';
import { useTap, useTapsSince, useTimer } from './useTaps.js';

const AT_FIRST = 3;

function TimeEntry({ entry: { memberName, start, end, minutes }, onPress }) {
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const length = (
    <Text variant="bodyLarge" tone={end ? undefined : 'blue'} bold>
      {end ? format.minutes(minutes) : <Stopwatch since={start} />}
    </Text>
  );
  const when = dotted(format.date(dateIn(start, timeZone)), format.span(start, end));
  return <Row title={memberName} lines={[when]} trailing={length} onPress={onPress} />;
}

function useTimerButton(task) {
  const t = useT();
  const tap = useTap();
  const timer = useTimer();
  if (timer?.taskId === task.id)
    return { icon: 'stop', tone: 'orange', label: t('time.stop'), onPress: () => tap(stopTimer, timer) };

  function start() {
    if (timer) showToast(t('time.otherStopped'));
    tap(startTimer, task);
  }
  return task.can.edit && { icon: 'play', label: t('time.start'), onPress: start };
}

export function TaskTime({ task }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const timerButton = useTimerButton(task);
  const list = useList(workApi.timeEntries, { id: task.id });
  const entries = withTimerTaps(list.items, useTapsSince(list.data?.asOf), me).filter(
    ({ taskId }) => taskId === task.id,
  );
  const [editing, setEditing] = useState(null);
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? entries : entries.slice(0, AT_FIRST);

  return (
    <Card
      title={t('time.title')}
      aside={
        task.minutes >= 0 && (
          <Text tone="blue" bold>
            {format.minutes(task.minutes)}
          </Text>
        )
      }
    >
      {timerButton && (
        <ButtonPair
          primary={{ ...timerButton, once: true }}
          secondary={task.can.edit && { label: t('time.add'), onPress: () => setEditing({}) }}
        />
      )}
      {task.minutes !== 0 && <MissingPart query={list} message={t('time.notLoaded')} />}
      {shown.length > 0 && (
        <View>
          {shown.map((entry) => (
            <TimeEntry
              key={entry.id}
              entry={entry}
              onPress={entry.can.edit ? () => setEditing(entry) : undefined}
            />
          ))}
        </View>
      )}
      {(shown.length < entries.length || list.hasMore) && (
        <Button
          look="plain"
          label={t('time.showEarlier')}
          onPress={unfolded ? list.loadMore : () => setUnfolded(true)}
        />
      )}
      {editing && <TimeEntryDialog taskId={task.id} entry={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}
