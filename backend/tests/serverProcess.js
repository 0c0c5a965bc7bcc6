// Runs the server as `npm run server` does, in a process of its own on a free port.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

async function spawnServer(settings) {
  const env = { ...process.env, PORT: '0', HOST: '', DATABASE_URL: '', LOG_LEVEL: 'error' };
  const child = spawn(process.execPath, [path.join(__dirname, '../server.js')], {
    env: { ...env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(line)?.[0];
  if (!url) throw new Error('The server did not start');
  child.stdout.resume();
  /** Gives the exit code. */
  const close = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, close };
}

module.exports = { spawnServer };
