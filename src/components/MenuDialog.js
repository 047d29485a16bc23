import { ScrollView } from 'react-native';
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
      <ScrollView>
        {children}
        {choices.filter(Boolean).map((choice) => (
          <Row
            key={choice.label}
            icon={choice.icon}
            tone={choice.tone ?? 'blue'}
            title={choice.label}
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
