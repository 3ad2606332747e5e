const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

module.exports = { ROOT_DIRECTORY };
