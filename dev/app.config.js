// Browsers and Expo Go run this project, so it leaves out what only a native build reads.
const { name, slug, scheme, orientation, userInterfaceStyle, web } =
  require('../app/app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  web: { ...web, favicon: `../app/${web.favicon}` },
};
