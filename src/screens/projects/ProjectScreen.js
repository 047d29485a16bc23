import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { StatusBadge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Figures } from '../../components/Figures.js';
import { Folded } from '../../components/Folded.js';
import { Notice } from '../../components/Notice.js';
import { ListPage } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Text } from '../../components/Text.js';
import { Beside } from '../../components/Wrapping.js';
import { SPACE } from '../../constants/themes.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { useBoard } from '../tasks/useBoard.js';
import { useSections } from '../tasks/useSections.js';
import { Meters } from './Meters.js';

const MEMBERS_AT_FIRST = 8;

function Members({ members }) {
  const t = useT();
  const [shown, setShown] = useState(MEMBERS_AT_FIRST);
  return (
    <Card title={t('projects.memberCount', { count: members.length })}>
      <View style={styles.members}>
        {members.slice(0, shown).map(({ id, name }) => (
          <View key={id} style={styles.line}>
            <Avatar small name={name} />
            <Text style={styles.name}>{name}</Text>
          </View>
        ))}
      </View>
      {members.length > shown && (
        <Button look="plain" label={t('projects.allMembers')} onPress={() => setShown(Infinity)} />
      )}
    </Card>
  );
}

function Overview({ project, tasksSeen, isPartial }) {
  const t = useT();
  const format = useFormat();
  const figures = [
    {
      label: t('projects.spent'),
      value: format.money(project.spent, project.currency),
      tone: project.budgetUse > 100 ? 'red' : 'green',
    },
    { label: t('projects.timeLogged'), value: format.minutes(project.minutes), tone: 'blue' },
  ];
  return (
    <>
      <Card>
        <Beside aside={<StatusBadge of="project" status={project.status} />}>
          <Text variant="titleLarge" bold>
            {project.name}
          </Text>
        </Beside>
        {Boolean(project.description) && <Folded text={project.description} />}
        <Meters project={project} />
      </Card>
      <RefusedItems module="tasks" recordId={project.id} />
      <Figures figures={figures} />
      <Members members={project.members} />
      {tasksSeen < project.taskCount && (
        <Notice message={t(isPartial ? 'projects.savedOnly' : 'projects.othersTasks')} />
      )}
    </>
  );
}

export function ProjectScreen({ navigation, route }) {
  const t = useT();
  const may = useMay();
  const { id } = route.params;
  useSeen(id);
  const query = useData(workApi.project, { id });
  const board = useBoard(useMemo(() => ({ projectId: id }), [id]));
  const project = query.data;
  const { list, renderItem } = useSections(board, project);

  const tasksSeen = board.data && board.columns.reduce((sum, { count }) => sum + count, 0);
  const isPartial = board.data?.partial;
  // That the device has none of its tasks doesn't mean that there are none.
  const isUnknown = isPartial && tasksSeen === 0 && project?.taskCount > 0;
  const refetch = () => Promise.all([query.refetch(), list.refetch()]);
  const edit = () => navigation.navigate('EditProject', { id });
  const add = project &&
    may('tasks.edit') && {
      label: t('tasks.new'),
      onPress: () => navigation.navigate('NewTask', { projectId: id }),
    };

  return (
    <ListPage
      title={t('tasks.project')}
      list={project ? { ...list, refetch, ...(isUnknown && { data: undefined }) } : { ...query, items: [] }}
      renderItem={renderItem}
      header={project && <Overview project={project} tasksSeen={tasksSeen} isPartial={isPartial} />}
      ListFooterComponent={
        project?.can.delete ? (
          <DeleteButton
            id={project.id}
            endpoint={workApi.deleteProject}
            label={t('projects.delete')}
            message={t('projects.deleteMessage')}
            done={t('projects.deleted')}
          />
        ) : null
      }
      add={add}
      aside={
        project?.can.edit && (
          <IconButton icon="pencil-outline" tone="blue" label={t('projects.edit')} onPress={edit} />
        )
      }
      empty={{
        icon: 'checkbox-marked-circle-outline',
        title: t(project?.taskCount ? 'projects.noneYours' : 'tasks.emptyTitle'),
        message: t('projects.noTasksHint'),
        action: add,
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
  members: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
});
