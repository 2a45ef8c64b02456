const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

// Plugins and native settings matter only to a native build, which starts from the root.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
};
