import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text.js';
import { PANE_WIDTH, SPACE } from '../constants/themes.js';
import { useMay } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { useLoaded } from './onDemand.js';
import { named } from './parents.js';

const screenOf = (route) =>
  named(route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name);

/**
 * At a desk, the list that stands between the rail and the screens that declare it. It stays mounted from one of
 * them to the next, and beneath any other screen that they open, so it keeps its place.
 */
export function Pane({ state: { routes }, navigation }) {
  const t = useT();
  const may = useMay();
  const { colors } = useTheme();
  const { keepInHistory } = usePlatform();
  const { top, bottom } = useSafeAreaInsets();
  const route = routes.findLast((each) => screenOf(each).pane);
  const { pane, load, need } = route ? screenOf(route) : {};
  const area = useLoaded(load);

  // What is chosen takes the place of the last choice, so that screens don't pile up.
  const open = useCallback(
    (name, id) => {
      const stack = navigation.getState().routes;
      if (stack.at(-1).name === name && stack.at(-1).params?.id === id) return;
      const isReplaced = (each) =>
        screenOf(each).pane === named(name).pane && (each.params?.id || each.name === name);
      const kept = stack.slice(0, stack.findLastIndex((each) => !isReplaced(each)) + 1);
      keepInHistory?.();
      navigation.reset({ routes: [...kept, { name, params: id && { id } }] });
    },
    [navigation, keepInHistory],
  );

  if (!pane || !may(need)) return null;
  const look = { backgroundColor: colors.background, borderColor: colors.outlineVariant };
  return (
    <View
      role="complementary"
      aria-label={t(pane.label)}
      style={[
        styles.pane,
        look,
        { paddingTop: top, paddingBottom: bottom },
        route !== routes.at(-1) && styles.beneath,
      ]}
    >
      <Text role="heading" aria-level={2} variant="titleMedium" bold style={styles.title}>
        {t(pane.label)}
      </Text>
      {area && createElement(area[`${pane.name}Pane`], { id: route.params?.id, open })}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: PANE_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
  beneath: { display: 'none' },
  title: { paddingHorizontal: SPACE.md, paddingVertical: 20 },
});
