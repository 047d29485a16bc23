import { taskCreate } from '@cadran/common/schemas/work.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MissingPart } from '../../components/Awaiting.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Composer } from '../../components/form/Composer.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { addTask } from '../../store/taskTaps.js';
import { TaskRow } from './TaskRow.js';
import { useBoard } from './useBoard.js';

export function Subtasks({ task }) {
  const t = useT();
  const dispatch = useDispatch();
  const today = useToday();
  const board = useBoard(useMemo(() => ({ parentId: task.id }), [task.id]));
  const { columns, data, error } = board;
  // In the order in which they were added, so that ticking one moves none.
  const subtasks = columns
    .flatMap(({ items }) => items)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const done = subtasks.filter(({ status, completing }) => status === 'done' || completing).length;
  const left = columns.reduce((sum, { count }) => sum + count, -subtasks.length);
  const { assigneeId, assigneeName, projectId, title: parentTitle } = task;
  const inherited = { assigneeId, assigneeName, projectId, parentTitle };
  const isUnknown = Boolean(error) && (!data || data.partial);
  if (subtasks.length === 0 && !task.can.edit && !isUnknown) return null;

  return (
    <Card
      title={t('tasks.subtasks')}
      aside={
        subtasks.length > 0 && !isUnknown && <Text tone="blue" bold>{`${done}/${subtasks.length}`}</Text>
      }
    >
      {subtasks.length > 0 && (
        <View>
          {subtasks.map((subtask) => (
            <TaskRow key={subtask.id} task={subtask} today={today} within={task} />
          ))}
        </View>
      )}
      {isUnknown && (
        <MissingPart query={{ ...board, data: undefined }} message={t('tasks.subtasksNotLoaded')} />
      )}
      {left > 0 && (
        <Button
          look="plain"
          label={t('tasks.showMore', { count: left })}
          onPress={() => columns.forEach(({ loadMore }) => loadMore())}
        />
      )}
      {task.can.edit && (
        <Composer
          draft={`subtask of ${task.id}`}
          schema={taskCreate.shape.title}
          label={t('tasks.newSubtask')}
          button={{ icon: 'plus-circle', label: t('tasks.addSubtask') }}
          send={(title, id) => dispatch(addTask(id, { title, parentId: task.id }, inherited))}
        />
      )}
    </Card>
  );
}
