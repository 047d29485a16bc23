import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Folded } from '../../components/Folded.js';
import { Later } from '../../components/Later.js';
import { Page } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Text } from '../../components/Text.js';
import { optionsOf } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { Comments } from '../comments/Comments.js';
import { useSeen } from '../notifications/useSeen.js';
import { Subtasks } from './Subtasks.js';
import { TaskDetails } from './TaskDetails.js';
import { Check, shownStatus } from './TaskRow.js';
import { TaskTime } from './TaskTime.js';
import { useMove } from './useTaps.js';
import { useTask } from './useTask.js';

function Summary({ task }) {
  const t = useT();
  const move = useMove();
  return (
    <Card>
      <View style={styles.head}>
        <Check task={task} />
        <Text selectable variant="titleLarge" bold style={styles.title}>
          {task.title}
        </Text>
      </View>
      {Boolean(task.description) && <Folded text={task.description} />}
      {task.can.edit ? (
        <Chips
          label={t('tasks.status')}
          options={optionsOf('task', t)}
          value={shownStatus(task)}
          onChange={(status) => move(task, status)}
        />
      ) : (
        <View style={styles.status}>
          <StatusBadge of="task" status={task.status} />
        </View>
      )}
    </Card>
  );
}

export function TaskScreen({ navigation, route }) {
  const t = useT();
  const format = useFormat();
  const { id } = route.params;
  useSeen(id);
  const query = useTask(id);
  const edit = query.data?.can.edit ? () => navigation.navigate('EditTask', { id }) : undefined;

  return (
    <Page
      title={t(query.data?.parentId ? 'tasks.subtask' : 'tasks.task')}
      query={query}
      atEnd={route.params.show === 'comments'}
      aside={edit && <IconButton icon="pencil-outline" tone="blue" label={t('tasks.edit')} onPress={edit} />}
    >
      {(task) => (
        <>
          <RefusedItems recordId={id} />
          <Summary task={task} />
          <TaskDetails task={task} onEdit={edit} />
          <Later>
            {!task.parentId && <Subtasks task={task} />}
            <TaskTime task={task} />
            <Comments target={{ id, title: task.title, module: 'tasks' }} open={task.can.edit} />
            {Boolean(task.createdByName) && (
              <Text variant="bodySmall" tone="grey" centred>
                {t('tasks.addedBy', { name: task.createdByName, moment: format.moment(task.createdAt) })}
              </Text>
            )}
            {task.can.delete && (
              <DeleteButton
                id={id}
                endpoint={workApi.deleteTask}
                label={t('tasks.delete')}
                message={t('tasks.deleteMessage')}
                done={t('tasks.deleted')}
              />
            )}
          </Later>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', marginLeft: -10, marginVertical: -SPACE.sm },
  title: { flex: 1, paddingVertical: SPACE.sm },
  status: { flexDirection: 'row' },
});
