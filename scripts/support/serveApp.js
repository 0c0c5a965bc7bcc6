// Runs the backend with the built web app on it, until it is told to stop.
const { runUntilStopped, startServer } = require('../../backend/server');
const { WEB_DIR } = require('./project');

const serveApp = () => runUntilStopped('Social Drawing', () => startServer({ webDir: WEB_DIR }));

module.exports = { serveApp };
