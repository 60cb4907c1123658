import { fileURLToPath } from 'node:url';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url)).slice(
  0,
  -1,
);
export const BROWSER_ENTRY = 'dev/browser/index';

/** The phone's bundler, with react-native-web drawing the screens. Nothing else resolves differently. */
export const webConfig = mergeConfig(getDefaultConfig(ROOT), {
  watchFolders: [ROOT],
  reporter: {
    update: ({ type, error }) =>
      type === 'bundling_error' && console.error(error.message),
  },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // By name, not by path, so that checkouts share Metro's cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
