// Device keys, and the tokens that each of them is given.
const { digestOf, newSecret } = require('./secrets');

const TOKEN_LIFE_MS = 24 * 60 * 60_000;

async function addDevice({ db, now }, userId, deviceKey = newSecret()) {
  await db('devices').insert({ id: digestOf(deviceKey), userId, createdAt: now() });
  return deviceKey;
}

async function issueToken({ db, now }, deviceKey, token = newSecret()) {
  const expiresAt = now() + TOKEN_LIFE_MS;
  await db('sessions').insert({ id: digestOf(token), deviceId: digestOf(deviceKey), expiresAt });
  return token;
}

const userOfToken = ({ db, now }, token) =>
  db('sessions')
    .join('devices', 'devices.id', 'sessions.deviceId')
    .join('users', 'users.id', 'devices.userId')
    .where('sessions.id', digestOf(token))
    .where('sessions.expiresAt', '>', now())
    .first('users.id', 'users.isModerator', 'sessions.deviceId');

async function signOut({ db }, user) {
  await db('devices').where({ id: user.deviceId }).delete();
}

module.exports = { addDevice, issueToken, signOut, userOfToken };
