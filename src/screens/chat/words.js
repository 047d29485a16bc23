import { useSelector } from 'react-redux';
import { useT } from '../../hooks/useT.js';

/** What a glimpse of a message says. */
export const wordsOf = ({ body, fileKind, deleted }, t) =>
  deleted ? t('chat.deleted') : body || t(`chat.files.${fileKind}`);

export const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${`${Math.floor(seconds % 60)}`.padStart(2, '0')}`;

/** Who is typing in a conversation, in words, if anyone is. */
export function useTyping({ id, kind }) {
  const t = useT();
  const names = Object.values(useSelector((state) => state.chat.typing[id]) ?? {});
  if (names.length === 0) return null;
  if (kind === 'direct') return t('chat.typing');
  return names.length === 1 ? t('chat.isTyping', { name: names[0] }) : t('chat.severalTyping');
}
