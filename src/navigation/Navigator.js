import { allows } from '@cadran/common/permissions.js';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector, useStore } from 'react-redux';
import { EmptyState } from '../components/EmptyState.js';
import { Page } from '../components/Page.js';
import { useLayout } from '../hooks/useLayout.js';
import { MeContext, useMay } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { ENTRY_STEPS } from '../screens/auth/navigation.js';
import { useInvitationLinks } from '../screens/auth/useInvitationLinks.js';
import { Banners } from '../screens/notifications/Banners.js';
import { SCREENS } from './areas.js';
import { ScreensContext } from './context.js';
import { linkingFor } from './linking.js';
import { NOT_FOUND } from './NotFound.js';
import { onDemand, useLoadAhead } from './onDemand.js';
import { OnlyInFront } from './OnlyInFront.js';
import { Pane } from './Pane.js';
import { climbing } from './parents.js';
import { Rail } from './Rail.js';
import { Tabs } from './Tabs.js';

const Stack = createStackNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // Without `flex` a browser scrolls the whole page, header and all.
  cardStyle: { flex: 1 },
  // A browser gives a detached screen no size, and its list would lose its place.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

function Guarded({ need, children }) {
  const t = useT();
  const may = useMay();
  if (may(need)) return children;
  return (
    <Page title={t('common.appName')}>
      <EmptyState icon="eye-off-outline" title={t('errors.unavailable')} message={t('errors.notForRole')} />
    </Page>
  );
}

/** The screens keep their place in the tree whatever the width, so a resize or a rotation loses nothing. */
function Frame({ state, navigation, children }) {
  const { isWide, isDesk } = useLayout();
  const me = useSelector(({ session }) => session.me);
  const isInside = Boolean(me) && state.routes[0].name === 'Tabs';
  return (
    <View style={styles.frame}>
      {isInside && isWide && (
        <MeContext value={me}>
          <Rail state={state} navigation={navigation} />
          {isDesk && <Pane state={state} navigation={navigation} />}
        </MeContext>
      )}
      <View style={styles.screens}>
        {children}
        {isInside && <Banners />}
      </View>
    </View>
  );
}

const layout = (props) => <Frame {...props} />;

// Another record opens a screen of its own, and doesn't take over the drafts of the one that is showing.
const recordIn = ({ params }) => params?.id;

const memberScreens = [{ name: 'Tabs', component: Tabs }, ...SCREENS, NOT_FOUND].map(
  ({ name, component, load }) => (
    <Stack.Screen key={name} name={name} component={component ?? onDemand(name, load)} getId={recordIn} />
  ),
);

const navigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
});

export function Navigator() {
  const paperTheme = useTheme();
  const { links } = usePlatform();
  const linking = useMemo(() => linkingFor(links), [links]);
  const theme = useMemo(() => navigationTheme(paperTheme), [paperTheme]);
  const session = useSelector((state) => state.session);
  const step = ENTRY_STEPS.find(({ isDue }) => isDue(session));
  const store = useStore();
  // The router is made once, and outlives each sign-in.
  const router = climbing((need) => !need || allows(store.getState().session.me.permissions, need));
  useLoadAhead(SCREENS);
  useInvitationLinks();

  // Around each screen, not above them all: one that slides away after a sign-out keeps its last layout.
  const screenLayout = ({ route, children }) => (
    <MeContext value={session.me}>
      <OnlyInFront>
        <Guarded need={SCREENS.find(({ name }) => name === route.name)?.need}>
          <ScreensContext value={SCREENS}>{children}</ScreensContext>
        </Guarded>
      </OnlyInFront>
    </MeContext>
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {/* A link that was opened before signing in is followed afterwards. */}
      <Stack.Navigator
        layout={layout}
        UNSTABLE_router={router}
        screenOptions={STACK_OPTIONS}
        screenLayout={screenLayout}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {step ? <Stack.Screen name={step.name} getComponent={step.getComponent} /> : memberScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, overflow: 'hidden' },
});
