import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION, RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { useAction } from '../hooks/useAction.js';
import { usePageLeft } from '../hooks/useLayout.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { ButtonPair } from './Button.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';

/** Open for as long as it is rendered. `action` is its filled button; `tall` makes room for a list. */
export function Dialog({ title, action, closeLabel, tall, onClose, children }) {
  const t = useT();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const left = usePageLeft();
  const { focus } = usePlatform();
  useEffect(() => focus?.giveBack, [focus]);
  // A browser's Back, or a link, can put another screen in front of this one's.
  if (!useIsFocused()) return null;

  // With any tab index, even -1, a browser would give the backdrop the focus first.
  const backdrop = (
    <Pressable
      aria-hidden
      tabIndex={null}
      onPress={onClose}
      style={[styles.fill, { backgroundColor: colors.backdrop }]}
    />
  );
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={MOTION.quick}
      backdropTransitionInTiming={MOTION.quick}
      backdropOpacity={1}
      customBackdrop={backdrop}
      onBackButtonPress={onClose}
      style={{
        marginLeft: left + SPACE.md,
        marginRight: SPACE.md,
        marginTop: top + SPACE.md,
        marginBottom: bottom + SPACE.md,
      }}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top + SPACE.lg} style={styles.centre}>
        <View style={[styles.dialog, tall && styles.fill, { backgroundColor: colors.surfaceVariant }]}>
          <Text role="heading" aria-level={2} variant="titleMedium" bold centred numberOfLines={4}>
            {title}
          </Text>
          {children}
          <ButtonPair
            secondary={{ label: closeLabel ?? t('common.cancel'), onPress: onClose }}
            primary={action}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Asks before doing `onConfirm`. It closes once that has worked, and says why if it hasn't. */
export function ConfirmDialog({ message, confirmLabel, tone = 'red', onConfirm, children, ...dialog }) {
  const [failure, setFailure] = useState(null);
  const confirm = useAction(async () => {
    await onConfirm();
    dialog.onClose();
  }, setFailure);
  return (
    <Dialog {...dialog} action={{ label: confirmLabel, tone, ...confirm }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.question}>
        <Text tone="grey" centred>
          {message}
        </Text>
        {children}
      </ScrollView>
      {failure && <Notice tone="red" message={failure} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  question: { gap: SPACE.md, padding: SPACE.xs },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: 640,
    flexShrink: 1,
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: RADIUS.md,
    boxShadow: SHADOW.raised,
  },
});
