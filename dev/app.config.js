const path = require('node:path');

const appConfig = require('../app.config');

// This project root only serves the dev entry. Native builds use the repository's configuration.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', favicon: path.join('..', appConfig.icon) },
};
