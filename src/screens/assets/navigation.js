export const load = () => import('./screens.js');

// The browser build keeps its pictures and fonts under `assets/`.
export const screens = [
  {
    name: 'MyAssets',
    path: 'equipment/mine',
    need: 'assets.read',
    menu: { group: 'mine', icon: 'laptop', label: 'assets.mine' },
  },
  {
    name: 'Assets',
    path: 'equipment',
    need: 'assets.edit',
    menu: { group: 'administration', icon: 'devices', label: 'assets.title' },
  },
  {
    name: 'TeamAssets',
    path: 'equipment/team',
    need: 'assets.oversee',
    parents: ['MyAssets'],
  },
  { name: 'NewAsset', path: 'equipment/new', need: 'assets.edit' },
  { name: 'Asset', path: 'equipment/:id', need: 'assets.read', parents: ['Assets', 'MyAssets'] },
  { name: 'EditAsset', path: 'equipment/:id/edit', need: 'assets.edit' },
];
