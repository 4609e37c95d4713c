module.exports = require('./describeBundler.cjs')(__dirname);
