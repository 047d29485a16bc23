import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} />
      <Text variant="titleMedium" bold centred>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="grey" centred>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.md },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.lg },
});
