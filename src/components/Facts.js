import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** The small print of a row: those of `facts` that there are, each `{ icon, text, tone? }`. */
export function Facts({ facts }) {
  return (
    <View style={styles.facts}>
      {facts.filter(Boolean).map(({ icon, tone = 'grey', text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} tone={tone} size={14} />
          <Text variant="bodySmall" tone={tone} numberOfLines={1} style={styles.words}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
