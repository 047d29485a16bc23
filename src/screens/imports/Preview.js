import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

export function Summary({ preview: { invalid, created, skipped, ignoredColumns } }) {
  const t = useT();
  const format = useFormat();
  const figures = Object.entries({ invalid, new: created, skipped })
    .filter(([, count]) => count > 0)
    .map(([status, count]) => {
      const { label, tone } = STATUSES.importRow[status];
      return { label: t(label), tone, value: format.number(count) };
    });
  return (
    <>
      <Figures figures={figures} />
      {invalid > 0 && <Notice tone="red" message={t('imports.fixFirst')} />}
      {invalid + created === 0 && <Notice message={t('imports.nothingNew')} />}
      {ignoredColumns.length > 0 && (
        <Notice tone="orange" message={t('imports.ignored', { headings: ignoredColumns.join(', ') })} />
      )}
    </>
  );
}

export const RowCard = memo(function RowCard({ row: { line, status, values, problems }, columns }) {
  const t = useT();
  const format = useFormat();
  const writers = {
    amount: format.money,
    days: format.number,
    date: format.date,
    month: (period) => format.monthOfYear(`${period}-01`),
    choice: (role) => t(`roles.${role}`),
  };
  const sound = columns.filter(({ key }) => values[key] && !problems.some(({ column }) => column === key));
  const named = sound.find(({ key }) => key === (values.name ? 'name' : 'email'));
  const detailOf = ({ key, type, heading }) =>
    t('imports.cell', { heading, text: writers[type]?.(values[key]) ?? values[key] });

  function wordsFor({ column, message: text }) {
    const heading = columns.find(({ key }) => key === column)?.heading;
    if (!heading) return text;
    return t(values[column] ? 'imports.wrongCell' : 'imports.cell', { heading, value: values[column], text });
  }

  return (
    <Card edge={status === 'invalid' && 'red'} style={styles.card}>
      <View style={styles.head}>
        <Text variant="labelLarge" tone="grey">
          {t('imports.line', { line })}
        </Text>
        <StatusBadge of="importRow" status={status} />
      </View>
      {named && <Text variant="bodyLarge">{values[named.key]}</Text>}
      <Text variant="bodySmall" tone="grey">
        {dotted(...sound.filter((column) => column !== named).map(detailOf))}
      </Text>
      {problems.map((problem) => (
        <Text key={String(problem.column)} tone="red">
          {wordsFor(problem)}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
