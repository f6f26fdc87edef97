const { mergeConfig } = require('@react-native/metro-config');

const baseConfig = require('../metro.config');
const { createPreviewMiddleware } = require('./preview/middleware');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: createPreviewMiddleware },
});
