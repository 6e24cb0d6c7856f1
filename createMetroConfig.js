const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** Both paths are relative to the working directory, which is always the repository root. */
module.exports = function createMetroConfig(projectRoot, cssEntryFile) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Inline requires evaluate a module on first use, which keeps it out of the launch time.
  // Babel's import transform emits about 280 kB less bytecode than Expo's own.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return withUniwindConfig(config, { cssEntryFile, dtsFile: './src/uniwind-types.d.ts' });
};
