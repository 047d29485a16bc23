export const load = () => import('./screens.js');

export const screens = [{ name: 'Viewer', path: 'attachments/:id' }];
