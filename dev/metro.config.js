const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');
const productionConfig = require('../metro.config');

const { addPreviewRoutes } = tsx.require(
  './server/previewRoutes.ts',
  require.resolve('./metro.config.js'),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// Browser tests write here, which would otherwise trigger a refresh.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);
config.server.enhanceMiddleware = addPreviewRoutes;

module.exports = config;
