import { byRank, isDue } from '@cadran/common/work/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Row } from '../../components/Row.js';
import { Stopwatch } from '../../components/Stopwatch.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { addedTo, stopTimer, withMoves } from '../../store/taskTaps.js';
import { TaskRow } from '../tasks/TaskRow.js';
import { useTap, useTapsSince, useTimer } from '../tasks/useTaps.js';

const SHOWN = 5;

function RunningTimer() {
  const t = useT();
  const tap = useTap();
  const timer = useTimer();
  const navigation = useNavigation();
  if (!timer) return null;
  const elapsed = (
    <Text variant="titleMedium" tone="blue" bold style={styles.digits}>
      <Stopwatch since={timer.start} />
    </Text>
  );
  return (
    <Card rows style={styles.timer}>
      <View style={styles.fill}>
        <Row
          icon="timer-outline"
          tone="blue"
          title={timer.taskTitle ?? t('time.unseenTask')}
          titleLines={2}
          trailing={elapsed}
          onPress={timer.taskTitle ? () => navigation.navigate('Task', { id: timer.taskId }) : undefined}
        />
      </View>
      <IconButton
        once
        icon="stop-circle"
        tone="orange"
        label={t('time.stop')}
        onPress={() => tap(stopTimer, timer)}
      />
    </Card>
  );
}

/** The member's running timer, and their tasks that are due today or overdue. */
export const WorkToday = memo(function WorkToday({ work, asOf }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const navigation = useNavigation();
  const taps = useTapsSince(asOf);

  const isPressing = (task) => isDue(task, 'by_today', today);
  // Today's come first, so that a pile of old ones never hides them.
  const order = (a, b) => (b.dueDate === today) - (a.dueDate === today) || byRank(a, b);
  const added = addedTo(work.items, taps).filter(({ assigneeId }) => assigneeId === me.id);
  const due = [...work.items, ...added]
    .map((task) => withMoves(task, taps))
    .filter(isPressing)
    .sort(order);
  const count = due.length + Math.max(0, work.dueCount - work.items.filter(isPressing).length);

  return (
    <>
      <RunningTimer />
      <Card rows title={t('home.dueToday')} aside={count > 0 && <Badge tone="orange" text={count} />}>
        {due.slice(0, SHOWN).map((task) => (
          <TaskRow key={task.id} task={task} today={today} />
        ))}
        {count === 0 && <LinkRow to="Tasks" icon="check-all" tone="green" title={t('home.nothingDue')} />}
        {count > Math.min(SHOWN, due.length) && (
          <Button
            look="plain"
            label={t('home.seeAll', { count })}
            onPress={() => navigation.navigate('DueTasks')}
          />
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  fill: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
