import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Avatar } from '../../../components/Avatar.js';
import { Text } from '../../../components/Text.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { Bubble } from './Bubble.js';
import { Reactions } from './Reactions.js';
import { Unsent } from './Unsent.js';

const AVATAR = 28;

function Divider({ text, tone }) {
  const { colors, tones } = useTheme();
  const line = [
    styles.line,
    { backgroundColor: tone === 'grey' ? colors.outlineVariant : tones[tone].color },
  ];
  return (
    <View style={styles.divider}>
      <View style={line} />
      <Text variant="labelMedium" tone={tone}>
        {text}
      </Text>
      <View style={line} />
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  day,
  isFirstNew,
  isMarked,
  avatarUrl,
  mayReact,
  ...bubble
}) {
  const t = useT();
  const { tones } = useTheme();
  const { message, startsTurn, showsAuthor, tick } = bubble;
  return (
    <View>
      {day && <Divider text={day} tone="grey" />}
      {isFirstNew && <Divider text={t('chat.newMessages')} tone="blue" />}
      <View
        role="article"
        aria-current={isMarked || undefined}
        style={[styles.row, startsTurn && styles.turn, isMarked && { backgroundColor: tones.orange.tint }]}
      >
        {showsAuthor && (
          <View style={styles.author}>
            {startsTurn && <Avatar name={message.authorName} url={avatarUrl} size={AVATAR} />}
          </View>
        )}
        <View style={[styles.side, tick ? styles.own : styles.theirs]}>
          <Bubble {...bubble} />
          {message.reactions.length > 0 && <Reactions {...{ message, mayReact }} />}
          {tick === 'failed' && <Unsent message={message} />}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: 12, paddingVertical: 2 },
  turn: { marginTop: 6 },
  author: { width: AVATAR },
  side: { flex: 1, maxWidth: 560 },
  own: { alignItems: 'flex-end', marginLeft: 'auto', paddingLeft: 48 },
  theirs: { alignItems: 'flex-start', marginRight: SPACE.xl },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingTop: 12,
    paddingBottom: SPACE.xs,
  },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
