import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';

/** A folder of the tree. With `onToggle`, a button before it shows or hides those beneath. */
export function TreeRow({ ref, name, icon, depth, chosen, expanded, onToggle, onPress }) {
  const t = useT();
  const { tones } = useTheme();
  const isTop = depth === undefined;
  return (
    <View
      ref={ref}
      style={[styles.row, !isTop && { paddingLeft: depth * SPACE.md + (onToggle ? 0 : TOUCH) }]}
    >
      {onToggle && (
        <Touchable
          aria-label={t('files.foldersIn', { name })}
          aria-expanded={expanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon name={expanded ? 'chevron-down' : 'chevron-right'} size={20} />
        </Touchable>
      )}
      <Touchable
        aria-current={chosen || undefined}
        accessibilityState={{ selected: chosen }}
        onPress={onPress}
        style={[styles.folder, chosen && tones.blue.wash]}
      >
        <Icon name={icon} tone="blue" size={20} />
        <Text tone={chosen ? 'blue' : undefined} bold={chosen} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  folder: {
    flexGrow: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  // Depth widens the tree, which then scrolls sideways. A long name doesn't.
  name: { width: 96, flexGrow: 1 },
});
