import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';

/** Each child is a stack of cards: side by side on a wide screen, and one after the other on a phone. */
export function Columns({ children }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.stack, isWide && styles.across]}>
      {Children.map(children, (child) => (
        <View style={[styles.stack, isWide && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  across: { flexDirection: 'row' },
  column: { flex: 1 },
});
