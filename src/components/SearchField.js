import { LIMITS } from '@cadran/common/limits.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';

const PAUSE_MS = 200;

/** Calls `onSearch` with the words, or with nothing, once typing pauses. */
export function SearchField({ label, initial = '', autoFocus, onSearch }) {
  const t = useT();
  const { colors } = useTheme();
  const [typed, setTyped] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <Searchbar
      value={typed}
      onChangeText={setTyped}
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={LIMITS.name}
      placeholderTextColor={colors.onSurfaceVariant}
      inputStyle={[styles.input, { color: colors.onSurface }]}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.md, borderWidth: 1 },
  input: { minHeight: 48, minWidth: 0 },
});
