// A throwaway data folder, and a database of its own where TEST_DATABASE_URL is set.
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const mysql = require('mysql2/promise');

async function runSql(url, sql) {
  const connection = await mysql.createConnection(url);
  await connection.query(sql).finally(() => connection.end());
}

async function makeStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-test-'));
  const name = `test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = serverUrl ? Object.assign(new URL(serverUrl), { pathname: name }).href : null;
  if (serverUrl) await runSql(serverUrl, `CREATE DATABASE ${name}`);
  return {
    settings: { dataDir, databaseUrl },
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' },
    async remove() {
      fs.rmSync(dataDir, { recursive: true, force: true });
      if (serverUrl) await runSql(serverUrl, `DROP DATABASE ${name}`);
    },
  };
}

module.exports = { makeStorage };
