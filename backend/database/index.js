// Opens SQLite or MySQL through knex, and runs transactions that survive contention.
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const knex = require('knex');

const IN_MEMORY = 'sqlite::memory:';
const INSERT_BATCH_ROWS = 200;
const KEPT_STATEMENTS = 500;
const TRANSACTION_TRIES = 8;
const CONTENTION_CODES = ['ER_LOCK_DEADLOCK', 'SQLITE_BUSY', 'SQLITE_BUSY_SNAPSHOT'];
const DUPLICATE_CODES = ['ER_DUP_ENTRY', 'SQLITE_CONSTRAINT_UNIQUE'];
const MISSING_PARENT_CODES = ['ER_NO_REFERENCED_ROW_2', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

const isMysql = (db) => db.client.dialect === 'mysql';
const isDuplicate = (error) => DUPLICATE_CODES.includes(error.code);
const isMissingParent = (error) => MISSING_PARENT_CODES.includes(error.code);

// knex compiles each statement afresh, which takes longer than running most of them.
function keepStatements(connection) {
  const prepare = connection.prepare.bind(connection);
  const kept = new Map();
  connection.prepare = (sql) => {
    const statement = kept.get(sql) ?? prepare(sql);
    kept.delete(sql);
    kept.set(sql, statement);
    if (kept.size > KEPT_STATEMENTS) kept.delete(kept.keys().next().value);
    return statement;
  };
}

function sqliteConfig(filename) {
  const afterCreate = (connection, done) => {
    connection.pragma('journal_mode = WAL');
    // An answered save must outlive a power cut.
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    keepStatements(connection);
    done();
  };
  return {
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate },
  };
}

function mysqlConfig(uri) {
  // After waiting for a row lock, a transaction must read what the other one committed.
  const afterCreate = (connection, done) =>
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', done);
  return {
    client: 'mysql2',
    connection: { uri, charset: 'utf8mb4' },
    pool: { min: 0, max: 10, afterCreate },
  };
}

function configFor({ databaseUrl, dataDir }) {
  if (!databaseUrl) return sqliteConfig(path.join(dataDir, 'database.sqlite'));
  if (databaseUrl === IN_MEMORY) return sqliteConfig(':memory:');
  if (databaseUrl.startsWith('mysql://')) return mysqlConfig(databaseUrl);
  throw new Error('DATABASE_URL must start with mysql://, or be unset for SQLite');
}

async function migrate(db) {
  const run = () => db.migrate.latest({ directory: path.join(__dirname, '../migrations') });
  if (!isMysql(db)) return run();
  // Processes that start together take turns; knex alone would fail all but the first.
  return db.transaction(async (holder) => {
    await holder.raw('SELECT GET_LOCK(DATABASE(), 600)');
    await run().finally(() => holder.raw('SELECT RELEASE_LOCK(DATABASE())'));
  });
}

function reasonOf(error) {
  // `tries` lists the places in which better-sqlite3 looked for its compiled part.
  if (error.code !== 'ERR_DLOPEN_FAILED' && !error.tries) return error.message || error.code;
  return (
    `better-sqlite3 is not built for Node ${process.versions.node}. After a global install, run ` +
    '`npm rebuild -g --allow-scripts=better-sqlite3 better-sqlite3`; otherwise `npm rebuild`'
  );
}

async function openDatabase(settings, logger) {
  const warn = (message) => logger.warn(String(message).split('\n')[0]);
  const db = knex({
    ...configFor(settings),
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw new Error(`Cannot open the database: ${reasonOf(error)}`, { cause: error });
  }
  return db;
}

/**
 * Runs `work` with a context whose `db` is a transaction. It starts again after a deadlock, or after
 * another transaction inserted the same key first, so `work` must look before it inserts.
 */
async function transact(context, work) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db.transaction((db) => work({ ...context, db }));
    } catch (error) {
      const lostRace = CONTENTION_CODES.includes(error.code) || isDuplicate(error);
      if (!lostRace || attempt === TRANSACTION_TRIES) throw error;
      await sleep(Math.random() * 2 ** attempt);
    }
  }
}

async function insertAll(db, table, rows) {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_ROWS) {
    await db(table).insert(rows.slice(start, start + INSERT_BATCH_ROWS));
  }
}

async function countRows(query) {
  const { total } = await query.count({ total: '*' }).first();
  return total;
}

module.exports = {
  IN_MEMORY,
  countRows,
  insertAll,
  isMissingParent,
  isMysql,
  openDatabase,
  transact,
};
