module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'test-results/'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**'],
      env: { node: true },
    },
    {
      files: ['dev/browser/**', 'test/e2e/**', 'bench/**'],
      env: { browser: true },
    },
    {
      files: ['src/**', 'native/**'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
  ],
};
