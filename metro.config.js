/* eslint-env node */
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {createProxyMiddleware} = require('http-proxy-middleware');
const tsx = require('tsx/cjs/api');

const {DEV_API_PROXY, resolveBuildSettings} = tsx.require(
  './scripts/build-settings.ts',
  __filename,
);

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

// One snapshot feeds both the cache key and the transform workers, so a cached
// module cannot hold other settings. The variant is known only to the workers.
const settingsByVariant = JSON.stringify({
  debug: resolveBuildSettings('debug', __dirname, process.env),
  release: resolveBuildSettings('release', __dirname, process.env),
});
process.env.HONULOG_SETTINGS_BY_VARIANT = settingsByVariant;

/** Any simulator or phone that loads its bundle from Metro can reach the API through it. */
function addApiProxy(metroMiddleware) {
  const proxyMiddleware = createProxyMiddleware({
    target: DEV_API_PROXY.target,
    pathFilter: `${DEV_API_PROXY.path}/`,
    pathRewrite: {[`^${DEV_API_PROXY.path}`]: ''},
  });
  return (request, response, next) =>
    proxyMiddleware(request, response, () =>
      metroMiddleware(request, response, next),
    );
}

module.exports = mergeConfig(defaultConfig, {
  cacheVersion: settingsByVariant,
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
  server: {enhanceMiddleware: addApiProxy},
  transformer: {babelTransformerPath: require.resolve('./metro.transformer')},
});
