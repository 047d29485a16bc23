import { MemberScreen } from './MemberScreen.js';
import { MembersScreen } from './MembersScreen.js';
import { NewMemberScreen } from './NewMemberScreen.js';

export const screens = [
  {
    name: 'Members',
    path: 'members',
    getComponent: () => MembersScreen,
    need: 'members.read',
    menu: { group: 'administration', icon: 'account-multiple-outline', label: 'members.title' },
  },
  { name: 'NewMember', path: 'members/new', getComponent: () => NewMemberScreen, need: 'members.edit' },
  { name: 'Member', path: 'members/:id', getComponent: () => MemberScreen, need: 'members.edit' },
];
