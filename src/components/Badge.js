import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { STATUSES } from '../constants/statuses.js';
import { RADIUS, SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Badge({ icon, tone, text }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, tones[tone].wash]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="labelMedium" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** A count on the corner of an icon, whose control has it in its label. Like the icon, it keeps its size. */
export function CornerCount({ text, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.corner, { backgroundColor: colors.error }, style]}>
      <Text variant="labelSmall" bold centred allowFontScaling={false} style={{ color: colors.onError }}>
        {text}
      </Text>
    </View>
  );
}

/** `of` names a table of constants/statuses.js. */
export function StatusBadge({ of, status }) {
  const t = useT();
  const { icon, tone, label } = STATUSES[of][status];
  return <Badge icon={icon} tone={tone} text={t(label)} />;
}

/** A badge for each mark, such as `offline`, that is set on a record. */
export function Marks({ on: record }) {
  const marks = Object.keys(STATUSES.mark).filter((mark) => record[mark]);
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <StatusBadge key={mark} of="mark" status={mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  corner: {
    position: 'absolute',
    top: 2,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
});
