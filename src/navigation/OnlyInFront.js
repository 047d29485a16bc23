import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

export function OnlyInFront({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A browser would go on styling the other screens, and keep their controls within reach of the keyboard.
  behind: Platform.select({ web: { visibility: 'hidden', contentVisibility: 'hidden' }, default: {} }),
});
