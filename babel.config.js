module.exports = {
  presets: ['babel-preset-expo'],
  // Marks each module with an assignment instead of Object.defineProperty, which is less bytecode.
  assumptions: { enumerableModuleMeta: true },
};
