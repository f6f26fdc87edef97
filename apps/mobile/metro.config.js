const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const HOISTED_IMAGE_URL = /^\/node_modules\/.+\.png/;

// Images of hoisted packages get URLs like /assets/../../node_modules/x.png, which HTTP clients
// normalize to a path outside Metro's asset route.
function rewriteRequestUrl(url) {
  return HOISTED_IMAGE_URL.test(url)
    ? `/assets/?unstable_path=${encodeURIComponent(`../..${url}`)}`
    : url;
}

// A debug build loads from Metro only if /status answers. `npm run dev` starts Metro without
// `react-native start`, which provides that route but also downloads DevTools.
function addStatusRoute(metroMiddleware) {
  return (request, response, next) => {
    if (request.url !== '/status') {
      metroMiddleware(request, response, next);
      return;
    }
    response.setHeader('X-React-Native-Project-Root', encodeURI(__dirname));
    response.end('packager-status:running');
  };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(__dirname, '../../node_modules')],
  server: { rewriteRequestUrl, enhanceMiddleware: addStatusRoute },
});
