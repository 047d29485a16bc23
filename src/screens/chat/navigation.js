export const load = () => import('../withMarkdown.js');

export const screens = [
  { name: 'Channels', path: 'chat/channels', need: 'chat.read' },
  { name: 'NewChannel', path: 'chat/new', need: 'chat.edit' },
  {
    name: 'Conversation',
    path: 'chat/:id',
    need: 'chat.read',
    params: { seq: (text) => /^[1-9]\d{0,8}$/.test(text) },
  },
  { name: 'ConversationDetails', path: 'chat/:id/details', need: 'chat.read' },
];
