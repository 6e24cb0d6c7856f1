module.exports = require('../createMetroConfig')(__dirname, './global.css');
