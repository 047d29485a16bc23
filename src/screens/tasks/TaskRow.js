import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { STATUSES } from '../../constants/statuses.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { TaskFacts } from './TaskFacts.js';
import { useMove } from './useTaps.js';

export const shownStatus = (task) => (task.completing ? 'done' : task.status);

/** One tap completes the task. Another takes that back, or reopens it. */
export function Check({ task }) {
  const t = useT();
  const move = useMove();
  const done = shownStatus(task) === 'done';
  const { icon, tone } = STATUSES.task[done ? 'done' : 'todo'];
  const next = !done ? 'done' : task.completing ? task.status : 'todo';
  return (
    <Touchable
      once
      role="checkbox"
      aria-checked={done}
      aria-label={t('tasks.complete', { title: task.title })}
      disabled={!task.can.edit}
      onPress={() => move(task, next)}
      style={styles.check}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

export const TaskRow = memo(function TaskRow({ task, today, within, style = styles.inCard }) {
  const navigation = useNavigation();
  const done = shownStatus(task) === 'done';
  return (
    <View style={[styles.row, style]}>
      <Check task={task} />
      <Touchable
        onPress={task.waiting ? undefined : () => navigation.navigate('Task', { id: task.id })}
        style={styles.words}
      >
        <Text
          variant="bodyLarge"
          tone={done ? 'grey' : undefined}
          numberOfLines={3}
          style={done && styles.struck}
        >
          {task.title}
        </Text>
        <TaskFacts task={task} today={today} within={within} />
      </Touchable>
    </View>
  );
});

/** A row on a card of its own, edged with its priority, over a `Foot` if there is one. */
export const TaskCard = memo(function TaskCard({ Foot, ...row }) {
  const { status, priority } = row.task;
  return (
    <Card
      edge={(status === 'done' ? STATUSES.task.done : STATUSES.priority[priority]).tone}
      style={styles.card}
    >
      <TaskRow {...row} style={styles.onCard} />
      {Foot && <Foot task={row.task} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  inCard: { marginLeft: -10 },
  onCard: { paddingRight: SPACE.md },
  check: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  words: { flex: 1, paddingVertical: 10 },
  struck: { textDecorationLine: 'line-through' },
  card: { padding: 0, gap: 0 },
});
