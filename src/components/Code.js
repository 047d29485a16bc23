import { Platform, ScrollView, StyleSheet, Text as Span, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/themes.js';
import { useCopy } from '../hooks/useCopy.js';
import { useT } from '../hooks/useT.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';

export function CodeBlock({ code }) {
  const t = useT();
  const copy = useCopy();
  const { colors } = useTheme();
  const lines = code.replace(/\n$/, '');
  return (
    <View style={[styles.block, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.lines}>
        <Text role="code" style={[styles.code, styles.unwrapped]}>
          {lines}
        </Text>
      </ScrollView>
      <IconButton icon="content-copy" label={t('chat.copyCode')} onPress={() => copy(lines)} />
    </View>
  );
}

export function CodeSpan({ code }) {
  return <Span style={[styles.code, { backgroundColor: useTheme().colors.surface }]}>{code}</Span>;
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
  },
  lines: { alignItems: 'center', padding: SPACE.sm },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13 },
  unwrapped: { whiteSpace: 'pre' },
});
