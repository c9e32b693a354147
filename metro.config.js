const { getDefaultConfig } = require('expo/metro-config');
const { addSvgSupport } = require('./scripts/addSvgSupport');

module.exports = addSvgSupport(getDefaultConfig(__dirname));
