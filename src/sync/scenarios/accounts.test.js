// Sessions, guests and several accounts on one device, and the library that follows an account.
import fs from 'node:fs';
import path from 'node:path';
import { completeBrush } from '../../../rules/brush';
import { eventually } from '../../../tests/support/eventually';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

const idsOf = (drafts) => drafts.map(({ id }) => id);
const remoteIds = async (artist) => idsOf((await artist.call('get', '/drafts')).items);
const signOut = (device) => device.dispatch(device.app.continueAsGuest());
const brush = (name) => completeBrush({ id: `brush-${name}`, name, kind: 'pencil', size: 77 });

const storedFiles = ({ folder }) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());

test('a guest chooses once, keeps drafts and colours, and makes no calls', async () => {
  const device = await world.newDevice();
  expect(device.app.selectNeedsSignIn(device.state)).toBe(true);
  await signOut(device);
  device.dispatch(device.app.paletteColourAdded('#123456'));
  const id = await device.draw(0);
  await device.restart();
  await device.sync();
  expect(device.app.selectNeedsSignIn(device.state)).toBe(false);
  expect([idsOf(await device.drafts()), device.status(id).syncState]).toEqual([[id], 'local']);
  expect(device.state.library.palette).toEqual(['#123456']);
  expect(device.line.calls).toEqual([]);
});

test('a restart does not ask again, though the token was never stored', async () => {
  const artist = await world.newArtist();
  const device = await world.newDevice(artist);
  await device.sync();
  const token = device.line.lastToken;
  expect(storedFiles(device).filter((file) => fs.readFileSync(file).includes(token))).toEqual([]);
  await device.restart();
  const id = await device.draw(0);
  await device.sync();
  expect(await remoteIds(artist)).toEqual([id]);
});

test('a revoked session asks for sign-in and keeps the unsynced work', async () => {
  const artist = await world.newArtist();
  const device = await world.newDevice(artist);
  await device.sync();
  const { password } = artist.credentials;
  await artist.call('post', '/me/password', { password, newPassword: password });
  device.line.calls.length = 0;
  const id = await device.draw(0);
  await eventually(() => expect(device.app.selectIsExpired(device.state)).toBe(true));
  expect(device.line.calls.filter((call) => call === 'POST /auth/signin')).toHaveLength(1);

  expect(await device.signIn(artist)).toEqual({ isSameUser: true });
  await device.sync();
  expect(await remoteIds(artist)).toEqual([id]);
});

test("two accounts on one device never see or upload each other's work", async () => {
  const [first, second] = [await world.newArtist(), await world.newArtist()];
  const device = await world.newDevice(first);
  await device.setOnline(false);
  device.dispatch(device.app.customBrushSaved(brush('First')));
  const firstId = await device.draw(0);
  await signOut(device);
  expect([await device.drafts(), device.state.library.brushes]).toEqual([[], []]);

  device.line.isUp = true;
  await device.signIn(second);
  const secondId = await device.draw(1);
  await device.sync();
  expect([idsOf(await device.drafts()), device.state.library.brushes]).toEqual([[secondId], []]);
  expect([await remoteIds(first), await remoteIds(second)]).toEqual([[], [secondId]]);

  await signOut(device);
  await device.signIn(first);
  await device.sync();
  expect([await remoteIds(first), await remoteIds(second)]).toEqual([[firstId], [secondId]]);
  expect(device.state.library.brushes).toEqual([brush('First')]);
});

test('an upload under way does not go on as the next account', async () => {
  const [first, second] = [await world.newArtist(), await world.newArtist()];
  const device = await world.newDevice(first);
  const switched = new Promise((resolve) => {
    device.line.onCall = async (call) => {
      if (!call.startsWith('PUT /media')) return;
      device.line.onCall = () => null;
      const ended = device.whenIdle();
      await device.signIn(second);
      resolve(ended);
    };
  });
  await device.draw(0);
  await switched;
  await device.sync();
  expect([await device.drafts(), await remoteIds(second)]).toEqual([[], []]);
});

test('guest work moves into an account only when asked to', async () => {
  const artist = await world.newArtist();
  const device = await world.newDevice();
  device.dispatch(device.app.customBrushSaved(brush('Guest')));
  await device.open('still-open');
  await device.stroke(0);
  await device.signIn(artist);
  await device.sync();
  expect(device.app.selectGuestWork(device.state)).toEqual({ draftCount: 1, hasLibrary: true });
  expect(await remoteIds(artist)).toEqual([]);

  await device.dispatch(device.app.takeGuestWork());
  await device.sync();
  expect(await remoteIds(artist)).toEqual(['still-open']);
  expect((await artist.call('get', '/brushes')).items).toMatchObject([brush('Guest')]);
  await signOut(device);
  expect([await device.drafts(), device.state.library.brushes]).toEqual([[], []]);
});

test('deleting the account leaves nothing of it on the device', async () => {
  const artist = await world.newArtist();
  const device = await world.newDevice(artist);
  device.dispatch(device.app.paletteColourAdded('#123456'));
  await device.draw(0);
  await device.sync();
  await expect(device.dispatch(device.app.deleteAccount('not the password'))).rejects.toMatchObject(
    { status: 403 },
  );
  expect(await device.drafts()).toHaveLength(1);

  await device.dispatch(device.app.deleteAccount(artist.credentials.password));
  await eventually(() =>
    expect(storedFiles(device).filter((file) => file.includes(artist.id))).toEqual([]),
  );
});

test("one device's brushes and colours never wipe out another's", async () => {
  const artist = await world.newArtist();
  const [a, b] = [await world.newDevice(artist), await world.newDevice(artist)];
  a.dispatch(a.app.paletteColourAdded('#000001'));
  a.dispatch(a.app.customBrushSaved(brush('Old')));
  for (const device of [a, b]) await device.sync().then(() => device.setOnline(false));

  a.dispatch(a.app.paletteColourAdded('#00000a'));
  a.dispatch(a.app.customBrushDeleted('brush-Old'));
  a.dispatch(a.app.customBrushSaved(brush('A')));
  b.dispatch(b.app.paletteColourRemoved('#000001'));
  b.dispatch(b.app.paletteColourAdded('#00000b'));
  b.dispatch(b.app.customBrushSaved(brush('B')));
  b.dispatch(b.app.customBrushRenamed({ id: 'brush-B', name: 'Bee' }));
  for (const device of [a, b, a]) await device.setOnline(true).then(device.sync);

  const brushes = [brush('A'), { ...brush('B'), name: 'Bee' }];
  const library = { brushes, palette: ['#00000a', '#00000b'] };
  expect([a.state.library, b.state.library]).toEqual([library, library]);
});
