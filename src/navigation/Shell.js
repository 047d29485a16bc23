import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { CrashGuard } from '../components/CrashGuard.js';
import { Icon, useIconsSettled } from '../components/Icon.js';
import { Toasts } from '../components/Toasts.js';
import { THEMES } from '../constants/themes.js';
import { usePageLeft } from '../hooks/useLayout.js';
import { usePlatform } from '../platform/context.js';
import { UndoOffer } from '../screens/tasks/UndoOffer.js';
import { Navigator } from './Navigator.js';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function OverPage({ children }) {
  return <View style={[styles.overPage, { left: usePageLeft() }]}>{children}</View>;
}

/** Dresses the screens in the chosen theme, once the device's storage has been read. */
export function Shell() {
  const platform = usePlatform();
  const restored = useSelector((state) => state.status.ready);
  const ready = useIconsSettled() && restored;
  const { theme: choice, language } = useSelector((state) => state.preferences);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const theme = dark ? THEMES.dark : THEMES.light;

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
    platform.describePage?.({ language, dark });
  }, [platform, theme, language, dark]);

  useEffect(() => void platform.followTheme?.(choice), [platform, choice]);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    platform.keepForOffline?.();
  }, [platform, ready]);

  if (!ready) return null;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <CrashGuard>
        <Navigator />
      </CrashGuard>
      <OverPage>
        <Toasts />
      </OverPage>
      <UndoOffer />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  overPage: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
