module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoises components and hooks. It needs the original source, so it runs first.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
