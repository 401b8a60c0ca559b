module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // clipper2-ts and zod use `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
