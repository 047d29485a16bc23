import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { SPACE } from '../../constants/themes.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { ConversationRow } from './ConversationRow.js';
import { useConversations } from './useConversations.js';

export function ConversationsPane({ id, open }) {
  const t = useT();
  const today = useToday();
  const { q, unsearch, searching } = useSearch();
  const onOpen = useCallback((chosenId) => open('Conversation', chosenId), [open]);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('chat.searchBriefly')} {...searching} />
      </View>
      <PagedList
        list={useConversations(q, id)}
        filtered={q}
        unfilter={unsearch}
        // The screen beside it says that there are none, or why they haven't come.
        {...(!q && { ListEmptyComponent: null })}
        contentContainerStyle={styles.rows}
        renderItem={(conversation) => (
          <ConversationRow inPane chosen={conversation.id === id} {...{ conversation, today, onOpen }} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md },
  rows: { padding: SPACE.sm },
});
