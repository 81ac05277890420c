const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's defaults instead of Expo's, which compile a getter for every export and so exceed
// the bytecode limit. Inline requires also defer each module to its first use.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
