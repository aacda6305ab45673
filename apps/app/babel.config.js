const icons = require('@mdi/js');

/** Metro keeps unused exports, and @mdi/js has 7,000 icons. This puts in only those that are imported. */
const inlineIcons = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ local, imported }) =>
        types.variableDeclarator(types.identifier(local.name), types.stringLiteral(icons[imported.name])),
      );
      for (const { local } of path.node.specifiers) path.scope.removeBinding(local.name);
      const [declaration] = path.replaceWith(types.variableDeclaration('const', constants));
      path.scope.registerDeclaration(declaration);
    },
  },
});

module.exports = (api) => {
  // Jest cannot run import() as it is.
  const forTests = api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [];
  return { presets: ['babel-preset-expo'], plugins: [inlineIcons, ...forTests] };
};
