// Device keys, and the tokens that each of them is given.
const { runSql } = require('../../database/plainSql');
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

const USER_OF_TOKEN_SQL = `SELECT users.id, isModerator, deviceId FROM sessions
  JOIN devices ON devices.id = deviceId JOIN users ON users.id = userId
  WHERE sessions.id = ? AND expiresAt > ?`;

async function userOfToken({ db, now }, token) {
  const [user] = await runSql(db, USER_OF_TOKEN_SQL, [digestOf(token), now()]);
  return user;
}

async function signOut({ db }, user) {
  await db('devices').where({ id: user.deviceId }).delete();
}

module.exports = { addDevice, issueToken, signOut, userOfToken };
