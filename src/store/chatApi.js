import { addEndpoints } from './api.js';

const conversation = (id) => `/conversations/${id}`;

// Conversations and their messages are in chat/. These are the rest.
export const chatApi = {
  ...addEndpoints(['chat', 'directory'], ({ list }) => ({
    conversationMembers: list((id) => `${conversation(id)}/members`),
  })),
  ...addEndpoints(['chat'], ({ read, list, write }) => ({
    conversation: read(conversation, { unsaved: true }),
    channels: list('/channels'),
    reactions: list((id) => `/messages/${id}/reactions`),
    readers: list((id) => `/messages/${id}/receipts`),
    startConversation: write('post', '/conversations'),
    changeChannel: write('patch', conversation),
    muteConversation: write('put', (id) => `${conversation(id)}/mute`),
    joinChannel: write('post', (id) => `/channels/${id}/join`),
    leaveChannel: write('post', (id) => `/channels/${id}/leave`),
  })),
};
