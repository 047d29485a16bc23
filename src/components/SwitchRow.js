import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row.js';

/** A setting that is on or off. The whole row is the control, and the switch only shows its state. */
export function SwitchRow({ icon, title, lines, value, onChange }) {
  const trailing = (
    <View inert aria-hidden style={styles.sign}>
      <Switch value={value} />
    </View>
  );
  return (
    <Row
      {...{ icon, title, lines, trailing }}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({ sign: { pointerEvents: 'none' } });
