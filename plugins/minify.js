const minify = require("metro-minify-terser");

const LETTERS = "etnrosialcudfpmhgybvwxkjqzETNROSIALCUDFPMHGYBVWXKJQZ_$";

/** e, t, n … $, ee, te … */
function shortName(index) {
  const rest = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (rest ? shortName(rest - 1) : "");
}

/** Metro minifies each module alone, and Terser picks other letters for each. With the same ones, a bundle compresses better. */
module.exports = ({ config, ...module }) =>
  minify({
    ...module,
    config: {
      ...config,
      mangle: { ...config.mangle, nth_identifier: { get: shortName } },
    },
  });
