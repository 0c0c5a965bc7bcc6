// npm's `prepare` step: a package that is packed or installed elsewhere carries the built web app.
const fs = require('node:fs');
const path = require('node:path');
const { name } = require('../package.json');
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/install');
const { ROOT, runScript } = require('./support/project');

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
// npm runs this step when it sets up a checkout or its own clone of a git URL, which needs no build.
const isSettingUp = env.npm_command !== 'pack' && !isGlobal && env.npm_config_local_prefix === ROOT;
const isSettingUpGlobalClone = isGlobal && Boolean(env._PACOTE_NO_PREPARE_);

/**
 * `npm install -g GIT_URL` sets up its clone with an `npm install` that inherits -g, and so replaces
 * the package's new folder with a link to a clone that is about to be deleted. This puts it back.
 * No dependency is lost with the folder, because npm unpacks a package that has `bundleDependencies`
 * before any of them. That is the only reason why package.json bundles one.
 */
function restoreGlobalFolder() {
  const library = process.platform === 'win32' ? '' : 'lib';
  const folder = path.join(env.npm_config_global_prefix, library, 'node_modules', name);
  if (!fs.lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  fs.unlinkSync(folder);
  fs.mkdirSync(folder);
}

runScript(async () => {
  if (isSettingUpGlobalClone) {
    restoreGlobalFolder();
  } else if (!isSettingUp) {
    ensureInstalled();
    await buildWeb();
  }
});
