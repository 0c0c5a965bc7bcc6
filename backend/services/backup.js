// Copies everything to a folder and back. Rows are JSON lines, so a backup fits either database.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { insertAll, isMysql } = require('../database');

const FORMAT = 1;
const STEP_ROWS = 1000;
// Parents come before the tables that refer to them.
const TABLES = `users devices sessions media media_uploaders media_uses follows friendships brushes
  palette_colours drafts draft_members draft_saves challenges drawings frozen_layers search_tags likes
  threads posts reports`.split(/\s+/);

const rowsFile = (folder, table) => path.join(folder, `${table}.jsonl`);
const mediaFile = (folder, file) => path.join(folder, 'media', file);
const manifestFile = (folder) => path.join(folder, 'backup.json');
const damaged = (what) => new Error(`The backup is damaged: ${what}`);

// Not with readline: in newer versions of Node it also ends a line at U+2028, which a post can hold.
async function* readRows(folder, table) {
  let rest = '';
  for await (const chunk of fs.createReadStream(rowsFile(folder, table), 'utf8')) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
  if (rest) throw damaged(`${table} is cut off`);
}

async function dumpTable(db, table, folder) {
  let count = 0;
  async function* lines() {
    for (let after = 0; ;) {
      const rows = await db(table).where('seq', '>', after).orderBy('seq').limit(STEP_ROWS);
      if (rows.length === 0) return;
      count += rows.length;
      after = rows.at(-1).seq;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }
  await fs.promises.writeFile(rowsFile(folder, table), lines());
  return count;
}

/** Safe beside running servers: the rows are one snapshot, and their files never change. */
async function backUp({ db, files }, folder) {
  if (fs.existsSync(folder) && fs.readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Choose a new folder for the backup`);
  }
  fs.mkdirSync(path.join(folder, 'media'), { recursive: true });
  fs.chmodSync(folder, 0o700);
  const counts = {};
  await db.transaction(
    async (snapshot) => {
      for (const table of TABLES) counts[table] = await dumpTable(snapshot, table, folder);
    },
    isMysql(db) ? { isolationLevel: 'repeatable read' } : {},
  );
  for await (const { file } of readRows(folder, 'media')) {
    await fs.promises.copyFile(files.pathOf(file), mediaFile(folder, file));
  }
  // Written last, so that a backup which was cut short is never taken for a whole one.
  fs.writeFileSync(manifestFile(folder), JSON.stringify({ format: FORMAT, counts }));
  return counts;
}

async function loadTable(db, table, folder, expected) {
  const batch = [];
  let count = 0;
  for await (const row of readRows(folder, table)) {
    count++;
    if (batch.push(row) === STEP_ROWS) await insertAll(db, table, batch.splice(0));
  }
  await insertAll(db, table, batch);
  if (count !== expected) throw damaged(`${table} has ${count} of its ${expected} rows`);
}

/** Fills an empty server. A damaged backup leaves the database empty. */
async function restore({ db, files }, folder) {
  if (!fs.existsSync(manifestFile(folder))) throw new Error(`${folder} holds no finished backup`);
  const { format, counts } = JSON.parse(fs.readFileSync(manifestFile(folder), 'utf8'));
  if (format !== FORMAT) throw new Error(`This version cannot read backup format ${format}`);
  if (await db('users').first('id')) {
    throw new Error('The database has accounts. Restore into a new DATA_DIR or an empty database');
  }
  for await (const { file, sha256 } of readRows(folder, 'media')) {
    const source = mediaFile(folder, file);
    // Checked before it is written, since the media folder may still hold the good copy.
    const hash = createHash('sha256');
    for await (const chunk of fs.createReadStream(source)) hash.update(chunk);
    if (hash.digest('hex') !== sha256) throw damaged(`media/${file} has changed`);
    await files.write(fs.createReadStream(source), file);
  }
  await db.transaction(async (step) => {
    for (const table of TABLES) await loadTable(step, table, folder, counts[table]);
  });
  return counts;
}

module.exports = { backUp, restore };
