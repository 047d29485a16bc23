import { folded } from '@cadran/common/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { Folded } from '../Folded.js';
import { Notice } from '../Notice.js';
import { Labelled } from './Labelled.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const PROSE = [undefined, 'name', 'long'];

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  long: { multiline: true, numberOfLines: 3 },
  amount: { ...VERBATIM, inputMode: 'decimal' },
  // The decimal pad has no minus sign.
  signedAmount: {
    ...VERBATIM,
    ...Platform.select({
      ios: { keyboardType: 'numbers-and-punctuation' },
      android: { keyboardType: 'numeric' },
    }),
  },
  email: { ...VERBATIM, inputMode: 'email' },
  address: { ...VERBATIM, inputMode: 'url' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
};

/** The outlined box that text is typed in. `kind` picks the keyboard. */
export function Input({ label, kind, ...props }) {
  const { colors } = useTheme();
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      // Paper stops at 1.5. This is the most that the box has room for.
      maxFontSizeMultiplier={2}
      outlineStyle={styles.outline}
      style={[kind !== 'long' && styles.line, { backgroundColor: colors.surface }]}
      contentStyle={kind === 'long' ? styles.long : undefined}
      {...KINDS[kind]}
      {...props}
    />
  );
}

/** The props by which Enter saves: on a form's `last` field, and at a desk on any of one line. */
export function useEnter(form, { kind, last } = {}) {
  const { atDesk } = usePlatform();
  if (!last && (!atDesk || kind === 'long')) return null;
  return { enterKeyHint: 'go', blurOnSubmit: !atDesk, onSubmitEditing: () => form.busy || form.save() };
}

/** A `problem` is better words for an error, if there is one. */
export function TextField({ form, name, label, hint, kind, last, problem, ...props }) {
  const t = useT();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const enter = useEnter(form, { kind, last });
  const [revealed, setRevealed] = useState(false);
  const theirs = PROSE.includes(kind) && !form.busy ? form.overtaken?.(name) : undefined;
  // One's own text comes back too, as the server spells it.
  const isOvertaken = typeof theirs === 'string' && folded(theirs) !== folded(value.trim());
  const secret = kind === 'password' || kind === 'newPassword';

  const eye = (
    <TextInput.Icon
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
      onPress={() => setRevealed(!revealed)}
      forceTextInputFocus={false}
      style={styles.eye}
    />
  );

  return (
    <Labelled label={label} hint={hint} error={error && problem ? { message: problem } : error}>
      <Input
        {...{ ref, label, kind, value, onBlur }}
        onChangeText={onChange}
        error={Boolean(error)}
        secureTextEntry={secret && !revealed}
        right={secret ? eye : undefined}
        {...enter}
        {...props}
      />
      {isOvertaken && (
        <View style={styles.overtaken}>
          <Notice tone="orange" message={t(theirs ? 'common.overtaken' : 'common.overtakenEmpty')}>
            {Boolean(theirs) && <Folded text={theirs} />}
          </Notice>
        </View>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  overtaken: { marginTop: SPACE.sm },
  outline: { borderRadius: RADIUS.sm },
  line: { height: 48 },
  long: { minHeight: 88, paddingTop: 12, paddingBottom: 12 },
  eye: { width: TOUCH, height: TOUCH },
});
