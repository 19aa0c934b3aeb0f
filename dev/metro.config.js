const { cpSync } = require('node:fs');
const path = require('node:path');

// LiteRT fetches its WebAssembly runtime by URL, and Expo serves and exports the public directory.
cpSync(
  path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'),
  path.join(__dirname, 'public/litert'),
  { recursive: true },
);

module.exports = require('../metro.shared').metroConfigFor(__dirname);
