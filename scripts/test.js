// `npm test`: sets itself up and runs every check. With arguments, it passes them to Jest alone.
const os = require('node:os');
const { ensureChromium } = require('./support/chromium');
const { ensureInstalled } = require('./support/install');
const { EXPO_ENV, runScript, runTool, say } = require('./support/project');

const cores = os.availableParallelism();

const jest = (...args) => runTool('jest', args, { stdio: 'inherit' });

function exportPhoneBundles() {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const output = ['--output-dir', '.cache/phone-export'];
  runTool('expo', ['export', '-p', 'ios', '-p', 'android', ...output, ...bytecode], {
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
  });
}

const CHECKS = {
  Lint: () => runTool('eslint', ['.', '--max-warnings', '0']),
  Format: () => runTool('prettier', ['--check', '.']),
  'App, backend and replay tests': () =>
    jest(`--maxWorkers=${Math.min(cores, 4)}`, '--ignoreProjects', 'browser'),
  'iOS and Android bundles': exportPhoneBundles,
  // Each browser draws without a GPU, which keeps two cores busy.
  'Browser tests': () => jest(`--maxWorkers=${cores < 4 ? 1 : 2}`, '--selectProjects', 'browser'),
};

function runCheck([name, check]) {
  say(`\n=== ${name}`);
  const start = Date.now();
  let hasPassed = true;
  try {
    check();
  } catch (error) {
    say(error.message);
    hasPassed = false;
  }
  return { name, hasPassed, seconds: Math.round((Date.now() - start) / 1000) };
}

runScript(() => {
  ensureInstalled();
  ensureChromium();
  const jestArguments = process.argv.slice(2);
  if (jestArguments.length > 0) return jest(...jestArguments);

  const results = Object.entries(CHECKS).map(runCheck);
  say('');
  for (const { name, hasPassed, seconds } of results) {
    say(`${hasPassed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  }
  if (!results.every(({ hasPassed }) => hasPassed)) process.exitCode = 1;
});
