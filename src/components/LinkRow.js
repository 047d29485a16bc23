import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** A row that opens a screen, with the `count` of what waits there. */
export function LinkRow({ to, params, count, ...row }) {
  const navigation = useNavigation();
  const trailing = (
    <View style={styles.trailing}>
      {Boolean(count) && <Badge tone="orange" text={count} />}
      <Icon name="chevron-right" />
    </View>
  );
  return <Row tone="blue" {...row} trailing={trailing} onPress={() => navigation.navigate(to, params)} />;
}

const styles = StyleSheet.create({ trailing: { flexDirection: 'row', alignItems: 'center' } });
