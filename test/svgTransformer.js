const path = require('node:path');

/** Imports an SVG file as a host component named after the file, so a test can tell drawings apart. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
