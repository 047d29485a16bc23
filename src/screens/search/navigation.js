export const load = () => import('./SearchScreen.js');

export const screens = [{ name: 'Search', path: 'search' }];
