const { name, slug, scheme, version, platforms, orientation } = require('../app.config');

/**
 * The project that `npm run dev` serves. Native builds use the configuration at the repository root.
 *
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  platforms: [...platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
