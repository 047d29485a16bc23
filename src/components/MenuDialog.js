import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { Dialog } from './Dialog.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** Offers `choices`, each `{ icon, label, tone?, onPress }`, and closes as one is taken, unless it `stays`. */
export function MenuDialog({ title, choices, note, onClose, children }) {
  function take(choice) {
    if (!choice.stays) onClose();
    choice.onPress();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <ScrollView style={styles.toTheEdges} contentContainerStyle={styles.choices}>
        {children}
        {choices.filter(Boolean).map((choice) => (
          <Row
            key={choice.label}
            icon={choice.icon}
            tone={choice.tone ?? 'blue'}
            title={choice.label}
            trailing={false}
            onPress={() => take(choice)}
          />
        ))}
      </ScrollView>
      {Boolean(note) && (
        <Text variant="bodySmall" tone="grey" centred>
          {note}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -SPACE.md },
  choices: { paddingHorizontal: SPACE.md },
});
