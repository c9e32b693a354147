/** Imports an audio file as its path, which the fake track storage reads and the fake player reports. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
