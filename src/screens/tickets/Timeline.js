import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

/** A line for each thing that a step did. */
const linesOf = ({ status, assigneeName: name, ...when }, isFirst, t) =>
  [
    status && {
      ...STATUSES.ticket[status],
      text: isFirst ? t('tickets.raised') : t(`tickets.steps.${status}`),
    },
    !status && !name && { icon: 'pencil-outline', text: t('tickets.edited') },
    name && { icon: 'account-arrow-right-outline', text: t('tickets.assignedTo', { name }) },
  ]
    .filter(Boolean)
    .map((line) => ({ ...line, ...when }));

export function Timeline({ steps }) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const lines = steps.flatMap((step, index) => linesOf(step, index === 0, t));

  return (
    <Card title={t('tickets.timeline')}>
      <View role="list">
        {lines.map(({ icon, tone, text, actorName, at }, index) => (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon name={icon} tone={tone} />
              {index < lines.length - 1 && (
                <View style={[styles.link, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={styles.words}>
              <Text variant="bodyLarge">{text}</Text>
              <Text variant="bodySmall" tone="grey">
                {dotted(actorName, format.moment(at))}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  link: { flex: 1, width: 2, marginVertical: 2 },
  words: { flex: 1, paddingBottom: SPACE.sm },
});
