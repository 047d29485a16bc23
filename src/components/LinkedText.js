import { useLinkTo, useNavigation } from '@react-navigation/native';
import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useStore } from 'react-redux';
import { useCopy } from '../hooks/useCopy.js';
import { useT } from '../hooks/useT.js';
import { usePlatform } from '../platform/context.js';
import { Text } from './Text.js';
import { showToast } from './Toasts.js';

const TO_A_MESSAGE = /\/app\/chat\/([\da-f-]{36})(?:\?seq=([1-9]\d{0,8}))?$/;
const TO_A_RECORD = /\/app(\/[\w/-]+\/[\da-f-]{36})$/;

export const linkToMessage = (server, { conversationId, seq }) =>
  `${server}/app/chat/${conversationId}?seq=${seq}`;

export const isWebAddress = (text) => /^https?:\/\/\S/i.test(text);

// Other words with a dot in them are as often a file's name, or a missing space.
const piecesOf = (text) =>
  (/:\/\/|www\./i.test(text) ? tokenize(text) : [text]).map((piece) => {
    const written = piece.toString();
    const address = written.replace(/^www\./i, 'https://$&');
    return { written, address: piece.t === 'url' && isWebAddress(address) && address };
  });

export const linksIn = (text) => [...new Set(piecesOf(text).map(({ address }) => address))].filter(Boolean);

export function useOpenLink() {
  const t = useT();
  const store = useStore();
  const { navigate } = useNavigation();
  const linkTo = useLinkTo();
  const { links, viewer } = usePlatform();
  return (address) => {
    const { session, chat } = store.getState();
    const [, id, seq] = TO_A_MESSAGE.exec(address) ?? [];
    // A colleague may know the server by another name.
    if (id && (chat.summaries[id] || address.startsWith(`${session.server}/`)))
      return navigate('Conversation', { id, seq });
    const [, path] = TO_A_RECORD.exec(address) ?? [];
    if (path && address === `${session.server}/app${path}`)
      return linkTo(links.path ? `/${links.path}${path}` : path);
    return viewer.openLink(address).catch(() => showToast(t('viewer.linkFailed'), 'error'));
  };
}

export function Link({ address, onOpen, style, ...props }) {
  const { colors } = useTheme();

  // In a browser `href` makes it a real link, which the keyboard reaches and a menu can copy.
  function onPress(event) {
    event?.preventDefault();
    onOpen(address);
  }

  return (
    <Span
      role="link"
      href={address}
      onPress={onPress}
      style={[styles.link, { color: colors.primary }, style]}
      {...props}
    />
  );
}

export function WebLink({ address, written }) {
  const copy = useCopy();
  return (
    <Link address={address} onOpen={useOpenLink()} onLongPress={() => copy(address)}>
      {written}
    </Link>
  );
}

/** The inside of a `Text` in which web addresses can be tapped. */
export function WithLinks({ text }) {
  const pieces = useMemo(() => piecesOf(text), [text]);
  return pieces.map((piece, index) => (piece.address ? <WebLink key={index} {...piece} /> : piece.written));
}

export function LinkedText({ text, ...props }) {
  return (
    <Text {...props}>
      <WithLinks text={text} />
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
