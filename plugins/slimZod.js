const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const { buildSync } = require("esbuild");

/** Metro keeps all that a module exports. This bundles only the parts of zod that `src` names, and returns the file. */
module.exports = function slimZod(root) {
  const source = readdirSync(join(root, "src"), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(join(root, "src", name), "utf8"))
    .join("\n");
  const named = new Set(source.match(/(?<=\bz\s*\.)\w+/g));
  const used = Object.keys(require("zod/mini")).filter((name) =>
    named.has(name),
  );
  const outfile = join(root, "node_modules/.cache/zod-mini.js");
  buildSync({
    stdin: {
      contents: `export { ${used} } from "zod/mini";`,
      resolveDir: root,
    },
    outfile,
    bundle: true,
    format: "cjs",
  });
  return outfile;
};
