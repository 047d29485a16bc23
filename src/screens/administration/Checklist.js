import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Meter } from '../../components/Meter.js';
import { SPACE } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { administrationApi } from '../../store/administrationApi.js';
import { useSetup } from './useSetup.js';

export function Checklist() {
  const t = useT();
  const send = useSend();
  const setup = useSetup();
  const dismiss = useAction(() => send(administrationApi.changeWorkspace, { setupDismissed: true }));
  if (!setup) return null;

  return (
    <Card
      rows
      title={t('setup.title')}
      aside={<Button look="plain" label={t('setup.dismiss')} {...dismiss} />}
    >
      <View style={styles.progress}>
        <Meter
          label={t('setup.progress', setup)}
          percent={Math.round((100 * setup.done) / setup.total)}
          tone={setup.done === setup.total ? 'green' : 'blue'}
        />
      </View>
      {setup.steps.map(({ name, link, done }) => (
        <LinkRow
          key={name}
          {...link}
          icon={done ? 'check-circle' : 'circle-outline'}
          tone={done ? 'green' : 'grey'}
          title={t(`setup.steps.${name}`)}
          lines={[done ? t('setup.done') : t(`setup.hints.${name}`)]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACE.sm } });
