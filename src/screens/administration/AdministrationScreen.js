import { use } from 'react';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { ScreensContext } from '../../navigation/context.js';
import { Checklist } from './Checklist.js';

// Some of these are also in More, for others. An entry of the administration that isn't named here is a resource.
const ADMIN_SECTIONS = {
  people: ['Members', 'Permissions'],
  time: ['Shifts', 'LeaveBalances', 'LeaveSettings', 'Holidays'],
  money: ['PublishedPayslips', 'Seller', 'ExpenseCategories'],
  resources: ['Assets', 'Articles'],
  workspace: ['WorkspaceSettings', 'Audit'],
};

function sectionsOf(entries) {
  const named = Object.values(ADMIN_SECTIONS).flat();
  const others = entries.filter(({ name, menu }) => menu.group === 'administration' && !named.includes(name));
  return Object.entries(ADMIN_SECTIONS)
    .map(([section, names]) => {
      const own = names.flatMap((name) => entries.filter((entry) => entry.name === name));
      return [section, section === 'resources' ? [...own, ...others] : own];
    })
    .filter(([, screens]) => screens.length > 0);
}

export function AdministrationScreen() {
  const t = useT();
  const may = useMay();
  const sections = sectionsOf(
    use(ScreensContext).filter(
      ({ menu, need }) => menu && may(need) && (menu.group === 'administration' || may('workspace.edit')),
    ),
  );

  return (
    <Page title={t('more.groups.administration')}>
      <Checklist />
      {sections.map(([section, screens]) => (
        <Card key={section} rows title={t(`administration.sections.${section}`)}>
          {screens.map(({ name, menu }) => (
            <LinkRow key={name} to={name} icon={menu.icon} title={t(menu.label)} />
          ))}
        </Card>
      ))}
      {sections.length === 0 && (
        <EmptyState icon="eye-off-outline" title={t('errors.unavailable')} message={t('errors.notForRole')} />
      )}
    </Page>
  );
}
