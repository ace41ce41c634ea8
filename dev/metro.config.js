const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { require: requireTypeScript } = require("tsx/cjs/api");

const { DEFAULT_ADDRESSES } = requireTypeScript("../src/constants/addresses.ts", module.filename);
const relay = requireTypeScript("./relay.ts", module.filename).createRelay(DEFAULT_ADDRESSES.elevation);

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, "..")];
config.server.enhanceMiddleware = (bundler) => (request, response, next) =>
  relay(request, response, () => bundler(request, response, next));

module.exports = config;
