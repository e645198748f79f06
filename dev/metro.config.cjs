const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Without the repository root in watchFolders, Metro ignores edits to src/ and domain/.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
