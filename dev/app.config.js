import shipped from '../app.json';

const { name, slug, version, platforms, userInterfaceStyle } = shipped.expo;

export default {
  name,
  slug,
  version,
  platforms,
  userInterfaceStyle,
  web: { favicon: '../assets/favicon.png' },
};
