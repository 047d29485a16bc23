import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { TOUCH } from '../../constants/themes.js';
import { dotted } from '../../utils/text.js';

/** A chart's figures as a table. Each names its row and column, which a phone's screen reader wouldn't. */
export function ChartTable({ title, axis, series, columns, write, onOpen }) {
  const row = [styles.row, { borderBottomColor: useTheme().colors.outlineVariant }];
  return (
    <View role="table" aria-label={title}>
      <View role="row" style={row}>
        {[axis, ...series.map(({ label }) => label)].map((heading, index) => (
          <Text key={heading} role="columnheader" bold style={[styles.cell, index > 0 && styles.figure]}>
            {heading}
          </Text>
        ))}
      </View>
      {columns.map((column) => (
        <View key={column.key} role="row" style={row}>
          <Text role="rowheader" style={styles.cell}>
            {column.label}
          </Text>
          {series.map(({ label, filters }, place) => (
            <View key={label} role="cell" style={styles.cell}>
              <Touchable
                aria-label={dotted(column.label, label, write(column.values[place]))}
                onPress={() => onOpen({ ...filters, ...column.filters })}
                style={styles.button}
              >
                <Text tone={column.values[place] > 0 ? 'blue' : 'grey'} style={styles.figure}>
                  {write(column.values[place])}
                </Text>
              </Touchable>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  cell: { flex: 1 },
  button: { minHeight: TOUCH, justifyContent: 'center' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
