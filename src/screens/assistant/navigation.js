export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Assistant',
    path: 'assistant',
    need: 'assistant.edit',
    menu: { group: 'mine', icon: 'creation-outline', label: 'assistant.title' },
  },
  { name: 'Proposal', path: 'assistant/:id', need: 'assistant.edit' },
];
