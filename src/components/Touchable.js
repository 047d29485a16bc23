import { Pressable, StyleSheet, View } from 'react-native';

/** Something that can be tapped and shows it. Without `onPress` it is a plain view. */
export function Touchable({ onPress, style, ...props }) {
  if (!onPress) return <View style={style} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
