// npm's `prepare` step: a package that is packed or installed elsewhere carries the built web app.
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/install');
const { ROOT, runScript } = require('./support/project');

const {
  npm_command: command,
  npm_config_global: isGlobal,
  npm_config_local_prefix: project,
} = process.env;

// npm also runs this step whenever a checkout installs its own packages, which needs no build.
const isSettingUpCheckout = command !== 'pack' && isGlobal !== 'true' && project === ROOT;

if (!isSettingUpCheckout) {
  runScript(async () => {
    ensureInstalled();
    await buildWeb();
  });
}
