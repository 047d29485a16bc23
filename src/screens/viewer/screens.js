export { ViewerScreen } from './ViewerScreen.js';
