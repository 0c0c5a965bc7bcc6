// Drafts, locks, media and the library, as two devices and a collaborator use them.
const fs = require('node:fs');
const http = require('node:http');
const { once } = require('node:events');
const { sweep } = require('../services/sweep');
const { HOUR_MS, newId, picture, saveOf, withServer } = require('./support');

const site = withServer({ quotaBytes: 100_000 });
const withBitmap = (bitmapKey, baseRevision = 0) =>
  saveOf({ baseRevision, layers: [{ id: 'a', bitmapKey }] });

test('a draft comes back as it was saved, and a repeated save gets its first answer', async () => {
  const [artist] = await site.people(1);
  const layer = {
    id: 'a',
    name: ' 空 🎨',
    visible: false,
    opacity: 40,
    locked: true,
    isReference: true,
    order: 0,
    bitmapKey: await artist.upload(),
    blendMode: 'hue',
    alphaLock: true,
    clipped: true,
    includeInExport: true,
  };
  const path = `/drafts/${newId()}`;
  const first = saveOf({ layers: [layer], paper: null, thumbKey: await artist.upload() });
  await artist.ok('PUT', path, { ...first, ownerId: 'someone', revision: 9 });
  expect(await artist.ok('GET', path)).toMatchObject({
    ownerId: artist.id,
    revision: 1,
    paper: null,
    layers: [layer],
  });
  await artist.ok('PUT', path, saveOf({ baseRevision: 1 }));
  expect(await artist.ok('PUT', path, first)).toEqual({ revision: 1 });
  expect((await artist.call('PUT', path, saveOf({ baseRevision: 1 }))).body.error.revision).toBe(2);
  expect((await artist.call('DELETE', `${path}?baseRevision=1`)).status).toBe(409);
  await artist.ok('DELETE', path);
  expect((await artist.call('PUT', path, saveOf())).status).toBe(410);
});

test('a lock holds off others for ten minutes, and unfriending ends sharing', async () => {
  const [owner, ...friends] = await site.people(6);
  for (const friend of friends) await owner.befriend(friend);
  const bitmapKey = await owner.upload();
  const path = await owner.draft(withBitmap(bitmapKey), friends.slice(0, 4));
  expect((await owner.call('PUT', `${path}/collaborators/${friends[4].id}`)).code).toBe(
    'limit_reached',
  );
  const [editor] = friends;
  await editor.ok('POST', `${path}/lock`);
  await owner.ok('DELETE', `${path}/lock`);
  const { body } = await owner.call('PUT', path, withBitmap(bitmapKey, 1));
  expect(body.error.message).toBe(`${editor.user.displayName} is editing`);
  site.aheadMs = HOUR_MS / 6;
  await owner.ok('PUT', path, withBitmap(bitmapKey, 1));
  const drawing = { id: newId(), title: 'Ours', visibility: 'public', imageKey: bitmapKey };
  expect(
    (await editor.call('POST', '/drawings', { ...drawing, draftId: path.slice(8) })).status,
  ).toBe(403);

  await owner.ok('DELETE', `/friends/${editor.id}`);
  expect([await editor.status(path), await editor.status(`/media/${bitmapKey}`)]).toEqual([
    404, 404,
  ]);
  const copy = ['PUT', `/drafts/${newId()}`, withBitmap(bitmapKey)];
  expect((await editor.call(...copy)).body.error.keys).toEqual([bitmapKey]);
  await editor.ok('PUT', `/media/${bitmapKey}`, await picture().toBuffer());
  await editor.ok(...copy);
});

test('superseded bitmaps use no quota and are swept, and used ones stay', async () => {
  const [artist] = await site.people(1);
  const path = `/drafts/${newId()}`;
  const keys = [];
  for (let revision = 0; revision < 5; revision++) {
    keys.unshift(await artist.upload(Buffer.alloc(40_000, revision)));
    await artist.ok('PUT', path, withBitmap(keys[0], revision));
  }
  expect((await artist.ok('GET', '/me')).storage.usedBytes).toBe(40_000);
  expect((await artist.call('PUT', `/media/${newId()}`, Buffer.alloc(70_000))).code).toBe(
    'quota_exceeded',
  );
  const waiting = await artist.upload();
  const { file } = await site.context.db('media').where({ id: keys[1] }).first();
  for (site.aheadMs of [2 * HOUR_MS, 4 * HOUR_MS]) await sweep(site.context);
  const statuses = await Promise.all(
    [keys[0], waiting, keys[1]].map((key) => artist.status(`/media/${key}`)),
  );
  expect(statuses).toEqual([200, 200, 404]);
  expect(fs.existsSync(site.context.files.pathOf(file))).toBe(false);
});

test('an oversized upload is refused before it is sent, and a broken one stores nothing', async () => {
  const [artist] = await site.people(1);
  const begin = (key, size) => {
    const headers = { authorization: `Bearer ${artist.token}`, 'content-length': size };
    const request = http.request(`${site.url}/media/${key}`, { method: 'PUT', headers });
    request.on('error', () => {}).write('start');
    return request;
  };
  const [broken, huge] = [begin('broken', 5000), begin('huge', 2 ** 30)];
  expect((await once(huge, 'response'))[0].statusCode).toBe(413);
  for (const request of [broken, huge]) request.destroy();
  await artist.ok('PUT', '/media/broken', Buffer.from('whole'));
  expect(String(await artist.ok('GET', '/media/broken'))).toBe('whole');
});

test('a picture must decode in full, and is measured upright', async () => {
  const [artist] = await site.people(1);
  const whole = await picture(900, 900).toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    whole.subarray(0, whole.length / 2),
    svg,
    await picture(4097, 2).toBuffer(),
  ]) {
    await expect(artist.publish({ imageKey: await artist.upload(bytes) })).rejects.toThrow(
      'bad_picture',
    );
  }
  const turned = await picture(40, 20).jpeg().withMetadata({ orientation: 6 }).toBuffer();
  expect(await artist.publish({ imageKey: await artist.upload(turned) })).toMatchObject({
    width: 20,
    height: 40,
  });
});

test('devices add to the palette and the brushes without undoing each other', async () => {
  const [artist, other] = await site.people(2);
  const colours = Array.from({ length: 64 }, (_, n) => `#0000${n + 10}`);
  await artist.ok('PATCH', '/palette', { add: ['F00', '#00f'] });
  expect(await artist.ok('PATCH', '/palette', { add: colours, remove: ['#0000FF'] })).toMatchObject(
    {
      colours: ['#ff0000', ...colours.slice(0, 63)],
      overflow: [colours[63]],
    },
  );
  await artist.ok('PUT', '/brushes/ink', { name: 'Ink', kind: 'felt', grain: 7 });
  const crayon = await artist.call('PUT', '/brushes/ink', { name: 'Ink', kind: 'crayon' });
  expect(crayon.body.error).toMatchObject({ code: 'invalid', field: 'kind' });
  await other.ok('DELETE', '/brushes/ink');
  expect((await artist.ok('GET', '/brushes')).items).toMatchObject([{ id: 'ink', grain: 7 }]);
});
