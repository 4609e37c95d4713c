module.exports = require('@fole/app/describeBundler.cjs')(__dirname);
