const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../app/metro.config');

const config = getDefaultConfig(__dirname);

// The browser tests and the benchmark run this project's export, so it is minified like a release.
config.transformer.minifierConfig = appConfig.transformer.minifierConfig;

module.exports = config;
