// The real backend on a free port, with its data in a temporary folder.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { startServer } = require('../../backend/server');
const { WEB_DIR } = require('../../scripts/support/project');

/** Resolves to what `startServer` gives, plus `dataDir`. Closing it removes the data. */
async function startTestServer(settings) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-data-'));
  const server = await startServer({
    port: 0,
    host: '127.0.0.1',
    databaseUrl: null,
    dataDir,
    webDir: WEB_DIR,
    logger: false,
    scryptCost: 1024,
    ...settings,
  });
  async function close() {
    await server.close();
    fs.rmSync(dataDir, { recursive: true, force: true });
  }
  return { ...server, dataDir, close };
}

module.exports = { startTestServer };
