export { InboxScreen } from './InboxScreen.js';
