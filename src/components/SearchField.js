import { LIMITS } from '@cadran/common/limits.js';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const PAUSE_MS = 200;

/** Calls `onSearch` with the words, or with nothing, once typing pauses. */
export function SearchField({ ref, label, initial = '', autoFocus, onSearch }) {
  const t = useT();
  const { colors, fonts } = useTheme();
  const input = useRef();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  // The button goes with the text, and would take the focus with it.
  function clear() {
    setTyped('');
    input.current.focus();
  }

  useImperativeHandle(ref, () => ({ clear }));

  const borderColor = focused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" />
      <View style={styles.line}>
        {/* A placeholder would be cut where this wraps. It keeps its place, so typing doesn't move the page. */}
        <Text aria-hidden tone="grey" style={[styles.hint, Boolean(typed) && styles.unseen]}>
          {label}
        </Text>
        <TextInput
          ref={input}
          role="searchbox"
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          aria-label={label}
          returnKeyType="search"
          autoFocus={autoFocus}
          autoCorrect={false}
          maxLength={LIMITS.name}
          selectionColor={colors.primary}
          style={[styles.input, { color: colors.onSurface, fontFamily: fonts.default.fontFamily }]}
        />
      </View>
      {Boolean(typed) && <IconButton icon="close" label={t('common.clear')} onPress={clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  line: { flex: 1, minHeight: 50, justifyContent: 'center' },
  hint: { fontSize: 16, letterSpacing: 0 },
  unseen: { opacity: 0 },
  // The frame shows the focus.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
