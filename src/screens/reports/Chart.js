import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Detail } from '../../components/Detail.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { PeriodBanner } from '../../components/WeekBanner.js';
import { SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { Bars } from './Bars.js';
import { ChartTable } from './ChartTable.js';

const swatchOf = (hollow) => (hollow ? 'square-rounded-outline' : 'square-rounded');

const Legend = ({ entries }) => (
  <View aria-hidden style={styles.legend}>
    {entries.map(({ label, tone, hollow }) => (
      <View key={label} style={styles.entry}>
        <Icon name={swatchOf(hollow)} tone={tone} size={14} />
        <Text variant="bodySmall">{label}</Text>
      </View>
    ))}
  </View>
);

/** The values of the chosen column. Its arrows reach those that are too thin for a finger. */
function Readout({ series, columns, chosen, write, onChoose, onOpen }) {
  const t = useT();
  const step = (by) => () => onChoose(columns.at((columns.indexOf(chosen) + by) % columns.length).key);
  return (
    <View>
      <PeriodBanner
        title={chosen.label}
        previous={{ label: t('reports.previousBar'), onPress: step(-1) }}
        next={{ label: t('reports.nextBar'), onPress: step(1) }}
      />
      {series.map(({ label, tone, hollow, filters }, place) => (
        <Detail
          key={label}
          icon={swatchOf(hollow)}
          tone={chosen.tone ?? tone}
          label={label}
          value={write(chosen.values[place])}
          onPress={() => onOpen({ ...filters, ...chosen.filters })}
        />
      ))}
    </View>
  );
}

/**
 * A bar chart on a card, which `write` gives the words of a value.
 *
 * - `series`: each `{ label, tone, filters }`. A `hollow` one differs from its neighbour by more than colour.
 * - `columns`: each `{ key, label, tick, filters }` with `values`, one for each series, and perhaps its own `tone`.
 * - `onOpen(filters)`: shows the records of a series in a column.
 */
export function Chart({ note, ...chart }) {
  const { title, series, columns } = chart;
  const t = useT();
  const [key, setKey] = useState();
  const [tabled, setTabled] = useState(false);
  const choice = { chosen: columns.find((column) => column.key === key), onChoose: setKey };

  if (columns.every(({ values }) => values.every((value) => value === 0))) {
    return (
      <Card title={title}>
        <EmptyState icon="chart-bar" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
      </Card>
    );
  }
  return (
    <Card title={title}>
      <Text variant="bodySmall" tone="grey" style={styles.note}>
        {note}
      </Text>
      <Bars {...chart} {...choice} />
      <Legend entries={columns[0].tone ? columns : series} />
      {choice.chosen ? (
        <Readout {...chart} {...choice} />
      ) : (
        <Text aria-hidden variant="bodySmall" tone="grey" centred>
          {t('reports.touch')}
        </Text>
      )}
      <Button
        look="plain"
        icon="table"
        label={t(tabled ? 'reports.hideTable' : 'reports.showTable')}
        onPress={() => setTabled(!tabled)}
      />
      {tabled && <ChartTable {...chart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACE.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
