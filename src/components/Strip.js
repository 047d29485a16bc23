import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';

/** A line of chips that a finger scrolls, from its start at each new `restart`. A mouse can't, so a wide page wraps it. */
export function Strip({ restart, style, children }) {
  if (useLayout().isWide) return <View style={[styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      key={restart}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toTheEdges}
      contentContainerStyle={[styles.line, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  toTheEdges: { marginHorizontal: -SPACE.md },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
