import { LIMITS } from '@cadran/common/limits.js';
import { holdsWords } from '@cadran/common/text.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { useData, useList } from '../../hooks/useData.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { ColleagueRow } from './ColleagueRow.js';

/** Until the server answers a search, it is run on the colleagues that the device has. */
function useColleagues(q, department) {
  const everyone = useList(directoryApi.directory, { limit: LIMITS.pageMax });
  const found = useList(directoryApi.directory, { q, department }, { skip: !q && !department });
  if (!q && !department) return everyone;
  const items = everyone.items.filter(
    (each) =>
      (!department || each.department === department) &&
      holdsWords(`${each.name} ${each.department}`, q ?? ''),
  );
  return found.data || items.length === 0 ? found : { ...found, items, data: everyone.data };
}

export function DirectoryScreen() {
  const t = useT();
  const { q, unsearch, searching } = useSearch();
  const [view, setView] = useState({ department: [] });
  const [department] = view.department;
  const { departments = [] } = useData(directoryApi.departments).data ?? {};
  const filter = {
    name: 'department',
    label: t('directory.department'),
    options: [...new Set([...departments, ...view.department])].map((value) => ({ value, label: value })),
  };

  return (
    <ListPage
      title={t('directory.title')}
      list={useColleagues(q, department)}
      filtered={q || department}
      unfilter={
        department
          ? { label: t('directory.allDepartments'), onPress: () => setView({ department: [] }) }
          : unsearch
      }
      renderItem={(colleague) => (
        <Card rows>
          <ColleagueRow colleague={colleague} />
        </Card>
      )}
      empty={{ icon: 'account-group-outline', title: t('directory.empty') }}
      header={
        <>
          <SearchField label={t('common.searchPeople')} {...searching} />
          {filter.options.length > 0 && <Filters filters={[filter]} view={view} onChange={setView} />}
        </>
      }
    />
  );
}
