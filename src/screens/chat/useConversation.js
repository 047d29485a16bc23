import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { catchUpOnChat, learnOf } from '../../store/chat/taps.js';
import { chatApi } from '../../store/chatApi.js';

/** A conversation, as a query. For one that the device doesn't have, the server is asked why. */
export function useConversation(id) {
  const dispatch = useDispatch();
  const data = useSelector((state) => state.chat.summaries[id]);
  const { error, refetch } = useData(chatApi.conversation, { id }, { skip: Boolean(data) });
  // The server may give this one, yet fail at the list that the device takes it from.
  const failure = useSelector((state) => !data && state.chat.failure);
  return {
    data,
    error: error ?? failure,
    refetch: () => Promise.all([dispatch(catchUpOnChat()), refetch()]),
  };
}

/** A `useSend` for the writes that give a conversation. */
export function useChangeConversation() {
  const dispatch = useDispatch();
  const send = useSend();
  return async (endpoint, input) => {
    const conversation = await send(endpoint, input);
    dispatch(learnOf(conversation));
    return conversation;
  };
}

/** The action that opens one's conversation with a member, given their id. One that exists needs no network. */
export function useMessageMember() {
  const store = useStore();
  const { navigate } = useNavigation();
  const change = useChangeConversation();
  return useAction(async (memberId) => {
    const { id } =
      Object.values(store.getState().chat.summaries).find(({ peerId }) => peerId === memberId) ??
      (await change(chatApi.startConversation, { kind: 'direct', memberIds: [memberId] }));
    navigate('Conversation', { id }, { pop: true });
  });
}
