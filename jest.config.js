const typescript = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

/** Rules, storage, sync and the server: plain TypeScript under Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,backend,mobile}/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['babel-jest', typescript] },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

module.exports = { projects: [node] };
