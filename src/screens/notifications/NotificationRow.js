import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { bannersDismissed, isPassing } from '../../store/banners.js';
import { notificationsApi } from '../../store/notificationsApi.js';
import { typeOf } from './notificationTypes.js';

// Enough for Cadran's own sentences in large text. What a colleague wrote may be longer.
const BODY_LINES = 6;

/** A notification, in the inbox or a banner. A tap marks it as read and calls `open(screen, params)`. */
export function NotificationRow({ notification, open, titleLines, trailing, children }) {
  const dispatch = useDispatch();
  const { tones } = useTheme();
  const { id, recordId, seq, title, body, readAt } = notification;
  const { icon, tone, screen, params, isPrecise } = typeOf(notification);

  function onPress() {
    dispatch(bannersDismissed(id));
    if (!readAt && !isPassing(notification))
      dispatch(notificationsApi.readNotification.initiate({ id }, { track: false }));
    open(screen, { ...params, id: recordId, ...(isPrecise && { seq }) });
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} tone={tone} size={22} />
      </View>
      <View style={styles.words}>
        <Text variant="bodyLarge" bold={!readAt} numberOfLines={titleLines} style={styles.title}>
          {title}
        </Text>
        <Text tone="grey" numberOfLines={BODY_LINES}>
          {body}
        </Text>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  circle: { alignSelf: 'flex-start', padding: SPACE.sm, borderRadius: RADIUS.round },
  words: { flex: 1, gap: 2 },
  title: { lineHeight: 21 },
});
