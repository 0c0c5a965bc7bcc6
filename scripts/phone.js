// `npm run phone`: starts the backend and Expo for a phone on the same network. Arguments go to Expo.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { ensureInstalled } = require('./support/install');
const { EXPO_ENV, ROOT, commandFile, runScript, say } = require('./support/project');

runScript(async () => {
  ensureInstalled();
  const { startServer } = require('../backend/server');
  // The log of each request would scroll Expo's QR code away.
  const server = await startServer({
    host: process.env.HOST || '0.0.0.0',
    logLevel: process.env.LOG_LEVEL || 'warn',
  });
  const { port } = new URL(server.url);
  say(`The server is on port ${port}. Scan the code below with a phone that has Expo Go.`);

  // The app finds the server from Expo's own address and this port.
  const expo = spawn(process.execPath, [commandFile('expo'), 'start', ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...EXPO_ENV, ...process.env, PORT: port },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
});
