const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const WATCH_OUTPUT_DIRECTORY = 'targets/watch/Generated';
const WIDGET_OUTPUT_DIRECTORY = 'targets/widget/Generated';

async function replaceDirectory(sourceDirectory, outputDirectory) {
  await fs.rm(outputDirectory, { recursive: true, force: true });
  await fs.cp(sourceDirectory, outputDirectory, { recursive: true });
}

/** Copies the code and data that the app shares with the watch and the widget into their targets. */
module.exports = function withSharedTargetFiles(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const resolvePath = (...segments) => path.join(modConfig.modRequest.projectRoot, ...segments);
      await replaceDirectory(
        resolvePath('modules/today-widget/ios/Shared'),
        resolvePath(WIDGET_OUTPUT_DIRECTORY),
      );
      await replaceDirectory(
        resolvePath('modules/watch-link/ios/Shared'),
        resolvePath(WATCH_OUTPUT_DIRECTORY),
      );
      await fs.copyFile(
        resolvePath('constants/builtInPatterns.json'),
        resolvePath(WATCH_OUTPUT_DIRECTORY, 'builtInPatterns.json'),
      );
      return modConfig;
    },
  ]);
};
