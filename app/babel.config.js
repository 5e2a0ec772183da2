module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no import(), by which areas, the calendar and the ports are loaded.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
