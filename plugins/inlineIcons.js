const icons = require("@mdi/js");

/** Babel plugin: replaces each import from `@mdi/js` with its path, so the other 7,000 icons aren't bundled. */
module.exports = function inlineIcons({ types }) {
  return {
    visitor: {
      Program(program) {
        for (const statement of program.get("body")) {
          if (
            !statement.isImportDeclaration() ||
            statement.node.source.value !== "@mdi/js"
          )
            continue;
          for (const { imported, local } of statement.node.specifiers) {
            for (const use of program.scope.getBinding(local.name)
              .referencePaths) {
              use.replaceWith(types.stringLiteral(icons[imported.name]));
            }
          }
          statement.remove();
        }
      },
    },
  };
};
