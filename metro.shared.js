const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config for an Expo root in this repository: the release, dev/ or the benchmark's bare screen. */
exports.metroConfigFor = (root) => {
  const config = getDefaultConfig(root);
  config.watchFolders = [__dirname];
  // Inline requires load a module on first use, which shortens the cold start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
