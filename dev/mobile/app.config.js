const appConfig = require('../../mobile/app.json');

// The app's config, with its asset paths made relative to this directory.
module.exports = JSON.parse(
  JSON.stringify(appConfig).replaceAll('"./assets/', '"../../mobile/assets/'),
);
