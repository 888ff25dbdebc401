const { basename } = require("node:path");

/** Jest transform: a bundled sound stands for itself by its file name. */
module.exports = {
  process: (_text, path) => ({
    code: `module.exports = ${JSON.stringify(basename(path))};`,
  }),
};
