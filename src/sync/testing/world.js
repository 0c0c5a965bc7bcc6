// A real server in a process of its own, and the devices that a test points at it.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { spawnServer } from '../../../backend/tests/serverProcess';
import { createDevice } from './device';

const PASSWORD = 'a long enough password';

/** Call at the top of a test file. The server lasts for the file, and each device for its test. */
export function setUpWorld() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-world-'));
  const dataDir = path.join(folder, 'server');
  const devices = [];
  let server;

  const world = {
    startServer: async () => (server = await spawnServer({ DATA_DIR: dataDir })),
    killServer: () => server.close('SIGKILL'),

    /** Resolves to a function that puts the server back as it is now. */
    async backUp() {
      const backup = path.join(folder, 'backup');
      async function copy(from, to) {
        await server.close();
        fs.rmSync(to, { recursive: true, force: true });
        fs.cpSync(from, to, { recursive: true });
        await world.startServer();
      }
      await copy(dataDir, backup);
      return () => copy(backup, dataDir);
    },

    /** A new account, with `call(method, url, data)` to use the API behind the app's back. */
    async newArtist() {
      const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
      const { token, user } = (await axios.post(`${server.url}/auth/signin`, credentials)).data;
      const headers = { Authorization: `Bearer ${token}` };
      const call = async (method, url, data) =>
        (await axios({ method, url: server.url + url, data, headers })).data;
      return { ...user, credentials, call };
    },

    async befriend(one, other) {
      await one.call('post', `/friends/${other.id}`);
      await other.call('post', `/friends/${one.id}/accept`);
    },

    /** A launched app with an empty disk, signed in if an artist is given. */
    async newDevice(artist) {
      const device = await createDevice(path.join(folder, randomUUID()), () => server.url);
      devices.push(device);
      if (artist) await device.signIn(artist);
      return device;
    },
  };

  beforeAll(world.startServer);
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.dispose())));
  afterAll(async () => {
    await server.close();
    fs.rmSync(folder, { recursive: true, force: true });
  });
  return world;
}
