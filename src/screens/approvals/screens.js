export { ApprovalsScreen } from './ApprovalsScreen.js';
export { MyRequestsScreen } from './MyRequestsScreen.js';
export { RequestScreen } from './RequestScreen.js';
