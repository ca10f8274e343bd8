const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Terser parenthesises each module's function, so a browser compiles it while it parses the script.
// Otherwise every module is parsed a second time, on the main thread, when it is first required.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
