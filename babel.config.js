const { devDependencies } = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Told the runtime's version, Babel shares its newer helpers instead of copying them into each module.
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
