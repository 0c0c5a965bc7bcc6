// What an operator uses: the admin commands, backups, the stand-in and the served web app.
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const { brotliCompressSync } = require('node:zlib');
const request = require('supertest');
const { isMysql } = require('../database');
const { startServer } = require('../server');
const { startStandIn } = require('../standIn');
const { makeStorage } = require('./storage');
const { callerFor, withServer } = require('./support');

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'social-drawing-operations-'));
const webDir = path.join(folder, 'web');
const site = withServer({ webDir, callsPerMinute: 50 });
afterAll(() => fs.rmSync(folder, { recursive: true }));

async function admin({ env }, ...words) {
  const command = [path.join(__dirname, '../admin.js'), ...words];
  return (await promisify(execFile)(process.execPath, command, { env: { ...process.env, ...env } }))
    .stdout;
}

async function everyRow({ db }) {
  const tables = await (isMysql(db)
    ? db('information_schema.tables').whereRaw('table_schema = DATABASE()').pluck('TABLE_NAME')
    : db('sqlite_master').where({ type: 'table' }).pluck('name'));
  const lasting = tables.filter((name) => !/^(knex|sqlite|failed|discarded)_/.test(name)).sort();
  return Promise.all(lasting.map(async (name) => [name, await db(name).orderBy('seq')]));
}

test('admin makes a moderator and resets a password', async () => {
  const [artist] = await site.people(1);
  await admin(site.storage, 'make-moderator', artist.email);
  expect(await artist.status('/reports')).toBe(200);
  await admin(site.storage, 'unmake-moderator', artist.email);
  expect(await artist.status('/reports')).toBe(403);
  const password = (await admin(site.storage, 'reset-password', artist.email))
    .trim()
    .split(' ')
    .pop();
  expect(await artist.status('/me')).toBe(401);
  expect(
    (await site.nobody('POST', '/auth/signin', { email: artist.email, password })).status,
  ).toBe(200);
  await expect(admin(site.storage, 'make-moderator', 'no@example.com')).rejects.toThrow(
    'No account',
  );
});

test('a backup of a running server restores whole, and a damaged one not at all', async () => {
  const [artist, friend] = await site.people(2);
  await artist.befriend(friend);
  const bitmapKey = await artist.upload(Buffer.from('pixels'));
  await artist.draft({ layers: [{ id: 'a', bitmapKey }] }, [friend]);
  const { id } = await artist.publish({
    tags: ['cats'],
    challengeId: (await artist.challenge()).id,
  });
  await friend.ok('POST', `/drawings/${id}/like`);
  await friend.create('/threads', { title: 'Lines 🎨', body: 'One\ntwo\u2028three' });
  const backup = path.join(folder, 'backup');
  await admin(site.storage, 'backup', backup);
  await expect(admin(site.storage, 'restore', backup)).rejects.toThrow('has accounts');

  const target = await makeStorage();
  const likes = path.join(backup, 'likes.jsonl');
  const rows = fs.readFileSync(likes);
  fs.writeFileSync(likes, '');
  await expect(admin(target, 'restore', backup)).rejects.toThrow('damaged');
  fs.writeFileSync(likes, rows.subarray(0, -9));
  await expect(admin(target, 'restore', backup)).rejects.toThrow('likes is cut off');
  fs.writeFileSync(likes, rows);
  await admin(target, 'restore', backup);
  const restored = await startServer({ port: 0, logger: false, ...target.settings });
  try {
    expect(await everyRow(restored.context)).toEqual(await everyRow(site.context));
    expect(
      String((await callerFor(restored.url, friend.token)('GET', `/media/${bitmapKey}`)).body),
    ).toBe('pixels');
  } finally {
    await restored.close().then(target.remove);
  }
});

test('the call limit is per user', async () => {
  const [busy, calm] = await site.people(2);
  for (let n = 0; n < 50; n++) await busy.ok('GET', '/palette');
  expect([await busy.status('/palette'), await calm.status('/palette')]).toEqual([429, 200]);
});

test('the web app is served from its twins, and only hashed files are cached for good', async () => {
  const script = `entry-${'a'.repeat(32)}.js`;
  fs.mkdirSync(webDir);
  fs.writeFileSync(path.join(webDir, 'index.html'), '<p>App</p>');
  fs.writeFileSync(path.join(webDir, script), 'plain');
  fs.writeFileSync(path.join(webDir, `${script}.br`), brotliCompressSync('twin'));
  const web = request(site.url);
  const page = await web.get('/').expect(200, '<p>App</p>').expect('Cache-Control', 'no-cache');
  expect(page.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  const twin = await fetch(`${site.url}/${script}`, { headers: { 'accept-encoding': 'br' } });
  expect([await twin.text(), twin.headers.get('cache-control')]).toEqual([
    'twin',
    expect.stringContaining('immutable'),
  ]);
  await web.get('/missing.js').expect(404);
});

test('only the stand-in signs in by email alone, and fails on demand', async () => {
  const email = { email: 'any@example.com' };
  expect((await site.nobody('POST', '/auth/signin', email)).status).toBe(400);
  expect((await site.nobody('POST', '/stand-in/switch', { mode: 'refuse' })).status).toBe(401);

  const standIn = await startStandIn({ port: 0, logger: false });
  const [open, call] = [callerFor(standIn.url), callerFor(standIn.url, 'stand-in-token')];
  const status = async () => (await call('GET', '/feed')).status;
  try {
    const { deviceKey } = (await open('POST', '/auth/signin', email)).body;
    await open('POST', '/stand-in/switch', { mode: 'refuse', calls: 1 });
    expect([await status(), await status()]).toEqual([503, 200]);
    await open('POST', '/stand-in/switch', { mode: 'timeout' });
    await expect(request(standIn.url).get('/health').timeout(200)).rejects.toThrow('Timeout');
    await open('POST', '/stand-in/switch', { mode: 'unauthorized' });
    expect([await status(), (await open('POST', '/auth/signin', { deviceKey })).status]).toEqual([
      401, 401,
    ]);
    await open('POST', '/auth/signin', email);
    expect([(await open('POST', '/auth/signin', { deviceKey })).status, await status()]).toEqual([
      200, 200,
    ]);
  } finally {
    await standIn.close();
  }
  expect(fs.existsSync(standIn.context.settings.dataDir)).toBe(false);
});
