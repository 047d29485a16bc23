import { SECOND } from '@cadran/common/time.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button.js';
import { RADIUS, SHADOW, SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { bannersDismissed } from '../../store/banners.js';
import { Appear } from '../home/Appear.js';
import { NotificationRow } from './NotificationRow.js';

const SHOWN_FOR = 5 * SECOND;
const BELOW_HEADER = 56;

function Banner({ notification }) {
  const t = useT();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, title } = notification;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => dispatch(bannersDismissed(id)), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [dispatch, id, title]);

  // `navigate` would put this record into an open screen of its kind, in place of the one being worked on.
  const open = (screen, params) => navigation.dispatch(StackActions.push(screen, params));

  return (
    <Appear>
      <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        <View style={styles.words}>
          <NotificationRow notification={notification} open={open} titleLines={3} />
        </View>
        <IconButton
          icon="close"
          label={t('notifications.dismiss')}
          onPress={() => dispatch(bannersDismissed(id))}
        />
      </View>
    </Appear>
  );
}

/** Shows new notifications in turn, over any screen and clear of its header's buttons. */
export function Banners() {
  const notification = useSelector((state) => state.banners.queue[0]);
  const { top } = useSafeAreaInsets();
  if (!notification) return null;
  return (
    <View role="alert" style={[styles.place, { top: top + BELOW_HEADER }]}>
      <Banner key={notification.id} notification={notification} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACE.sm,
  },
  banner: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.lg, boxShadow: SHADOW.raised },
  words: { flex: 1, marginRight: -12 },
});
