import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Figures } from '../../components/Figures.js';
import { Filters } from '../../components/Filters.js';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { reportEndpoints, reportsApi } from '../../store/reportsApi.js';
import { queryOf } from '../../utils/filters.js';
import { PROJECTS } from '../tasks/choices.js';
import { Chart } from './Chart.js';
import { Exports } from './Exports.js';
import { Period } from './Period.js';
import { useReported } from './useReported.js';
import { REPORT_VIEWS } from './views.js';

function useFilters(name, { from }) {
  const t = useT();
  const may = useMay();
  const oversees = may('reports.oversee') && may(`${name}.oversee`);
  const { departments = [] } =
    useData(reportsApi.reportedDepartments, undefined, { skip: !oversees }).data ?? {};
  const members = { endpoint: reportsApi.reportedMembers, filter: { from } };
  const options = departments.map((value) => ({ value, label: value }));
  return [
    oversees && { name: 'memberId', label: t('reports.member'), source: members },
    oversees && options.length > 0 && { name: 'department', label: t('directory.department'), options },
    name === 'tasks' &&
      may('projects.read') && { name: 'projectId', label: t('tasks.project'), source: PROJECTS },
  ].filter(Boolean);
}

/** What was chosen, less what is no longer on offer: a project outside tasks, or a department since renamed. */
const stillOffered = (chosen, filters) =>
  Object.fromEntries(
    filters.map(({ name, options }) => [
      name,
      (chosen[name] ?? []).filter((each) => !options || options.some(({ value }) => value === each)),
    ]),
  );

function Report({ offered, name, period, chosen, setChosen }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const filters = useFilters(name, period);
  const view = stillOffered(chosen, filters);
  const query = { ...period, ...queryOf(view) };

  const header = (
    <>
      <Chips
        label={t('reports.title')}
        options={offered.map((value) => ({ value, label: t(`reports.names.${value}`) }))}
        value={name}
        onChange={(report) => navigation.setParams({ report })}
      />
      <View style={filters.length > 0 && styles.filtered}>
        <Period period={period} onChange={(dates) => navigation.setParams(dates)} />
        {filters.length > 0 && (
          <Filters
            filters={filters}
            view={view}
            onChange={(changes) => setChosen({ ...chosen, ...changes })}
          />
        )}
      </View>
    </>
  );

  return (
    <Page title={t('reports.title')} header={header} query={useData(reportEndpoints[name], query)}>
      {(report) => {
        const { tiles, ...chart } = REPORT_VIEWS[name](report, t, format);
        const open = (more) =>
          navigation.navigate('ReportRecords', { report: name, scope: report.scope, ...query, ...more });
        return (
          <>
            <Figures figures={tiles.map((tile) => ({ ...tile, onOpen: () => open(tile.filters) }))} />
            <Chart {...chart} onOpen={open} />
            <Exports name={name} query={query} />
            <Text variant="bodySmall" tone="grey" centred>
              {t(`reports.scopes.${report.scope}`)}
            </Text>
          </>
        );
      }}
    </Page>
  );
}

export function ReportsScreen() {
  const t = useT();
  const reported = useReported();
  const [chosen, setChosen] = useState({});
  if (reported.name) return <Report key={reported.name} {...{ ...reported, chosen, setChosen }} />;
  return (
    <Page title={t('reports.title')}>
      <EmptyState icon="chart-bar" title={t('reports.noneTitle')} message={t('reports.noneMessage')} />
    </Page>
  );
}

const styles = StyleSheet.create({ filtered: { marginBottom: -SPACE.xs } });
