import { dateIn } from '@cadran/common/time.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE } from '../../../constants/themes.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useMe } from '../../../hooks/useMe.js';
import { useT } from '../../../hooks/useT.js';
import { dotted } from '../../../utils/text.js';
import { Attachments } from './Attachments.js';
import { Body } from './Body.js';
import { Quote } from './Quote.js';
import { Tick, tickLabel } from './Tick.js';

/** The time and the tick, and behind the whole bubble the button that keyboards and screen readers find. */
function Footer({
  message: { authorName, createdAt, writtenAt, offline, editedAt, deletedAt },
  tick,
  onPress,
}) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const cameLate = offline && dateIn(writtenAt, timeZone) !== dateIn(createdAt, timeZone);
  const time = dotted(
    editedAt && !deletedAt && t('chat.edited'),
    (cameLate ? format.moment : format.time)(writtenAt),
  );
  const label = t('chat.options', { about: dotted(authorName, time, tick && t(tickLabel(tick))) });
  return (
    <>
      {onPress && <Touchable aria-label={label} onPress={onPress} style={styles.behind} />}
      <View style={styles.footer}>
        <Text aria-hidden={Boolean(onPress)} variant="labelSmall" tone="grey">
          {time}
        </Text>
        {tick && !deletedAt && <Tick state={tick} />}
      </View>
    </>
  );
}

export function Bubble({ message, startsTurn, showsAuthor, tick, onChoose, onJump, onUnfold }) {
  const t = useT();
  const { tones, colors, dark } = useTheme();
  const { id, authorName, body, mentionNames, replyTo, attachments, attachmentIds, deletedAt } = message;
  const choose = deletedAt ? undefined : () => onChoose(id);
  const theirs = dark ? colors.surfaceVariant : tones.grey.tint;
  const corner = tick ? styles.ownCorner : styles.theirCorner;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={choose}
      onLongPress={choose}
      style={[styles.bubble, startsTurn && corner, { backgroundColor: tick ? tones.blue.tint : theirs }]}
    >
      {showsAuthor && startsTurn && (
        <Text variant="labelLarge" bold numberOfLines={1}>
          {authorName}
        </Text>
      )}
      {replyTo && <Quote glimpse={replyTo} onPress={() => onJump(replyTo.seq)} />}
      {(attachments.length > 0 || attachmentIds?.length > 0) && (
        <Attachments key={id} message={message} onLongPress={choose} />
      )}
      {Boolean(body) && <Body {...{ body, mentionNames, onUnfold }} />}
      {deletedAt && (
        <Text tone="grey" style={styles.deleted}>
          {t('chat.deleted')}
        </Text>
      )}
      <Footer {...{ message, tick }} onPress={choose} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    // Stacked accents would paint over other messages.
    overflow: 'hidden',
    gap: 2,
    paddingHorizontal: 12,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  ownCorner: { borderTopRightRadius: SPACE.xs },
  theirCorner: { borderTopLeftRadius: SPACE.xs },
  deleted: { fontStyle: 'italic' },
  behind: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    borderRadius: RADIUS.lg,
    outlineOffset: -2,
  },
  footer: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
