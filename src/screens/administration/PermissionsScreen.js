import { isChanged, startingCell } from '@cadran/common/permissionChoices.js';
import { MODULES, ROLES } from '@cadran/common/permissions.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { administrationApi } from '../../store/administrationApi.js';
import { CellDialog } from './CellDialog.js';
import { SUBJECT_ICONS } from './icons.js';
import { summaryOf } from './permissionWords.js';

function Differences({ role, changed }) {
  const t = useT();
  const send = useSend();
  const [asking, setAsking] = useState(false);
  const restore = () =>
    Promise.all(changed.map((cell) => send(administrationApi.setPermission, startingCell(cell))));
  return (
    <Notice message={t('permissions.differences', { count: changed.length })}>
      <Button look="outlined" label={t('permissions.restoreAll')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('permissions.restoreAll')}
          message={t('permissions.restoreMessage', { role: t(`roles.${role}`) })}
          tone="blue"
          confirmLabel={t('permissions.restore')}
          onConfirm={restore}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

function Cells({ role, matrix }) {
  const t = useT();
  const [open, setOpen] = useState(null);
  const cells = MODULES.map((module) => matrix.find((cell) => cell.role === role && cell.module === module));
  const changed = cells.filter(isChanged);
  return (
    <>
      {changed.length > 0 && <Differences role={role} changed={changed} />}
      <Card rows>
        {cells.map((cell) => (
          <Row
            key={cell.module}
            icon={SUBJECT_ICONS[cell.module]}
            tone={cell.scope === 'none' ? 'grey' : 'blue'}
            title={t(`permissions.modules.${cell.module}.title`)}
            lines={[summaryOf(cell, t)]}
            onPress={() => setOpen(cell.module)}
          >
            {isChanged(cell) && (
              <View style={styles.mark}>
                <Badge icon="pencil-outline" tone="orange" text={t('permissions.changed')} />
              </View>
            )}
          </Row>
        ))}
      </Card>
      <Text variant="bodySmall" tone="grey">
        {t('permissions.fixed')}
      </Text>
      {open && (
        <CellDialog cell={cells.find(({ module }) => module === open)} onClose={() => setOpen(null)} />
      )}
    </>
  );
}

export function PermissionsScreen() {
  const t = useT();
  const [role, setRole] = useState(ROLES[0]);
  const roles = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
  return (
    <Page
      title={t('permissions.title')}
      query={useData(administrationApi.permissions)}
      header={<Chips label={t('members.role')} options={roles} value={role} onChange={setRole} />}
    >
      {({ items }) => <Cells role={role} matrix={items} />}
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', marginTop: SPACE.xs } });
