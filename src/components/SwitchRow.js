import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row.js';

/** A setting that is on or off. A thumb may land anywhere on the row; keyboards and screen readers get the switch. */
export function SwitchRow({ icon, title, lines, value, onChange }) {
  // In a browser a click on the switch also reaches the row, unless something that can be pressed is between.
  const trailing = (
    <Pressable accessible={false} tabIndex={-1}>
      <Switch aria-label={title} value={value} onValueChange={onChange} />
    </Pressable>
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <Row {...{ icon, title, lines, trailing }} />
    </Pressable>
  );
}
