import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { wordsOf } from '../words.js';

/** A glimpse of another message, under its author's name or a `title`. */
export function Quote({ glimpse, title = glimpse.authorName, style, onPress }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.quote, { backgroundColor: colors.surface, borderLeftColor: colors.primary }, style]}
    >
      <Text variant="labelMedium" tone="blue" bold numberOfLines={1}>
        {title}
      </Text>
      <Text tone="grey" numberOfLines={2}>
        {wordsOf(glimpse, t)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: TOUCH,
    marginVertical: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderLeftWidth: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
