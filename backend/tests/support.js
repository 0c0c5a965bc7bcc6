// A real server for a test file, with a clock to move, and people who call it over HTTP.
const { randomUUID: newId } = require('node:crypto');
const pino = require('pino');
const sharp = require('sharp');
const { startServer } = require('../server');
const { makeStorage } = require('./storage');

const PASSWORD = 'correct horse';
const HOUR_MS = 60 * 60_000;

const picture = (width = 16, height = 16) =>
  sharp({ create: { width, height, channels: 3, background: '#cc3333' } }).png();

/** Gives `call(method, path, body)`, which answers `{ status, body, code }`. */
const callerFor = (url, token) => async (method, path, body) => {
  const answer = await fetch(url + path, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await answer.arrayBuffer());
  const json = answer.headers.get('content-type')?.includes('json') && JSON.parse(bytes);
  return { status: answer.status, body: json || bytes, code: json?.error?.code };
};

const saveOf = (fields) => ({
  baseRevision: 0,
  saveId: newId(),
  width: 512,
  height: 512,
  layers: [],
  ...fields,
});

async function signUp(url, now = Date.now) {
  const email = `${newId()}@example.com`;
  const { body } = await callerFor(url)('POST', '/auth/signin', { email, password: PASSWORD });
  const call = callerFor(url, body.token);
  const ok = async (...request) => {
    const answer = await call(...request);
    if (answer.status >= 300) throw new Error(`${request[1]}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  const upload = async (bytes) =>
    (await ok('PUT', `/media/${newId()}`, bytes ?? (await picture().toBuffer()))).key;
  const create = (path, fields) => ok('POST', path, { id: newId(), ...fields });
  const id = body.user.id;
  return {
    ...body,
    id,
    email,
    call,
    ok,
    upload,
    create,
    status: async (path) => (await call('GET', path)).status,
    ids: async (path) => (await ok('GET', path)).items.map((item) => item.id),
    publish: async (fields) =>
      create('/drawings', {
        title: 'Cat',
        visibility: 'public',
        imageKey: await upload(),
        ...fields,
      }),
    challenge: (fields) =>
      create('/challenges', {
        type: 'free',
        title: 'Draw',
        endsAt: new Date(now() + HOUR_MS),
        ...fields,
      }),
    async befriend(other) {
      await ok('POST', `/friends/${other.id}`);
      await other.ok('POST', `/friends/${id}/accept`);
    },
    /** Saves a new draft, and gives its path. */
    async draft(fields, collaborators = []) {
      const path = `/drafts/${newId()}`;
      await ok('PUT', path, saveOf(fields));
      for (const other of collaborators) await ok('PUT', `${path}/collaborators/${other.id}`);
      return path;
    },
  };
}

/** Starts a server for the file's tests, and fails any test during which it logs a fault. */
function withServer(options) {
  const site = { aheadMs: 0, log: [] };
  const now = () => Date.now() + site.aheadMs;
  const logger = pino({}, { write: (line) => site.log.push(line) });
  beforeAll(async () => {
    site.storage = await makeStorage();
    const settings = { port: 0, host: '127.0.0.1', scryptCost: 16, ...site.storage.settings };
    Object.assign(site, await startServer({ ...settings, now, logger, ...options }));
    site.nobody = callerFor(site.url);
  });
  afterEach(() => {
    site.aheadMs = 0;
    expect(site.log.splice(0).filter((line) => line.includes('"fault"'))).toEqual([]);
  });
  afterAll(() => site.close().then(site.storage.remove));
  site.people = (count) => Promise.all(Array.from({ length: count }, () => signUp(site.url, now)));
  site.promote = ({ id }) => site.context.db('users').where({ id }).update({ isModerator: true });
  return site;
}

module.exports = { HOUR_MS, PASSWORD, callerFor, newId, picture, saveOf, signUp, withServer };
