// Before the browser tests, brings the web build up to date.
const { buildWeb } = require('../../../scripts/buildWeb');

module.exports = buildWeb;
