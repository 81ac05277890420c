module.exports = {
  presets: ['babel-preset-expo'],
  // Assigns `__esModule` instead of calling Object.defineProperty, which shrinks every module.
  assumptions: { enumerableModuleMeta: true },
};
