import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

// In a browser the other screens' controls would stay within reach of the keyboard.
export function OnlyInFront({ children }) {
  return <View style={{ flex: 1, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</View>;
}
