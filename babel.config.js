// Used by Jest. Metro applies the same preset by default, and the compiler through the app config.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [{ test: './apps/mobile/src', plugins: ['babel-plugin-react-compiler'] }],
};
