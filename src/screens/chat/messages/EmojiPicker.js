import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { useReacting } from './Reactions.js';

const USUAL = '👍 ❤️ 😂 🎉 🙏'.split(' ');
const OTHERS =
  '✅ 😀 😊 😉 😍 😮 😢 😅 🤔 😬 😡 👎 👏 🙌 💪 🤝 👋 👌 👀 🔥 ⭐ 💯 🚀 ☕ 🎂 💡 ⚠️ ❓ ❌ 📌'.split(' ');

export function EmojiPicker({ message, onPicked }) {
  const t = useT();
  const { tones } = useTheme();
  const { gave, toggle } = useReacting(message);
  const [showsAll, setShowsAll] = useState(false);
  const given = { backgroundColor: tones.blue.tint, borderColor: tones.blue.color, borderWidth: 2 };

  function pick(emoji) {
    toggle(emoji);
    onPicked();
  }

  return (
    <View style={styles.grid}>
      {(showsAll ? [...USUAL, ...OTHERS] : USUAL).map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={t(gave(emoji) ? 'chat.unreact' : 'chat.react', { emoji })}
          onPress={() => pick(emoji)}
          style={[styles.cell, gave(emoji) && given]}
        >
          <Text variant="headlineSmall" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      {!showsAll && (
        <IconButton icon="plus" label={t('chat.moreReactions')} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -SPACE.xs },
  cell: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
