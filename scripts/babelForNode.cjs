/** Runs the project's TypeScript as CommonJS, `import()` included, for jest and Playwright. */
module.exports = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};
