import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';

/** A large avatar, given as its child, over a name and a muted line. */
export function Portrait({ name, line, children }) {
  return (
    <View style={styles.portrait}>
      <View style={styles.picture}>{children}</View>
      <Text role="heading" aria-level={2} variant="titleLarge" bold centred>
        {name}
      </Text>
      <Text tone="grey" centred>
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { gap: SPACE.xs },
  picture: { alignItems: 'center', marginBottom: SPACE.xs },
});
