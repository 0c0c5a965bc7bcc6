// One artist's drafts on several devices: uploads, downloads, conflicts and deletions.
import { randomUUID } from 'node:crypto';
import { eventually } from '../../../tests/support/eventually';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

const countCalls = (device, start) =>
  device.line.calls.filter((call) => call.startsWith(start)).length;

async function twoDevices() {
  const artist = await world.newArtist();
  const [a, b] = [await world.newDevice(artist), await world.newDevice(artist)];
  const id = await a.draw(0);
  await a.sync();
  await b.sync();
  return { artist, a, b, id };
}

/** Stroke 1 reaches the server from `a`, and `b` is left in conflict with stroke 2. */
async function inConflict() {
  const { a, b, id, artist } = await twoDevices();
  for (const [index, device] of [a, b].entries()) {
    await device.setOnline(false);
    await device.draw(index + 1, id);
    expect(device.status(id).syncState).toBe('local');
  }
  for (const device of [a, b]) {
    await device.setOnline(true);
    await device.sync();
  }
  const choose = (choice, keepsBoth, shown = b.status(id).conflict) =>
    b.dispatch(b.app.settleConflict(id, { choice, keepsBoth, shown }));
  return { a, b, id, artist, choose };
}

async function strokesOfAll(device) {
  await device.sync();
  const all = [];
  for (const { id } of await device.drafts()) all.push(await device.strokesOf(id));
  return all.sort();
}

describe('a save', () => {
  test('reaches another device with its pixels and every layer setting', async () => {
    const { a, b, id } = await twoDevices();
    await a.open(id);
    await a.dispatch(a.app.addLayer());
    await a.stroke(1);
    const settings = { name: 'Ink 墨', opacity: 37, blendMode: 'multiply', visible: false };
    const switches = {
      locked: true,
      alphaLock: true,
      clipped: true,
      isReference: true,
      includeInExport: true,
    };
    await a.dispatch(
      a.app.setLayer({ id: a.state.editor.selectedLayerId, ...settings, ...switches }),
    );
    await a.dispatch(a.app.addLayer());
    await a.close();
    await a.sync();
    await b.sync();

    expect(b.status(id)).toMatchObject({ syncState: 'synced', revision: a.status(id).revision });
    expect(await b.read(id)).toEqual(await a.read(id));
    expect((await b.read(id)).layers).toMatchObject([
      {},
      { ...settings, ...switches },
      { tiles: {} },
    ]);
  });

  test('moves only the layers that changed', async () => {
    const { a, b, id } = await twoDevices();
    await a.open(id);
    await a.dispatch(a.app.addLayer());
    await a.stroke(1);
    a.line.calls.length = b.line.calls.length = 0;
    await a.close();
    await a.sync();
    await b.sync();
    // One bitmap and the thumbnail go up, and the bitmap comes down.
    expect([countCalls(a, 'PUT /media'), countCalls(b, 'GET /media')]).toEqual([2, 1]);
  });

  test('is not uploaded when it changes nothing', async () => {
    const { a, id } = await twoDevices();
    a.line.calls.length = 0;
    await a.open(id);
    await a.stroke(1);
    await a.dispatch(a.app.undo());
    await a.close();
    await a.sync();
    expect([a.status(id).syncState, countCalls(a, 'PUT')]).toEqual(['synced', 0]);
  });

  test('goes up at once, then only the newest on leaving', async () => {
    const { a, b, id } = await twoDevices();
    await a.open(id);
    for (const number of [1, 2, 3]) {
      await a.stroke(number);
      await a.dispatch(a.app.saveDraft());
      await eventually(() => expect(a.status(id).revision).toBe(2));
      await a.whenIdle();
    }
    expect(a.status(id).syncState).toBe('local');
    await a.close();
    await a.whenIdle();
    expect(a.status(id)).toMatchObject({ syncState: 'synced', revision: 3 });
    expect(await strokesOfAll(b)).toEqual([[0, 1, 2, 3]]);
  });

  test('made during an upload keeps the draft from counting as synced', async () => {
    const { a, id } = await twoDevices();
    await a.open(id);
    a.line.onCall = async (call) => {
      if (!call.startsWith('PUT /drafts')) return;
      a.line.onCall = () => null;
      await a.stroke(2);
      await a.dispatch(a.app.saveDraft());
    };
    await a.stroke(1);
    await a.dispatch(a.app.saveDraft());
    await eventually(() => expect(a.status(id)).toMatchObject({ revision: 2, syncState: 'local' }));
  });

  test('waits while the pen is down', async () => {
    const { a, id } = await twoDevices();
    await a.setOnline(false);
    await a.draw(1, id);
    a.app.penWentDown();
    a.line.calls.length = 0;
    await a.setOnline(true);
    await eventually(() => expect(a.line.calls).toContain('GET /drafts'));
    expect([a.status(id).syncState, countCalls(a, 'PUT')]).toEqual(['syncing', 0]);
    a.app.penWentUp();
    await eventually(() => expect(a.status(id).syncState).toBe('synced'));
  });

  test('made offline goes up by itself after a restart', async () => {
    const { a, b, id } = await twoDevices();
    await a.setOnline(false);
    await a.draw(1, id);
    await a.restart();
    await eventually(() => expect(a.app.selectIsOnline(a.state)).toBe(false));
    a.line.isUp = true;
    await eventually(() => expect(a.status(id).syncState).toBe('synced'));
    expect(await strokesOfAll(b)).toEqual([[0, 1]]);
  });
});

describe('a download', () => {
  test('brings a draft up to date as it is opened', async () => {
    const { a, b, id } = await twoDevices();
    await a.draw(1, id);
    await a.sync();
    await b.open(id);
    await eventually(() =>
      expect([b.status(id).revision, b.state.editor.status]).toEqual([2, 'open']),
    );
    await b.stroke(2);
    await b.close();
    await b.sync();
    expect(await strokesOfAll(a)).toEqual([[0, 1, 2]]);
  });

  test('keeps the tiles of a changed layer that did not change', async () => {
    const { a, b, id } = await twoDevices();
    const tilesOnB = () =>
      b.app.withWorkspace(
        b.app.selectScope(b.state),
        id,
        ({ record }) => record.artwork.layers[0].tiles,
      );
    const before = await tilesOnB();
    await a.draw(11, id);
    await a.sync();
    expect(await strokesOfAll(b)).toEqual([[0, 11]]);
    expect(await tilesOnB()).toMatchObject(before);
  });

  test('never replaces a draft that is being drawn on', async () => {
    const { a, b, id } = await twoDevices();
    await b.open(id);
    await b.stroke(2);
    await a.draw(1, id);
    await a.sync();
    await b.sync();
    await b.close();
    expect(await strokesOfAll(b)).toEqual([[0, 2]]);
    expect(b.status(id).syncState).toBe('conflict');
  });

  test('with a damaged layer gives a message and harms nothing', async () => {
    const { artist, b, id } = await twoDevices();
    const before = await b.read(id);
    const { revision, width, height, layers } = await artist.call('get', `/drafts/${id}`);
    const bitmapKey = randomUUID();
    await artist.call('put', `/media/${bitmapKey}`, Buffer.from('SDLB\0\x01\0\x01 cut short'));
    const save = { width, height, layers: [{ ...layers[0], bitmapKey }], saveId: randomUUID() };
    await artist.call('put', `/drafts/${id}`, { ...save, baseRevision: revision });
    await b.sync();
    expect(b.state.toast.message).toMatch(/layer on the server is damaged/);
    expect(b.status(id).problem).toMatch(/damaged/);
    expect(await b.read(id)).toEqual(before);
  });
});

describe('a conflict', () => {
  test.each([
    [
      'mine',
      true,
      [0, 2],
      [
        [0, 1],
        [0, 2],
      ],
    ],
    ['mine', false, [0, 2], [[0, 2]]],
    [
      'other',
      true,
      [0, 1],
      [
        [0, 1],
        [0, 2],
      ],
    ],
    ['other', false, [0, 1], [[0, 1]]],
  ])('settled for %s, keeping both: %s', async (choice, keepsBoth, winner, all) => {
    const { a, b, id, choose } = await inConflict();
    expect([a.status(id).syncState, b.status(id).syncState]).toEqual(['synced', 'conflict']);
    await choose(choice, keepsBoth);
    for (const device of [b, a]) {
      expect(await strokesOfAll(device)).toEqual(all);
      expect(await device.strokesOf(id)).toEqual(winner);
      expect(device.status(id).syncState).toBe('synced');
    }
  });

  test('outlasts a restart, and is not settled against a picture that was never shown', async () => {
    const { a, b, id, choose } = await inConflict();
    const shown = b.status(id).conflict;
    await b.restart();
    await b.whenIdle();
    expect(b.status(id).conflict).toEqual(shown);
    await a.draw(3, id);
    await a.sync();
    await expect(choose('mine', false, shown)).rejects.toThrow('changed again');
    expect(await strokesOfAll(a)).toEqual([[0, 1, 3]]);
    expect(b.status(id).conflict.revision).toBe(a.status(id).revision);
  });
});

describe('a deletion', () => {
  test('made offline reaches the other device', async () => {
    const { a, b, id } = await twoDevices();
    await a.setOnline(false);
    await a.dispatch(a.app.discardDraft(id));
    await a.restart();
    await a.setOnline(true);
    expect(await strokesOfAll(a)).toEqual([]);
    expect(await strokesOfAll(b)).toEqual([]);
  });

  test('spares work that this device has not seen', async () => {
    const { a, b, id } = await twoDevices();
    await b.draw(1, id);
    await b.sync();
    await a.dispatch(a.app.discardDraft(id));
    expect(await strokesOfAll(a)).toEqual([[0, 1]]);
    expect(a.state.toast.message).toMatch(/newer work/);
  });

  test('leaves edits made elsewhere to be kept as a copy', async () => {
    const { a, b, id } = await twoDevices();
    await b.setOnline(false);
    await b.draw(1, id);
    await a.dispatch(a.app.discardDraft(id));
    await a.sync();
    await b.setOnline(true);
    await b.sync();
    const shown = b.status(id).conflict;
    expect(shown).toEqual({ cause: 'deleted' });
    await b.dispatch(b.app.settleConflict(id, { choice: 'gone', keepsBoth: true, shown }));
    expect(await strokesOfAll(b)).toEqual([[0, 1]]);
    expect(await strokesOfAll(a)).toEqual([[0, 1]]);
  });
});

test('a server restored from an old backup takes no work away', async () => {
  const artist = await world.newArtist();
  const device = await world.newDevice(artist);
  const older = await device.draw(0);
  await device.sync();
  const restore = await world.backUp();
  await device.draw(1, older);
  const newer = await device.draw(2);
  await device.sync();
  await restore();

  expect(await strokesOfAll(device)).toEqual([[0, 1], [2]]);
  expect(device.status(newer).syncState).toBe('synced');
  expect(await artist.call('get', `/drafts/${newer}`)).toMatchObject({ revision: 1 });

  // The bitmap that the device remembers uploading is gone too.
  const shown = device.status(older).conflict;
  await device.dispatch(
    device.app.settleConflict(older, { choice: 'mine', keepsBoth: false, shown }),
  );
  await device.sync();
  expect(await strokesOfAll(await world.newDevice(artist))).toEqual([[0, 1], [2]]);
});
