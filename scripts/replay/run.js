// Runs a script through `npm run replay`, and reads back the pictures that it exported.
const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { readPixels } = require('../../tests/support/pixels');

const REPLAY = path.join(__dirname, 'index.js');

/** Gives the result of each step in `steps`, and `picture(file)` for the pixels of an exported PNG. */
async function replay(script, { nodeFlags = '' } = {}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'replay-'));
  try {
    const scriptFile = path.join(folder, 'script.json');
    await fs.writeFile(scriptFile, JSON.stringify(script));
    const { stdout } = await promisify(execFile)(process.execPath, [REPLAY, scriptFile], {
      env: { ...process.env, REPLAY_NODE_FLAGS: nodeFlags },
      maxBuffer: Infinity,
    });
    const files = new Map();
    for (const name of await fs.readdir(folder)) {
      if (name.endsWith('.png')) files.set(name, await fs.readFile(path.join(folder, name)));
    }
    return { ...JSON.parse(stdout), picture: (name) => readPixels(files.get(name)) };
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}

module.exports = { replay };
