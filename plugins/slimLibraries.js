const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const { buildSync } = require("esbuild");

const namedImports = (library) =>
  new RegExp(`\\w+(?=[\\w\\s,]*\\} from "${library}")`, "g");

/** Libraries that only `src` imports, and how to find the names that it takes from each. */
const NAMES_IN_USE = {
  // A name before "<" is a type.
  "zod/mini": /(?<=\bz\s*\.)\w+\b(?!<)/g,
  "@reduxjs/toolkit": namedImports("@reduxjs/toolkit"),
  "react-redux": namedImports("react-redux"),
  "redux-persist": namedImports("redux-persist"),
};

/** Metro keeps all that a module exports. This bundles only the parts that `src` names, and returns each library's file. */
module.exports = function slimLibraries(root) {
  const source = readdirSync(join(root, "src"), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes("__tests__"))
    .map((name) => readFileSync(join(root, "src", name), "utf8"))
    .join("\n");

  return new Map(
    Object.entries(NAMES_IN_USE).map(([library, pattern]) => {
      const named = new Set(source.match(pattern));
      const used = Object.keys(require(library)).filter((name) =>
        named.has(name),
      );
      const outfile = join(root, "node_modules/.cache/slim", `${library}.js`);
      buildSync({
        stdin: {
          contents: `export { ${used} } from "${library}";`,
          resolveDir: root,
        },
        outfile,
        bundle: true,
        format: "cjs",
        external: ["react", "use-sync-external-store"],
        define: { "process.env.NODE_ENV": '"production"' },
        minifySyntax: true,
      });
      return [library, outfile];
    }),
  );
};
