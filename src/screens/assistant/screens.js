export { AssistantScreen } from './AssistantScreen.js';
export { ProposalScreen } from './ProposalScreen.js';
