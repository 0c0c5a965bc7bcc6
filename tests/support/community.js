// Fills a real server with artists and their work through its API, so that tests can start there.
const { randomUUID } = require('node:crypto');
const axios = require('axios');
const sharp = require('sharp');
const { PASSWORD } = require('./accounts');

const DAY_MS = 24 * 60 * 60 * 1000;

/** A PNG of one colour with a white disc in its middle. */
function pictureOf(colour, width = 600, height = 400) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${colour}"/>
    <circle cx="50%" cy="50%" r="${Math.min(width, height) / 8}" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Signs up a new artist. A `name` gets a suffix, since tests in one file share a server. */
async function newArtist(server, name = 'Artist') {
  const email = `${randomUUID()}@example.com`;
  const http = axios.create({ baseURL: server.url });
  const { token, user } = (await http.post('/auth/signin', { email, password: PASSWORD })).data;
  http.defaults.headers.Authorization = `Bearer ${token}`;

  const call = async (method, url, data, config) =>
    (await http.request({ method, url, data, ...config })).data;
  const create = (url, fields) => call('post', url, { id: randomUUID(), ...fields });
  const upload = async (bytes) => (await call('put', `/media/${randomUUID()}`, bytes)).key;
  const { displayName } = await call('patch', '/me', {
    displayName: `${name} ${user.id.slice(0, 4)}`,
  });

  const artist = {
    id: user.id,
    displayName,
    email,
    password: PASSWORD,
    call,
    create,
    upload,
    get: (url) => call('get', url),
    statusOf: async (url) => (await http.get(url, { validateStatus: null })).status,
    download: (key) => call('get', `/media/${key}`, undefined, { responseType: 'arraybuffer' }),
    follow: (other) => call('put', `/users/${other.id}/follow`),
    async befriend(other) {
      await call('post', `/friends/${other.id}`);
      await other.call('post', `/friends/${user.id}/accept`);
    },
    publish: async ({ colour = '#3366cc', ...fields } = {}) =>
      create('/drawings', {
        title: 'Harbour',
        tags: [],
        visibility: 'public',
        imageKey: fields.imageKey ?? (await upload(await pictureOf(colour))),
        ...fields,
      }),
    startChallenge: (fields) =>
      create('/challenges', {
        type: 'free',
        title: `Challenge by ${displayName}`,
        endsAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
        ...fields,
      }),
    startThread: (fields) =>
      create('/threads', { title: `Thread by ${displayName}`, body: 'First post', ...fields }),
  };
  return artist;
}

// No route does either of these two.
const makeModerator = (server, { id }) =>
  server.context.db('users').where({ id }).update({ isModerator: true });

const endChallenge = (server, { id }) =>
  server.context
    .db('challenges')
    .where({ id })
    .update({ endsAt: Date.now() - 1000 });

module.exports = { endChallenge, makeModerator, newArtist, pictureOf };
