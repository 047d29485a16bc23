import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { useReminders } from './useReminders.js';

const REMEDIES = { askable: 'reminders.allow', denied: 'reminders.openSettings' };

export function ReminderSettings() {
  const t = useT();
  const { available, on, permission, mayBeLate, choose, allow, allowOnTime } = useReminders();
  const allowing = useAction(allow);
  const timing = useAction(allowOnTime);
  if (!available) return null;

  return (
    <Card rows title={t('reminders.title')}>
      <SwitchRow
        icon="alarm"
        title={t('reminders.name')}
        lines={[t('reminders.hint')]}
        value={on}
        onChange={choose}
      />
      {on && permission in REMEDIES && (
        <View style={styles.notice}>
          <Notice tone="orange" message={t('reminders.notAllowed')}>
            <Button tone="orange" label={t(REMEDIES[permission])} onPress={allowing.onPress} />
          </Notice>
        </View>
      )}
      {on && permission === 'granted' && mayBeLate && (
        <Row
          icon="clock-check-outline"
          title={t('reminders.onTime')}
          lines={[t('reminders.onTimeHint')]}
          onPress={timing.onPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 12 } });
