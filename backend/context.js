// Opens what every service works with: the database, the media files, the clock and the log.
const fs = require('node:fs/promises');
const pino = require('pino');
const { readSettings } = require('./config');
const { openDatabase } = require('./database');
const { openFileStore } = require('./services/media/fileStore');

/** `options.logger` is a pino logger, or false for silence. The caller ends with `db.destroy()`. */
async function openContext(options = {}) {
  const settings = readSettings(options);
  const logger =
    options.logger || pino({ level: settings.logLevel, enabled: options.logger !== false });
  await fs.mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const files = await openFileStore(settings.dataDir);
  const db = await openDatabase(settings, logger);
  return { settings, logger, files, db, now: settings.now };
}

module.exports = { openContext };
