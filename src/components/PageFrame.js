import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { UploadsSign } from '../screens/uploads/UploadsSign.js';
import { dotted } from '../utils/text.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { OfflineBanner } from './OfflineBanner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ADD_BUTTON = 56;
// With padding alone, iOS leaves a field of several lines under the keyboard.
const SCROLLS_CLEAR_OF_KEYBOARD = Platform.OS === 'ios';

/** The props of a page's scrolling part: its padding, clear of the add button, and pull to refresh. */
export function useScrolling({ query, add }) {
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  }

  return {
    automaticallyAdjustKeyboardInsets: SCROLLS_CLEAR_OF_KEYBOARD,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      styles.content,
      { paddingBottom: bottom + SPACE.md + (add ? ADD_BUTTON + SPACE.md : 0) },
    ],
    refreshControl: query && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />,
  };
}

/**
 * What every screen sits in. A `root` screen has its `lead` in place of a way back; `add` is the round button's `{ label, onPress }`.
 * A `pinned` one has a field at its foot, which stays above the keyboard.
 */
export function PageFrame({ title, root, lead, aside, add, pinned, children }) {
  const t = useT();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  const { namePage } = usePlatform();
  useFocusEffect(useCallback(() => namePage?.(dotted(title, t('common.appName'))), [namePage, title, t]));

  return (
    <KeyboardAvoidingView
      behavior={SCROLLS_CLEAR_OF_KEYBOARD && !pinned ? undefined : 'padding'}
      style={[styles.page, clear, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, styles.header]}>
        <View style={styles.slot}>
          {root ? (
            lead
          ) : (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </View>
        <Text role="heading" bold centred numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.slot}>{aside}</View>
      </View>
      <UploadsSign />
      <OfflineBanner />
      {children}
      {add && (
        <View style={styles.column}>
          <Touchable
            aria-label={add.label}
            onPress={add.onPress}
            style={[styles.add, { bottom: insets.bottom + SPACE.md, backgroundColor: colors.primary }]}
          >
            <Icon name="plus" color={colors.onPrimary} />
          </Touchable>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  slot: { minWidth: 48, flexDirection: 'row', justifyContent: 'center' },
  title: { flex: 1, fontSize: 20, lineHeight: 24, marginVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  add: {
    position: 'absolute',
    right: SPACE.md,
    width: ADD_BUTTON,
    height: ADD_BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.raised,
  },
});
