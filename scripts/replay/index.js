// `npm run replay -- SCRIPT.json`: bundles the app's own store and engine, and runs the script on them.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { bundleForNode } = require('./bundle');

const [scriptFile] = process.argv.slice(2);
if (!scriptFile) {
  console.error('Usage: npm run -s replay -- SCRIPT.json');
  process.exit(2);
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-replay-'));
try {
  const program = bundleForNode(path.join(__dirname, 'app/main.js'), folder);
  const flags = (process.env.REPLAY_NODE_FLAGS ?? '').split(/\s+/).filter(Boolean);
  // npm runs scripts from the project's folder, and says where the user was.
  const from = process.env.npm_lifecycle_event === 'replay' ? process.env.INIT_CWD : '.';
  const parameters = [path.resolve(from, scriptFile), folder];
  const run = spawnSync(process.execPath, [...flags, program, ...parameters], { stdio: 'inherit' });
  process.exitCode = run.status ?? 1;
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
