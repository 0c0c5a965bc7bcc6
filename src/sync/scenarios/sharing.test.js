// Two friends on one draft: the invitation, the edit lock, and what happens when either ends.
import { randomUUID } from 'node:crypto';
import { eventually } from '../../../tests/support/eventually';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

async function invite(device, id, friend) {
  const { stamp } = await device.dispatch(device.app.previewLayers(id, 32));
  await device.dispatch(device.app.inviteFriend(id, { userId: friend.id, stamp }));
}

async function sharedDraft() {
  const [owner, friend] = [await world.newArtist(), await world.newArtist()];
  await world.befriend(owner, friend);
  const [own, other] = [await world.newDevice(owner), await world.newDevice(friend)];
  const id = await own.draw(0);
  await invite(own, id, friend);
  const lockHolder = async () => (await owner.call('get', `/drafts/${id}`)).lockUserId;
  await eventually(async () => expect(await lockHolder()).toBeNull());
  await other.sync();
  return { owner, friend, own, other, id, lockHolder };
}

const expectReadOnly = (device, reason) =>
  eventually(() =>
    expect(device.state.editor).toMatchObject({ status: 'open', readOnlyReason: reason }),
  );

const keepCopy = (device, id, choice) =>
  device.dispatch(
    device.app.settleConflict(id, { choice, keepsBoth: true, shown: device.status(id).conflict }),
  );

test('an invited friend gets the draft as a shared one', async () => {
  const { own, other, id } = await sharedDraft();
  expect(own.status(id)).toMatchObject({ isShared: true, isOwner: true });
  expect(other.status(id)).toMatchObject({ isShared: true, isOwner: false, syncState: 'synced' });
  expect(await other.read(id)).toEqual(await own.read(id));
});

test("a friend's damaged layer gives the owner a message, and harms nothing", async () => {
  const { friend, own, id } = await sharedDraft();
  const before = await own.read(id);
  const { revision, width, height, layers } = await friend.call('get', `/drafts/${id}`);
  const bitmapKey = randomUUID();
  const oneTileOfText = Buffer.from('SDLB\0\x01\0\x01\0\0\0\0\0\0\0\x09not a PNG');
  await friend.call('put', `/media/${bitmapKey}`, oneTileOfText);
  const save = { width, height, layers: [{ ...layers[0], bitmapKey }], saveId: randomUUID() };
  await friend.call('put', `/drafts/${id}`, { ...save, baseRevision: revision });
  await own.sync();
  expect(own.state.toast.message).toMatch(/layer on the server is damaged/);
  expect(await own.read(id)).toEqual(before);
});

test('only the layers that the owner was shown are shared', async () => {
  const { own, owner, id } = await sharedDraft();
  const third = await world.newArtist();
  await world.befriend(owner, third);
  const { stamp } = await own.dispatch(own.app.previewLayers(id, 32));
  await own.draw(1, id);
  const invitation = own.app.inviteFriend(id, { userId: third.id, stamp });
  await expect(own.dispatch(invitation)).rejects.toThrow('Check its layers again');
  expect((await third.call('get', '/drafts')).items).toEqual([]);
});

test('the second to open can only look, and then takes over on the newest revision', async () => {
  const { owner, friend, own, other, id, lockHolder } = await sharedDraft();
  await own.open(id);
  await expectReadOnly(own, null);
  await other.open(id);
  await other.stroke(5);
  await expectReadOnly(other, `${owner.displayName} is editing`);
  await other.stroke(6);

  await own.stroke(1);
  await own.close();
  await expectReadOnly(other, null);
  expect(await lockHolder()).toBe(friend.id);
  await other.stroke(2);
  await other.close();
  await eventually(async () => expect(await lockHolder()).toBeNull());
  await own.sync();
  expect(await own.strokesOf(id)).toEqual([0, 1, 2]);
  expect([own.status(id).syncState, other.status(id).syncState]).toEqual(['synced', 'synced']);
});

test('the lock is renewed by drawing, and not by sitting idle', async () => {
  const { own, id } = await sharedDraft();
  await own.open(id);
  await expectReadOnly(own, null);
  own.line.calls.length = 0;
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 60 * 1000);
  await own.sync();
  later.mockRestore();
  await eventually(() => expect(own.line.calls).toContain(`GET /drafts/${id}`));
  expect(own.line.calls).not.toContain(`POST /drafts/${id}/lock`);
  await own.stroke(1);
  await eventually(async () => {
    await own.sync();
    expect(own.line.calls).toContain(`POST /drafts/${id}/lock`);
  });
});

describe('edits made offline', () => {
  async function editedOffline() {
    const shared = await sharedDraft();
    await shared.other.setOnline(false);
    await shared.other.draw(1, shared.id);
    const reconnect = () => shared.other.setOnline(true).then(shared.other.sync);
    return { ...shared, reconnect };
  }

  async function expectOwnCopy(device, sharedId) {
    await device.sync();
    const copy = (await device.drafts()).find((draft) => draft.id !== sharedId);
    expect(await device.strokesOf(copy.id)).toEqual([0, 1]);
    expect(device.status(copy.id)).toMatchObject({
      syncState: 'synced',
      isShared: false,
      isOwner: true,
    });
  }

  test("wait out another's lock", async () => {
    const { owner, own, other, id, lockHolder, reconnect } = await editedOffline();
    await own.open(id);
    await expectReadOnly(own, null);
    await reconnect();
    expect(other.status(id).conflict).toEqual({ cause: 'locked', holderName: owner.displayName });
    await own.close();
    await eventually(async () => expect(await lockHolder()).toBeNull());
    await other.sync();
    await own.sync();
    expect(await own.strokesOf(id)).toEqual([0, 1]);
  });

  test('can be kept as a copy when the lock was lost', async () => {
    const { own, other, id, reconnect } = await editedOffline();
    await own.open(id);
    await expectReadOnly(own, null);
    await reconnect();
    await keepCopy(other, id, 'other');
    await expectOwnCopy(other, id);
    expect(await other.strokesOf(id)).toEqual([0]);
  });

  test('can be kept as a copy when sharing has ended', async () => {
    const { friend, own, other, id, reconnect } = await editedOffline();
    await own.dispatch(own.app.removeCollaborator(id, friend.id));
    await reconnect();
    expect(other.status(id).conflict).toEqual({ cause: 'unshared' });
    await keepCopy(other, id, 'gone');
    await expectOwnCopy(other, id);
    expect(await other.drafts()).toHaveLength(1);
  });
});

test('a collaborator who deletes the draft only leaves it', async () => {
  const { own, other, id } = await sharedDraft();
  await other.dispatch(other.app.discardDraft(id));
  await other.sync();
  await own.sync();
  expect(await other.drafts()).toEqual([]);
  expect(own.status(id)).toMatchObject({ syncState: 'synced', isShared: false });
});

test("a collaborator keeps the draft when the owner's account is deleted", async () => {
  const { owner, own, other } = await sharedDraft();
  await own.dispatch(own.app.deleteAccount(owner.credentials.password));
  await other.sync();
  const [kept, ...rest] = await other.drafts();
  expect([await other.strokesOf(kept.id), other.status(kept.id).isOwner, rest]).toEqual([
    [0],
    true,
    [],
  ]);
});
