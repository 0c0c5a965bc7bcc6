// `npm start`: installs and builds what is missing, then serves the app for a browser.
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/install');
const { runScript } = require('./support/project');

runScript(async () => {
  ensureInstalled();
  await buildWeb();
  await require('./support/serveApp').serveApp();
});
