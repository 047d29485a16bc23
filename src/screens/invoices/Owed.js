import { UNPAID } from '@cadran/common/invoices.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';

const TILES = [
  { figure: 'outstanding', filter: UNPAID.join(), tone: 'blue', label: 'invoices.outstanding' },
  { figure: 'overdue', filter: 'overdue', tone: 'red', label: 'invoices.overdue' },
];

/** What is outstanding and overdue, a line for each currency. A tap lists those invoices. */
export function Owed({ totals, status, onStatus }) {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();

  return (
    <View style={styles.tiles}>
      {TILES.map(({ figure, filter, tone, label }) => {
        const owed = totals.filter((each) => each[`${figure}Count`] > 0);
        const count = owed.reduce((sum, each) => sum + each[`${figure}Count`], 0);
        const [first = format.money('0'), ...others] = owed.map((each) =>
          format.money(each[figure], each.currency),
        );
        const chosen = status === filter;
        return (
          <Touchable
            key={figure}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => onStatus(chosen ? '' : filter)}
            style={styles.tile}
          >
            <Card
              style={[
                styles.card,
                chosen && { backgroundColor: tones[tone].tint, borderColor: tones[tone].color },
              ]}
            >
              <Text variant="labelMedium">{t(label, { number: count })}</Text>
              <Text variant="titleLarge" tone={count > 0 ? tone : 'grey'} bold>
                {first}
              </Text>
              {others.map((amount) => (
                <Text key={amount} tone={tone} bold>
                  {amount}
                </Text>
              ))}
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // An amount is never cut in two: a tile that is too narrow for it takes a row of its own.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '45%' },
  card: { flexGrow: 1, gap: 2, padding: 10, borderWidth: 2, borderColor: 'transparent' },
});
