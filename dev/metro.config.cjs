const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const here = path.dirname(module.filename);

// Without the repository's root among the watched folders, edits to src/ are silently missed.
module.exports = { ...getDefaultConfig(here), watchFolders: [path.dirname(here)] };
