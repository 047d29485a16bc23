import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOARD_WIDTH, PAGE_WIDTH, RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { UploadsSign } from '../screens/uploads/UploadsSign.js';
import { dotted } from '../utils/text.js';
import { Button, IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { OfflineBanner } from './OfflineBanner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ADD_BUTTON = 56;
// With padding alone, iOS leaves a field of several lines under the keyboard.
const SCROLLS_CLEAR_OF_KEYBOARD = Platform.OS === 'ios';
// For a browser's scrolling keys.
const SCROLLS = { scrolls: true };

/** The props of a page's scrolling part: its padding, clear of the add button, and pull to refresh. */
export function useScrolling({ query, add, tight }) {
  const { isWide, isDesk } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  }

  return {
    automaticallyAdjustKeyboardInsets: SCROLLS_CLEAR_OF_KEYBOARD,
    keyboardShouldPersistTaps: 'handled',
    dataSet: SCROLLS,
    style: [styles.noRing, isDesk && !tight && styles.evenGutters],
    contentContainerStyle: [
      styles.column,
      styles.content,
      tight && styles.tight,
      { paddingBottom: bottom + SPACE.md + (add && !isWide ? ADD_BUTTON + SPACE.md : 0) },
    ],
    refreshControl: query && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />,
  };
}

/**
 * What every screen sits in. A `root` screen has its `lead` in place of a way back; `add` is the round button's `{ label, onPress }`.
 * On a wide screen that button is in the header, with its label. A `pinned` screen has a field at its foot, which
 * stays above the keyboard. A `broad` one is as wide as the board, and one that is `alone` has no rail.
 * A `subject` names the browser's tab and bookmark in place of the title.
 */
export function PageFrame({ title, subject, root, lead, aside, add, pinned, broad, alone, children }) {
  const t = useT();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useLayout().isWide && !alone;
  const clear = { paddingTop: insets.top, paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right };

  const page = useRef();
  const { namePage, focus } = usePlatform();
  useFocusEffect(useCallback(() => focus?.enter(page.current), [focus]));
  const name = dotted(...new Set([subject ?? title, t('common.appName')]));
  useFocusEffect(useCallback(() => namePage?.(name), [namePage, name]));

  const start = root ? (
    lead
  ) : (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
  );

  return (
    <View ref={page} role="main" style={styles.page}>
      <KeyboardAvoidingView
        behavior={SCROLLS_CLEAR_OF_KEYBOARD && !pinned ? undefined : 'padding'}
        style={[styles.page, clear, { backgroundColor: colors.background }]}
      >
        <View style={[styles.column, styles.header, isWide && styles.wideHeader, broad && styles.broad]}>
          {!(isWide && root) && <View style={styles.slot}>{start}</View>}
          <Text
            role="heading"
            aria-level={1}
            tabIndex={-1}
            bold
            centred={!isWide}
            numberOfLines={2}
            // Any larger, and a long word is wider than the room between the buttons.
            maxFontSizeMultiplier={1.5}
            style={[styles.title, isWide && styles.wideTitle]}
          >
            {title}
          </Text>
          <View style={styles.slot}>
            {isWide && root && lead}
            {aside}
          </View>
          {add && isWide && (
            <Button icon="plus" label={add.label} onPress={add.onPress} style={styles.labelledAdd} />
          )}
        </View>
        <UploadsSign />
        <OfflineBanner />
        {children}
        {add && !isWide && (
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
    </View>
  );
}

const NO_RING = { outlineStyle: 'solid', outlineWidth: 0 };

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  broad: { maxWidth: BOARD_WIDTH },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  slot: { minWidth: 48, flexDirection: 'row', justifyContent: 'center' },
  title: {
    flex: 1,
    fontSize: 20,
    lineHeight: 24,
    marginVertical: SPACE.sm,
    ...NO_RING,
  },
  wideHeader: { minHeight: 64 },
  wideTitle: { fontSize: 22, lineHeight: 28, marginLeft: SPACE.sm },
  labelledAdd: { maxWidth: '45%', marginHorizontal: SPACE.sm, paddingRight: SPACE.md },
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  noRing: NO_RING,
  // A scroll bar would push the page out of line with its header.
  evenGutters: Platform.select({ web: { scrollbarGutter: 'stable both-edges' }, default: {} }),
  tight: { paddingHorizontal: SPACE.sm },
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
