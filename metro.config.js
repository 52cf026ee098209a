const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The `main` field of zod/mini is CommonJS, which would bundle a second copy of zod's core. */
function resolveRequest(context, moduleName, platform) {
  const mainFields = moduleName === 'zod/mini' ? ['module'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
