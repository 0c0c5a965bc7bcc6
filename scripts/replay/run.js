// Runs a script through `npm run replay`, and reads back the pictures that it exported.
const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { readPixels } = require('../../tests/support/pixels');

const REPLAY = path.join(__dirname, 'index.js');

/**
 * Gives the result of each step in `steps`, `file(name)` for the bytes of an export, and
 * `picture(name)` for the pixels of a PNG. `inputs` maps names to files to put beside the script.
 */
async function replay(script, { nodeFlags = '', inputs = {} } = {}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'replay-'));
  try {
    const scriptFile = path.join(folder, 'script.json');
    await fs.writeFile(scriptFile, JSON.stringify(script));
    for (const [name, bytes] of Object.entries(inputs)) {
      await fs.writeFile(path.join(folder, name), await bytes);
    }
    const { stdout } = await promisify(execFile)(process.execPath, [REPLAY, scriptFile], {
      env: { ...process.env, REPLAY_NODE_FLAGS: nodeFlags },
      maxBuffer: Infinity,
    });
    const files = new Map();
    for (const name of await fs.readdir(folder)) {
      if (/\.(png|ora)$/.test(name)) files.set(name, await fs.readFile(path.join(folder, name)));
    }
    const file = (name) => files.get(name);
    return { ...JSON.parse(stdout), file, picture: (name) => readPixels(file(name)) };
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}

module.exports = { replay };
