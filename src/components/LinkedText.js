import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { Text } from './Text.js';
import { showToast } from './Toasts.js';

export const isWebAddress = (text) => /^https?:\/\/\S/i.test(text);

export function useOpenLink() {
  const t = useT();
  const { viewer } = usePlatform();
  return (address) => viewer.openLink(address).catch(() => showToast(t('viewer.linkFailed'), 'error'));
}

function Link({ address }) {
  const open = useOpenLink();
  const { colors } = useTheme();

  // In a browser `href` makes it a real link, which the keyboard reaches and a menu can copy.
  function onPress(event) {
    event?.preventDefault();
    open(address);
  }

  return (
    <Span role="link" href={address} onPress={onPress} style={[styles.link, { color: colors.primary }]}>
      {address}
    </Span>
  );
}

/** `Text` in which the http and https addresses can be tapped. */
export function LinkedText({ text, ...props }) {
  const pieces = useMemo(() => (text.includes('://') ? tokenize(text) : [text]), [text]);
  return (
    <Text {...props}>
      {pieces.map((piece, index) => {
        const written = piece.toString();
        return piece.isLink && isWebAddress(written) ? <Link key={index} address={written} /> : written;
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
