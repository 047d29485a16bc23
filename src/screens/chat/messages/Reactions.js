import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../../constants/themes.js';
import { useAction } from '../../../hooks/useAction.js';
import { useMe } from '../../../hooks/useMe.js';
import { useT } from '../../../hooks/useT.js';
import { react } from '../../../store/chat/taps.js';

/** Whether the member `gave(emoji)` to a message, and the way to `toggle(emoji)`. */
export function useReacting(message) {
  const me = useMe();
  const dispatch = useDispatch();
  const gave = (emoji) =>
    message.reactions.some((each) => each.emoji === emoji && each.memberIds.includes(me.id));
  const { onPress: toggle } = useAction((emoji) =>
    dispatch(react(randomUUID(), message, emoji, !gave(emoji))),
  );
  return { gave, toggle };
}

export function Reactions({ message, mayReact }) {
  const t = useT();
  const { colors, tones } = useTheme();
  const { gave, toggle } = useReacting(message);
  const given = { backgroundColor: tones.blue.tint, borderColor: colors.primary, borderWidth: 2 };
  return (
    <View style={styles.reactions}>
      {message.reactions.map(({ emoji, memberIds: { length: count } }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={gave(emoji)}
          aria-label={t('chat.reactedWith', { emoji, count })}
          disabled={!mayReact}
          onPress={() => toggle(emoji)}
          style={styles.target}
        >
          <View style={[styles.pill, { borderColor: colors.outlineVariant }, gave(emoji) && given]}>
            <Text bold={gave(emoji)}>{`${emoji} ${count}`}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, marginVertical: -SPACE.xs },
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pill: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderWidth: 1, borderRadius: RADIUS.round },
});
