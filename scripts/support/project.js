// Where the project is, and how its scripts run other programs.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const WEB_DIR = path.join(ROOT, 'dist');

// Expo's command line works without an account or a network this way.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Progress goes to standard error, which leaves standard output to the command's result. */
const say = (message) => process.stderr.write(`${message}\n`);

/** Runs a program in the project's folder, and throws if it fails. */
function runProgram(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`This command failed: ${[program, ...args].join(' ')}`);
}

/** The file behind the command that an installed package has under its own name. */
function commandFile(name) {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = require(path.join(folder, 'package.json'));
  return path.join(folder, bin[name] ?? bin);
}

const runTool = (name, args, options) =>
  runProgram(process.execPath, [commandFile(name), ...args], options);

/** Runs a script's work, and ends with the message alone if it fails. */
async function runScript(work) {
  try {
    await work();
  } catch (error) {
    say(error.message);
    process.exit(1);
  }
}

module.exports = { ROOT, WEB_DIR, EXPO_ENV, say, runProgram, commandFile, runTool, runScript };
