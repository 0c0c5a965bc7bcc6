// Runs SQL straight on the driver, for the busiest calls, where knex would cost more than the query.
const { isMysql } = require('.');

function runOnSqlite(connection, sql, bindings) {
  const statement = connection.prepare(sql);
  if (!statement.reader) return statement.run(bindings);
  const names = (statement.columnNames ??= statement.columns().map(({ name }) => name));
  // The driver makes arrays twice as fast as objects.
  const rows = statement.raw().all(bindings);
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  });
}

const runOnMysql = (connection, sql, bindings) =>
  new Promise((resolve, reject) => {
    const query = { sql, namedPlaceholders: !Array.isArray(bindings) };
    connection.query(query, bindings, (error, rows) => (error ? reject(error) : resolve(rows)));
  });

/** Gives a query's rows. `bindings` is a list for `?`s, or an object for `:name`s. */
async function runSql(db, sql, bindings) {
  const connection = await db.client.acquireConnection();
  try {
    return await (isMysql(db) ? runOnMysql : runOnSqlite)(connection, sql, bindings);
  } finally {
    await db.client.releaseConnection(connection);
  }
}

module.exports = { runSql };
