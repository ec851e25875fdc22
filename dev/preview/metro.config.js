const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const mobileDirectory = path.join(__dirname, '../../mobile');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(mobileDirectory, 'src/global.css'),
  configPath: path.join(mobileDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
