import { useState } from 'react';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Touchable } from '../../components/Touchable.js';
import { useList } from '../../hooks/useData.js';
import { useMay } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { UNFINISHED } from '../tasks/choices.js';
import { Meters } from './Meters.js';

export function ProjectsScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const { q, unsearch, searching } = useSearch();
  const [status, setStatus] = useState(UNFINISHED);
  const add = may('projects.edit') && {
    label: t('projects.new'),
    onPress: () => navigation.navigate('NewProject'),
  };
  const options = [
    { value: UNFINISHED, label: t('projects.current') },
    { value: 'done', label: t('projects.finished') },
  ];
  const empty =
    status === 'done'
      ? {
          title: t('projects.noneFinished'),
          message: t('projects.noneFinishedHint'),
          action: { label: t('projects.seeCurrent'), onPress: () => setStatus(UNFINISHED) },
        }
      : {
          title: t('projects.emptyTitle'),
          message: t(add ? 'projects.emptyToAdd' : 'projects.emptyToJoin'),
          action: add,
        };

  const renderProject = (project) => (
    <Touchable onPress={() => navigation.navigate('Project', { id: project.id })}>
      <Card>
        <Row
          flush
          title={project.name}
          lines={[t('projects.memberCount', { count: project.memberIds.length })]}
          trailing={<StatusBadge of="project" status={project.status} />}
        />
        <Meters project={project} />
      </Card>
    </Touchable>
  );

  return (
    <ListPage
      title={t('projects.title')}
      list={useList(workApi.projects, { q, status })}
      filtered={q}
      unfilter={unsearch}
      add={add}
      renderItem={renderProject}
      empty={{ icon: 'briefcase-outline', ...empty }}
      header={
        <>
          <SearchField label={t('projects.search')} {...searching} />
          <Chips label={t('tasks.status')} options={options} value={status} onChange={setStatus} />
        </>
      }
    />
  );
}
