import { isDue } from '@cadran/common/work/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { PickDialog } from '../../components/PickDialog.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { Touchable } from '../../components/Touchable.js';
import { STATUSES } from '../../constants/statuses.js';
import { SPACE, TOUCH } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { useAssignees } from './choices.js';

function Detail({ icon, tone, label, value, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.detail}>
      <Icon name={icon} tone={tone} size={20} />
      <Text tone="grey">{label}</Text>
      <Text variant="bodyLarge" tone={tone} style={styles.value}>
        {value}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

function Assignee({ task }) {
  const t = useT();
  const may = useMay();
  const send = useSend();
  const assignees = useAssignees();
  const [picking, setPicking] = useState(false);
  const reassign = useAction(async ([{ id: assigneeId, name }]) => {
    setPicking(false);
    await send(workApi.changeTask, { id: task.id, assigneeId });
    showToast(t('tasks.assigned', { name }));
  });

  return (
    <>
      <Detail
        icon="account-outline"
        label={t('tasks.assignee')}
        value={task.assigneeName}
        onPress={task.can.edit && may('tasks.oversee') ? () => setPicking(true) : undefined}
      />
      {picking && (
        <PickDialog
          {...assignees}
          title={t('tasks.assignee')}
          value={[{ id: task.assigneeId }]}
          onPick={reassign.onPress}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function TaskDetails({ task, onEdit }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const overdue = isDue(task, 'overdue', useToday());
  const date = task.dueDate ? format.day(task.dueDate) : t('tasks.dueFilters.none');
  const { label: priority, ...look } = STATUSES.priority[task.priority];
  const opening = (screen, id) => () => navigation.navigate(screen, { id }, { pop: true });

  return (
    <Card rows>
      <Assignee task={task} />
      <Detail
        icon={overdue ? 'calendar-alert' : 'calendar-outline'}
        tone={overdue ? 'red' : undefined}
        label={t('tasks.dueDate')}
        value={overdue ? t('tasks.overdueSince', { date }) : date}
        onPress={onEdit}
      />
      <Detail {...look} label={t('tasks.priority')} value={t(priority)} onPress={onEdit} />
      {task.projectName !== null && (
        <Detail
          icon="folder-outline"
          label={t('tasks.project')}
          value={task.projectName}
          onPress={opening('Project', task.projectId)}
        />
      )}
      {task.parentTitle !== null && (
        <Detail
          icon="subdirectory-arrow-right"
          label={t('tasks.parent')}
          value={task.parentTitle}
          onPress={opening('Task', task.parentId)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  value: { flex: 1, textAlign: 'right' },
});
