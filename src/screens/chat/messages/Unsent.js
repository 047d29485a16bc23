import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { useQueuedItem } from '../../../components/RefusedItems.js';
import { Text } from '../../../components/Text.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { describeError } from '../../../utils/errors.js';

/** Why a message was refused, and what can be done about it. */
export function Unsent({ message: { id, attachmentIds, error } }) {
  const t = useT();
  const { forget, again } = useQueuedItem(id, attachmentIds);
  return (
    <>
      <Text role="alert" variant="bodySmall" tone="red" style={styles.reason}>
        {t('chat.notSent', { reason: describeError(error, t) })}
      </Text>
      <View style={styles.buttons}>
        <Button look="plain" tone="red" {...forget} />
        <Button look="plain" {...again} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACE.xs, textAlign: 'right' },
  buttons: { flexDirection: 'row' },
});
