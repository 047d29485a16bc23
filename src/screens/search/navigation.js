import { LIMITS } from '@cadran/common/limits.js';

export const load = () => import('./SearchScreen.js');

export const screens = [
  { name: 'Search', path: 'search', params: { q: (text) => text.length <= LIMITS.name } },
];
