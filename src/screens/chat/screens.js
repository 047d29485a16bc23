export { ChannelsScreen } from './ChannelsScreen.js';
export { ChatScreen } from './ChatScreen.js';
export { ConversationDetailsScreen } from './ConversationDetailsScreen.js';
export { ConversationScreen } from './ConversationScreen.js';
export { ConversationsPane } from './ConversationsPane.js';
export { NewChannelScreen } from './NewChannelScreen.js';
