import { SECOND } from '@cadran/common/time.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ConfirmDialog } from '../../components/Dialog.js';
import { isWebAddress, useOpenLink } from '../../components/LinkedText.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';

const TIME_TO_START = 5 * SECOND;
const LONGEST_SHOWN_ADDRESS = 300;

const pageTheme = ({ dark, colors, tones }) => ({
  'color-scheme': dark ? 'dark' : 'light',
  '--page': colors.background,
  '--bar': colors.surface,
  '--desk': tones.grey.tint,
  '--text': colors.onSurface,
  '--muted': tones.grey.color,
  '--line': colors.outlineVariant,
  '--accent': colors.primary,
  '--red': colors.error,
});

/** The server's page for a file. It is `refused` through the file's fault, or else `interrupted`. */
export function Preview({ address, title, onFailure }) {
  const t = useT();
  const theme = useTheme();
  const { Frame } = usePlatform().viewer;
  const openLink = useOpenLink();
  const frame = useRef(null);
  const [{ loaded, started, shown }, setProgress] = useState({});
  const [link, setLink] = useState(null);
  const reach = (stage) => setProgress((progress) => ({ ...progress, [stage]: true }));
  const interrupt = () => onFailure({ type: 'interrupted' });
  const giveUp = useEffectEvent(interrupt);

  function onMessage(text) {
    const message = JSON.parse(text);
    if (message.type === 'link') setLink(isWebAddress(message.address) ? message.address : null);
    else if (message.type === 'refused' || message.type === 'interrupted') onFailure(message);
    else reach(message.type);
  }

  useEffect(() => {
    if (started) frame.current.postMessage(JSON.stringify({ theme: pageTheme(theme) }));
  }, [started, theme]);

  // A browser reports an error page as loaded too. Only our own page says that it has started.
  useEffect(() => {
    const timer = loaded && !started ? setTimeout(() => giveUp(), TIME_TO_START) : undefined;
    return () => clearTimeout(timer);
  }, [loaded, started]);

  return (
    <View style={styles.fill}>
      <Frame
        ref={frame}
        {...{ address, title, onMessage }}
        onLoad={() => reach('loaded')}
        onError={interrupt}
      />
      {!shown && (
        <ActivityIndicator
          size="large"
          color={theme.colors.primary}
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]}
        />
      )}
      {link && (
        <ConfirmDialog
          title={t('viewer.openLinkTitle')}
          message={link.slice(0, LONGEST_SHOWN_ADDRESS)}
          confirmLabel={t('viewer.openLink')}
          tone="blue"
          onConfirm={() => openLink(link)}
          onClose={() => setLink(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
