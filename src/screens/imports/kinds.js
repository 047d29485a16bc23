import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { PeriodPicker, usePeriod } from '../payslips/PeriodPicker.js';
import { ImportPage } from './ImportPage.js';

export function ImportMembersScreen() {
  const t = useT();
  const [invite, setInvite] = useState(true);
  const lastStep = useMe().workspace.sendsMail ? (
    <Card rows>
      <SwitchRow
        icon="email-outline"
        title={t('imports.invite')}
        lines={[!invite && t('imports.inviteLater')]}
        value={invite}
        onChange={setInvite}
      />
    </Card>
  ) : (
    <Notice message={t('imports.noMail')} />
  );
  const instead = (
    <Card rows>
      <LinkRow to="NewMember" icon="account-plus-outline" title={t('imports.oneByOne')} />
    </Card>
  );
  return <ImportPage kind="members" list="Members" options={{ invite }} {...{ lastStep, instead }} />;
}

export const ImportAssetsScreen = () => <ImportPage kind="assets" list="Assets" />;

export function ImportPayslipsScreen({ navigation }) {
  const period = usePeriod();
  return (
    <ImportPage kind="payslips" list="PublishedPayslips" period={period} placeIn={() => ({ period })}>
      <PeriodPicker value={period} onChange={(chosen) => navigation.setParams({ period: chosen })} />
    </ImportPage>
  );
}

const atFirstDate = ({ rows: [first] }) => ({ date: first.values.date });

export function ImportHolidaysScreen() {
  const t = useT();
  const lastStep = <Notice message={t('imports.daysBack')} />;
  return <ImportPage kind="holidays" list="Holidays" placeIn={atFirstDate} lastStep={lastStep} />;
}
