export { ChannelsScreen } from './ChannelsScreen.js';
export { ChatScreen } from './ChatScreen.js';
export { ConversationDetailsScreen } from './ConversationDetailsScreen.js';
export { ConversationScreen } from './ConversationScreen.js';
export { NewChannelScreen } from './NewChannelScreen.js';
