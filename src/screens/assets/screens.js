export { EditAssetScreen, NewAssetScreen } from './AssetForm.js';
export { AssetScreen } from './AssetScreen.js';
export { AssetsScreen, AssetsScreen as TeamAssetsScreen, MyAssetsScreen } from './AssetsScreen.js';
