module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, by which screens, sheets and toasts load.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
