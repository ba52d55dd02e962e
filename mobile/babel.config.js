module.exports = {
  presets: ['babel-preset-expo'],
  // Brings in only the Paper components that are used.
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['dynamic-import-node'] },
  },
};
