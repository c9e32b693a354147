const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const OUTPUT_DIRECTORY = 'targets/watch/Generated';
const PATTERNS_FILE = 'constants/builtInPatterns.json';
const SHARED_SWIFT_DIRECTORY = 'modules/watch-link/ios/Shared';

/** Copies the breath patterns and the transfer code that phone and watch share into the target. */
module.exports = function withWatchSharedFiles(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(projectRoot, OUTPUT_DIRECTORY);
      await fs.rm(outputDirectory, { recursive: true, force: true });
      await fs.cp(path.join(projectRoot, SHARED_SWIFT_DIRECTORY), outputDirectory, {
        recursive: true,
      });
      await fs.copyFile(
        path.join(projectRoot, PATTERNS_FILE),
        path.join(outputDirectory, path.basename(PATTERNS_FILE)),
      );
      return modConfig;
    },
  ]);
};
