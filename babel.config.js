module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { root: ['.'], extensions: ['.ts', '.tsx', '.json'] }]],
};
