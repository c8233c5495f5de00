/** Babel plugin that rewrites `import(x)` to `require(x)`. Metro handles `import()`, but Jest's CommonJS runtime rejects it. */
module.exports = function transformDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath: callPath }) {
        const [source] = callPath.node.arguments;
        callPath.replaceWith(template.expression.ast`Promise.resolve().then(() => {
          const loadedModule = require(${source});
          return loadedModule.__esModule ? loadedModule : { ...loadedModule, default: loadedModule };
        })`);
      },
    },
  };
};
