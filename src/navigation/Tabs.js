import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Icon } from '../components/Icon.js';
import { useMay } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { load as loadChat } from '../screens/chat/navigation.js';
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
  { name: 'Chat', path: 'chat', load: loadChat, icon: 'chat', label: 'chat.title', need: 'chat.read' },
  { name: 'More', path: 'more', component: MoreScreen, icon: 'view-grid', label: 'more.title' },
].map((tab) => ({ ...tab, component: tab.component ?? onDemand(tab.name, tab.load) }));

const BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const screenLayout = ({ children }) => <OnlyInFront>{children}</OnlyInFront>;

export function Tabs() {
  const t = useT();
  const may = useMay();
  const { colors, fonts } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const count = useSelector(countUnread);
  const unread = count > 0 && {
    tabBarBadge: badgeText(count),
    tabBarAccessibilityLabel: t('chat.tabUnread', { count }),
  };
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: fonts.labelMedium,
        tabBarBadgeStyle: { color: colors.onError },
      }}
    >
      {TABS.filter(({ need }) => may(need)).map(({ name, component, icon, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarLabel: t(label),
            tabBarAccessibilityLabel: t(label),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
            ...(name === 'Chat' && unread),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
