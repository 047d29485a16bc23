import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/themes.js';

const WASH = 'light-dark(rgba(0, 0, 0, 0.04), rgba(255, 255, 255, 0.07))';
const DOUBLE_TAP = { ms: 400, distance: 16 };

// Kept for all of them, because by the second tap another button may have taken the first one's place.
let last = {};

// It goes by when each tap was made, as a browser or a phone spells it: a busy device hears of the second one late.
function isSecondTap({ pageX: x, pageY: y, timeStamp, timestamp }) {
  const before = last;
  last = { x, y, time: timeStamp ?? timestamp };
  return (
    Boolean(x || y) &&
    last.time - before.time < DOUBLE_TAP.ms &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.distance
  );
}

// What has no shape of its own has no padding either, so its wash reaches beyond it.
const hoverOn = (style) => [
  styles.hovered,
  StyleSheet.flatten(style)?.borderRadius === undefined && styles.reaching,
];

/** Something that can be tapped and shows it. Without `onPress` it is a plain view. With `once`, a double tap is one. */
export function Touchable({ onPress, once, style, ...props }) {
  if (!onPress) return <View style={style} {...props} />;

  // A browser presses a button on Space, but not a view that plays a checkbox or a tab.
  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={(event) => (isSecondTap(event?.nativeEvent ?? {}) && once) || onPress()}
      onKeyDown={props.role && onKeyDown}
      style={({ hovered, pressed }) => [style, hovered && hoverOn(style), pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { backgroundImage: `linear-gradient(${WASH}, ${WASH})` },
  reaching: { borderRadius: RADIUS.sm, boxShadow: `-${SPACE.sm}px 0 ${WASH}, ${SPACE.sm}px 0 ${WASH}` },
  pressed: { opacity: 0.6 },
});
