import { LIMITS } from '@cadran/common/limits.js';
import { startsWords } from '@cadran/common/text.js';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PEOPLE } from '../../../components/PickDialog.js';
import { Row } from '../../../components/Row.js';
import { RADIUS } from '../../../constants/themes.js';
import { useList } from '../../../hooks/useData.js';
import { useMay, useMe } from '../../../hooks/useMe.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';
import { chatApi } from '../../../store/chatApi.js';
import { directoryApi } from '../../../store/directoryApi.js';
import { useMembers } from '../useMembers.js';
import { askedAt } from './writing.js';

const MOST_OFFERED = 8;

/**
 * Those `offered` for the mention being typed: the conversation's members, then other colleagues. The first pages
 * of both are on the device, so this works offline. Past them the server is asked.
 */
export function useMentions(id, writing) {
  const me = useMe();
  const may = useMay();
  const asked = askedAt(writing);
  const q = asked?.query.trim();
  const members = useMembers(id);
  const colleagues = useList(
    directoryApi.directory,
    { limit: LIMITS.pageMax },
    { skip: !may('directory.read') },
  );
  const moreMembers = useList(
    chatApi.conversationMembers,
    { id, q },
    { skip: !q || !members.data?.nextCursor },
  );
  const moreColleagues = useList(directoryApi.directory, { q }, { skip: !q || !colleagues.data?.nextCursor });
  const [moved, setMoved] = useState({});

  const people = new Map();
  if (asked && moved.dismissedAt !== asked.start) {
    for (const each of [...members.items, ...moreMembers.items]) people.set(each.id, { ...each, isIn: true });
    for (const each of [...colleagues.items, ...moreColleagues.items])
      people.set(each.id, { ...people.get(each.id), ...each });
  }
  const offered = [...people.values()]
    .filter((each) => each.id !== me.id && startsWords(each.name, q))
    .slice(0, MOST_OFFERED);
  const place = Math.min(moved.q === q ? (moved.place ?? 0) : 0, offered.length - 1);
  const move = (by) => () => setMoved({ q, place: (place + by + offered.length) % offered.length });

  const keys = {
    ArrowDown: move(1),
    ArrowUp: move(-1),
    Escape: () => setMoved({ dismissedAt: asked.start }),
  };
  if (!asked && 'dismissedAt' in moved) setMoved({});
  return { offered, place, keys };
}

export function Mentions({ offered, place, onPick }) {
  const t = useT();
  const { tones } = useTheme();
  const { atDesk } = usePlatform();
  if (offered.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label={t('chat.mention')}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {offered.map((person, index) => {
        const { leading, lines } = PEOPLE.row(person, t);
        return (
          <Row
            key={person.id}
            title={person.name}
            leading={leading}
            lines={[...lines, !person.isIn && t('chat.notHere')]}
            trailing={false}
            onPress={() => onPick(person)}
            style={[styles.person, atDesk && index === place && { backgroundColor: tones.blue.tint }]}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 210 },
  person: { paddingHorizontal: 12, borderRadius: RADIUS.sm },
});
