module.exports = require('../metro.shared').metroConfigFor(__dirname);
