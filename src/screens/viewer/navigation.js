import { ViewerScreen } from './ViewerScreen.js';

export const screens = [{ name: 'Viewer', path: 'attachments/:id', getComponent: () => ViewerScreen }];
