// Password hashes, and the random secrets of which the server keeps only a digest.
const crypto = require('node:crypto');
const { promisify } = require('node:util');

const scrypt = promisify(crypto.scrypt);
const BLOCK_SIZE = 8;
const ROUNDS = 3;

const newSecret = () => crypto.randomBytes(32).toString('base64url');
const digestOf = (secret) => crypto.createHash('sha256').update(secret).digest('hex');

const derive = (password, salt, N, r, p) =>
  scrypt(password, salt, 32, { N, r, p, maxmem: 256 * r * (N + p) });

/** The hash names its own parameters, so they can rise without breaking stored passwords. */
async function hashPassword({ settings }, password) {
  const salt = newSecret();
  const parameters = [settings.scryptCost, BLOCK_SIZE, ROUNDS];
  const key = await derive(password, salt, ...parameters);
  return ['scrypt', salt, key.toString('base64url'), ...parameters].join('$');
}

async function matchesHash(password, hash) {
  const [, salt, key, ...parameters] = hash.split('$');
  const tried = await derive(password, salt, ...parameters.map(Number));
  return crypto.timingSafeEqual(tried, Buffer.from(key, 'base64url'));
}

module.exports = { digestOf, hashPassword, matchesHash, newSecret };
