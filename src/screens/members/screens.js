export { DeactivateScreen } from './DeactivateScreen.js';
export { FirstPasswordsScreen } from './FirstPasswordsScreen.js';
export { MemberScreen } from './MemberScreen.js';
export { MembersScreen } from './MembersScreen.js';
export { NewMemberScreen } from './NewMemberScreen.js';
