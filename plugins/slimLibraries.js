const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const { buildSync } = require("esbuild");

const namesInUse = require("./namesInUse");

const ROOT = join(__dirname, "..");

/** Libraries that only `src` imports. */
const SLIMMED = [
  "zod/mini",
  "@reduxjs/toolkit",
  "react-redux",
  "redux-persist",
];

function bundle(library) {
  const names = readdirSync(join(ROOT, "src"), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes("__tests__"))
    .flatMap((name) => {
      const source = readFileSync(join(ROOT, "src", name), "utf8");
      return source.includes(library)
        ? namesInUse(library, source, join("src", name))
        : [];
    });
  const outfile = join(ROOT, "node_modules/.cache/slim", `${library}.js`);
  buildSync({
    stdin: {
      contents: `export { ${[...new Set(names)].sort()} } from "${library}";`,
      resolveDir: ROOT,
    },
    outfile,
    bundle: true,
    format: "cjs",
    external: ["react", "use-sync-external-store"],
    define: { "process.env.NODE_ENV": '"production"' },
    minifySyntax: true,
  });
  return outfile;
}

/** Metro keeps all that a module exports. This gives each library a file with only the parts that `src` names. */
module.exports = function slimLibraries() {
  return new Map(SLIMMED.map((library) => [library, bundle(library)]));
};
