export { MemberScreen } from './MemberScreen.js';
export { MembersScreen } from './MembersScreen.js';
export { NewMemberScreen } from './NewMemberScreen.js';
