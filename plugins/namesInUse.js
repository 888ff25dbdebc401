const { parseSync, traverse } = require("@babel/core");

const nameOf = (node) => node.name ?? node.value;

/**
 * The values that a TypeScript file takes from `library`. It throws where they can't be listed, as when
 * the whole namespace is passed on, since a name that is missed would be undefined in a release build.
 */
module.exports = function namesInUse(library, source, filename) {
  const names = new Set();
  const refuse = ({ node }) => {
    throw new Error(
      `${filename}:${node.loc.start.line} uses "${library}" as a whole. Name each part that it needs.`,
    );
  };
  const isType = (node) => [node.importKind, node.exportKind].includes("type");

  function addUsesOfNamespace(specifier) {
    const { referencePaths } = specifier.scope.getBinding(
      specifier.node.local.name,
    );
    for (const use of referencePaths) {
      if (use.parentPath.isTSQualifiedName()) continue;
      if (!use.parentPath.isMemberExpression({ computed: false })) refuse(use);
      names.add(use.parent.property.name);
    }
  }

  const tree = parseSync(source, {
    filename,
    configFile: false,
    parserOpts: {
      plugins: ["typescript", ...(filename.endsWith("x") ? ["jsx"] : [])],
    },
  });
  traverse(tree, {
    StringLiteral({ node, parentPath: statement }) {
      if (node.value !== library || isType(statement.node)) return;
      if (statement.isTSImportType()) return;
      if (!statement.node.specifiers) refuse(statement);
      for (const specifier of statement.get("specifiers")) {
        if (isType(specifier.node)) continue;
        if (specifier.isImportNamespaceSpecifier())
          addUsesOfNamespace(specifier);
        else if (specifier.isImportSpecifier())
          names.add(nameOf(specifier.node.imported));
        else if (specifier.isExportSpecifier())
          names.add(nameOf(specifier.node.local));
        else refuse(specifier);
      }
    },
  });
  return [...names];
};
