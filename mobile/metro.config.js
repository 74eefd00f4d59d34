const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project root is the working directory, because dev/mobile re-exports this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve('./theme/global.css'),
  inlineRem: 16,
});
