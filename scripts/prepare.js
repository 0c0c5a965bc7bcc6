// npm's `prepare` step: a package that is packed or installed elsewhere carries the built web app.
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/install');
const { ROOT, runScript } = require('./support/project');

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isFromGit = Boolean(env._PACOTE_NO_PREPARE_);

// npm also runs this step whenever a checkout installs its own packages, which needs no build.
const isSettingUpCheckout =
  env.npm_command !== 'pack' && !isGlobal && env.npm_config_local_prefix === ROOT;

runScript(async () => {
  if (isSettingUpCheckout) return;
  // npm would link the command to its temporary clone, and then delete that clone.
  if (isGlobal && isFromGit) {
    throw new Error(
      'npm cannot build a global package straight from git. ' +
        'Run `npm pack GIT_URL`, then `npm install -g` on the file that it makes.',
    );
  }
  ensureInstalled();
  await buildWeb();
});
