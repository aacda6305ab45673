const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet has a build for Node and one for browsers. Without this, a phone is given Node's.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

// A module runs when it is first used, so that Home does not wait for the editors' code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
