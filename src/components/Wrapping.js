// Rows that give way to a column when large text, a long label or a small phone leaves them no room.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';

/** Its children two by two, in equal halves. One that needs more than a half has a line to itself. `packed` fits up to five. */
export function Halves({ packed, children }) {
  return (
    <View style={styles.halves}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.half, packed && styles.packed]}>{child}</View>,
      )}
    </View>
  );
}

/** Its children with an `aside`, such as a status or an amount. That goes beneath, sooner than squeeze them. */
export function Beside({ aside, style, children }) {
  return (
    <View style={[styles.beside, style]}>
      <View style={styles.main}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  // Rounding could make two of 50% too wide for one line.
  half: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACE.xs },
  packed: { minWidth: '19.9%' },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, rowGap: 2 },
  main: { flexGrow: 1, flexBasis: '58%' },
});
