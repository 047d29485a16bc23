import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

// The box keeps its room while the font loads, and keeps the glyph from screen readers.
export function Icon({ name, size = 24, tone = 'grey', color }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? tones[tone].color} />
    </View>
  );
}
