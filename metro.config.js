const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Metro's cache would otherwise outlive a change of Babel's options.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: {
    // This file, meant for old bundlers, hides its package's `exports` from Metro, which then
    // takes the CommonJS build and with it a second copy of react-hook-form.
    blockList: [
      defaults.resolver.blockList,
      /@hookform.resolvers.zod.package\.json$/,
    ].flat(),
  },
});
