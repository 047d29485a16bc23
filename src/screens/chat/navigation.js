export const load = () => import('../withMarkdown.js');

export const pane = { name: 'Conversations', label: 'chat.conversations' };

export const screens = [
  { name: 'Channels', path: 'chat/channels', need: 'chat.read', pane },
  { name: 'NewChannel', path: 'chat/new', need: 'chat.edit', pane },
  {
    name: 'Conversation',
    path: 'chat/:id',
    need: 'chat.read',
    pane,
    params: { seq: (text) => /^[1-9]\d{0,8}$/.test(text) },
  },
  { name: 'ConversationDetails', path: 'chat/:id/details', need: 'chat.read', pane },
];
