// The server's settings: what the caller gives, then the environment, then the defaults.
const os = require('node:os');
const path = require('node:path');

const GIGABYTE = 1024 ** 3;
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

function readNumber(env, name, fallback, { max = Infinity, whole = true } = {}) {
  const text = env[name]?.trim();
  if (!text) return fallback;
  const value = Number(text);
  if (!(value >= 0 && value <= max) || (whole && !Number.isInteger(value))) {
    const range = max === Infinity ? '0 or more' : `0 to ${max}`;
    throw new Error(`${name} must be a ${whole ? 'whole ' : ''}number, ${range}, not "${text}"`);
  }
  return value;
}

function readLogLevel(env) {
  const level = env.LOG_LEVEL?.trim().toLowerCase() || 'info';
  if (LOG_LEVELS.includes(level)) return level;
  throw new Error(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, not "${env.LOG_LEVEL}"`);
}

function readSettings(given = {}, env = process.env) {
  const {
    port = readNumber(env, 'PORT', 3000, { max: 65535 }),
    host = env.HOST || '127.0.0.1',
    dataDir = env.DATA_DIR || path.join(os.homedir(), '.social-drawing'),
    databaseUrl = env.DATABASE_URL || null,
    quotaBytes = Math.round(readNumber(env, 'QUOTA_GB', 10, { whole: false }) * GIGABYTE),
    trustedProxies = readNumber(env, 'TRUSTED_PROXIES', 0),
    callsPerMinute = readNumber(env, 'CALLS_PER_MINUTE', 6000),
    logLevel = readLogLevel(env),
    scryptCost = 2 ** 15,
    now = Date.now,
  } = given;
  return {
    ...given,
    port,
    host,
    dataDir: path.resolve(dataDir),
    databaseUrl,
    quotaBytes,
    trustedProxies,
    callsPerMinute,
    logLevel,
    scryptCost,
    now,
  };
}

module.exports = { readSettings };
