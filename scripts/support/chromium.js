// Finds a Chromium for the browser tests, and installs one if there is none.
const fs = require('node:fs');
const { runTool, say } = require('./project');
const { findProgram, installWithApt, isDebian, isRoot } = require('./system');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const findChromium = () =>
  [...NAMES.map(findProgram), require('playwright-core').chromium.executablePath()].find(
    (file) => file && fs.existsSync(file),
  );

function ensureChromium() {
  if (findChromium()) return;
  say('Installing Chromium for the browser tests.');
  // Ubuntu has apt too, but its package is a stub for a snap.
  if (isRoot() && isDebian()) return installWithApt('chromium');
  const systemLibraries = isRoot() ? ['--with-deps'] : [];
  runTool('playwright-core', ['install', '--no-shell', ...systemLibraries, 'chromium']);
}

module.exports = { ensureChromium, findChromium };
