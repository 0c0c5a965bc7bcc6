// Installs what is missing, then runs a file as the main module: run.js FILE [ARGUMENTS].
const { runMain } = require('node:module');
const path = require('node:path');
const { ensureInstalled } = require('./support/install');
const { ROOT, runScript } = require('./support/project');

const file = process.argv[2];

// A server that was installed without the development tools is complete as it is.
runScript(() => ensureInstalled({ needsDevTools: !file.startsWith('backend/') }));

process.argv.splice(1, 2, path.join(ROOT, file));
runMain();
