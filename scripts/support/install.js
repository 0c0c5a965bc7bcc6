// Installs the project's packages when they are missing, differ from the lock file or do not load.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { engines } = require('../../package.json');
const { ensureCompiler } = require('./compiler');
const { ROOT, runProgram, say } = require('./project');

function readPackages(lockFile) {
  const file = path.join(ROOT, lockFile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')).packages : {};
}

// npm writes its own list of what is installed only once an install has succeeded.
function isInstalled(needsDevTools) {
  const installed = readPackages('node_modules/.package-lock.json');
  return Object.entries(readPackages('package-lock.json')).every(
    ([folder, { version, dev, optional, devOptional }]) =>
      folder === '' ||
      optional ||
      devOptional ||
      (dev && !needsDevTools) ||
      installed[folder]?.version === version,
  );
}

function checkNodeVersion() {
  const oldest = engines.node.replace('>=', '');
  const [have, need] = [process.versions.node, oldest].map((version) =>
    version.split('.').reduce((number, part) => number * 1000 + Number(part), 0),
  );
  if (have < need) {
    throw new Error(`Social Drawing needs Node ${oldest} or later. This is ${process.version}.`);
  }
}

// It is the one package that is built for a single major version of Node.
const SQLITE = 'better-sqlite3';

// In another process, since this one could not load the rebuilt file after a failed try.
const doesSqliteLoad = () =>
  spawnSync(process.execPath, ['-e', `require('${SQLITE}')()`], { cwd: ROOT }).status === 0;

// The npm that runs this script passes its own settings on, such as silence or a global install.
const NPM_SETTINGS = [
  '--global=false',
  '--location=project',
  '--dry-run=false',
  '--loglevel=error',
];
const npm = (...args) =>
  runProgram('npm', [...args, ...NPM_SETTINGS], { shell: process.platform === 'win32' });

function ensureInstalled({ needsDevTools = true } = {}) {
  checkNodeVersion();
  if (!isInstalled(needsDevTools)) {
    ensureCompiler();
    say('Installing packages. This takes a few minutes, once.');
    npm('ci', '--include=dev', '--no-audit', '--no-fund');
  } else if (!doesSqliteLoad()) {
    ensureCompiler();
    say(`Rebuilding ${SQLITE} for Node ${process.versions.node}.`);
    npm('rebuild', SQLITE);
  }
}

module.exports = { ensureInstalled };
