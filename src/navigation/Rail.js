import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import { IconButton } from '../components/Button.js';
import { Text } from '../components/Text.js';
import { SPACE } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';
import { useMay, useMe } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { isTab, parentOf } from './parents.js';
import { RailItem } from './RailItem.js';
import { useTabs } from './Tabs.js';
import { useMenu } from './useMenu.js';

// As many as an administrator's rail holds on a laptop. More has them all.
const SHORTCUTS = [
  ...['Inbox', 'Approvals', 'Attendance', 'Leave', 'Projects', 'Tickets'],
  ...['Files', 'Expenses', 'Invoices', 'Reports', 'Administration'],
];

/** Which of `offered` the screens in view come under. */
function sectionOf({ routes: [tabs, first] }, offered, may) {
  let name = first?.name ?? getFocusedRouteNameFromRoute(tabs) ?? 'Home';
  while (!isTab(name) && !offered.includes(name)) name = parentOf(name, may).name;
  return name;
}

/** Takes the place of the tab bar on a wide screen, and stays beside every screen of the stack. */
export function Rail({ state, navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const menu = useMenu();
  const tabs = useTabs();
  const { colors } = useTheme();
  const { keepInHistory } = usePlatform();
  const { isDesk, railWidth } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const offered = isDesk ? [...SHORTCUTS, 'Search', 'Settings'] : [];
  const section = sectionOf(state, offered, may);

  // Each section starts a new stack, so that screens don't pile up through the day.
  function open(name) {
    const [beneath, ...above] = navigation.getState().routes;
    if (name === section && above.every((route) => route.name === name && !route.params)) return;
    if (isTab(name) && above.length === 0) return navigation.navigate('Tabs', { screen: name });
    keepInHistory?.();
    navigation.reset({
      routes: isTab(name) ? [{ ...beneath, params: { screen: name } }] : [beneath, { name }],
    });
  }

  const leadingTo = (name) => ({ chosen: name === section, onPress: () => open(name) });
  const line = { borderColor: colors.outlineVariant };
  const clear = { width: railWidth + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left };

  return (
    <View role="navigation" style={[styles.rail, line, clear, { backgroundColor: colors.surface }]}>
      <View style={[styles.head, isDesk && styles.namedHead]}>
        <Image source={logo} aria-hidden style={styles.logo} />
        {isDesk && (
          <>
            <Text variant="titleMedium" bold numberOfLines={2} style={styles.name}>
              {me.workspace.name}
            </Text>
            <IconButton icon="magnify" label={t('search.everything')} onPress={() => open('Search')} />
          </>
        )}
      </View>
      <ScrollView>
        <View style={styles.group}>
          {tabs.map(({ name, iconFor, title, label, count }) => (
            <RailItem
              key={name}
              icon={iconFor(name === section)}
              {...{ title, label, count }}
              {...leadingTo(name)}
            />
          ))}
        </View>
        {isDesk && (
          <View style={[styles.group, styles.ruled, line]}>
            {SHORTCUTS.flatMap((name) => menu.filter(({ to }) => to === name)).map((link) => (
              <RailItem key={link.to} {...link} {...leadingTo(link.to)} />
            ))}
          </View>
        )}
      </ScrollView>
      {isDesk && (
        <View style={[styles.group, styles.ruled, line]}>
          <RailItem icon="cog-outline" title={t('settings.title')} {...leadingTo('Settings')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: StyleSheet.hairlineWidth },
  head: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  namedHead: { paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  logo: { width: 32, height: 32 },
  name: { flex: 1 },
  group: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});
