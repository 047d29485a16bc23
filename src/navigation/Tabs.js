import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CornerCount } from '../components/Badge.js';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { useLayout } from '../hooks/useLayout.js';
import { useMay } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { load as loadChat, pane as chatPane } from '../screens/chat/navigation.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { badgeText } from '../screens/notifications/useUnread.js';
import { load as loadTasks } from '../screens/tasks/navigation.js';
import { countUnread } from '../store/chat/slice.js';
import { onDemand } from './onDemand.js';
import { OnlyInFront } from './OnlyInFront.js';

export const TABS = [
  { name: 'Home', path: '', component: HomeScreen, icon: 'home', label: 'home.tab' },
  {
    name: 'Tasks',
    path: 'tasks',
    load: loadTasks,
    icon: 'checkbox-marked-circle',
    label: 'tasks.title',
    need: 'tasks.read',
  },
  {
    name: 'Chat',
    path: 'chat',
    load: loadChat,
    pane: chatPane,
    icon: 'chat',
    label: 'chat.title',
    need: 'chat.read',
  },
  { name: 'More', path: 'more', component: MoreScreen, icon: 'view-grid', label: 'more.title' },
].map((tab) => ({ ...tab, component: tab.component ?? onDemand(tab.name, tab.load) }));

const BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const screenLayout = ({ children }) => <OnlyInFront>{children}</OnlyInFront>;

// A browser's Back retraces every step. Android's goes to Home, then leaves.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const noBar = () => null;

/** The member's tabs, as the bar and the rail show them. */
export function useTabs() {
  const t = useT();
  const may = useMay();
  const count = useSelector(countUnread);
  const unread = count > 0 && { count: badgeText(count), label: t('chat.tabUnread', { count }) };
  return TABS.filter(({ need }) => may(need)).map(({ name, component, icon, label }) => ({
    name,
    component,
    iconFor: (chosen) => (chosen ? icon : `${icon}-outline`),
    title: t(label),
    label: t(label),
    ...(name === 'Chat' && unread),
  }));
}

// The bar's own label and badge are cut off in large text. This is the most that a quarter of a phone holds.
const TabLabel = ({ title, count, color }) => (
  <>
    <Text
      variant="labelMedium"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={[styles.label, { color }]}
    >
      {title}
    </Text>
    {Boolean(count) && <CornerCount text={count} style={styles.count} />}
  </>
);

export function Tabs() {
  const tabs = useTabs();
  const { isWide } = useLayout();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      tabBar={isWide ? noBar : undefined}
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelPosition: 'below-icon',
      }}
    >
      {tabs.map(({ name, component, iconFor, title, label, count }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarLabel: ({ color }) => <TabLabel {...{ title, count, color }} />,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ focused, color }) => <Icon name={iconFor(focused)} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { marginHorizontal: -4 }, count: { left: '54%' } });
