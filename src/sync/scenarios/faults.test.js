// Breaks a sync at each of its steps in turn. No saved stroke may be lost, and no conflict may appear.
import fc from 'fast-check';
import { eventually } from '../../../tests/support/eventually';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

const isSyncCall = (call) => /\/(drafts|media)/.test(call);

/** Arms one fault at the device's `step`th chance. Gives a function that clears up after it. */
function arm(device, kind, step) {
  let chances = 0;
  let hasStruck = false;
  let serverKilled;
  const strikesNow = () => chances++ === step && (hasStruck = true);
  const fates = {
    'a dropped request': () => 'drop-request',
    'a dropped reply': () => 'drop-reply',
    'the app killed before a reply': () => ({ afterServer: () => void device.kill() }),
    'the server killed before its reply': () => ({
      afterServer: () => (serverKilled = world.killServer()),
    }),
    // The call is on its way in as the signal is.
    'the server killed during a call': () => {
      serverKilled = new Promise((resolve) => setTimeout(resolve, 3)).then(world.killServer);
    },
  };
  if (kind in fates) {
    device.line.onCall = (call) => isSyncCall(call) && strikesNow() && fates[kind]();
  } else {
    device.onDiskChange = () => strikesNow() && device.kill();
  }

  return async () => {
    device.line.onCall = device.onDiskChange = () => null;
    device.line.isUp = false;
    if (serverKilled) await serverKilled.then(world.startServer);
    if (hasStruck && kind.includes('app killed')) await device.restart();
    await device.setOnline(false);
    await device.whenIdle();
    return hasStruck;
  };
}

const KINDS = [
  'a dropped request',
  'a dropped reply',
  'the app killed before a reply',
  'the app killed before a write',
  'the server killed before its reply',
  'the server killed during a call',
];

async function settle(device, id) {
  await device.setOnline(true);
  await eventually(async () => {
    await device.sync();
    expect(device.status(id).syncState).toMatch(/synced|conflict/);
  });
  expect(device.status(id)).toMatchObject({ syncState: 'synced', problem: null });
}

/** Two devices of one artist with one synced draft, and the steps that the tests are made of. */
async function twoDevices() {
  const artist = await world.newArtist();
  const devices = [await world.newDevice(artist), await world.newDevice(artist)];
  const id = await devices[0].draw(0);
  const strokes = [0];
  for (const device of devices) await settle(device, id);

  async function drawOffline(device) {
    await device.setOnline(false);
    await device.draw(strokes.length, id);
    strokes.push(strokes.length);
  }

  // Resolves to whether the sync had that many steps. It leaves the device offline.
  async function syncWithFault(device, kind, step) {
    await device.setOnline(false);
    await device.whenIdle();
    const clearUp = arm(device, kind, step);
    await device.reconnect();
    await device.whenIdle();
    return clearUp();
  }

  async function expectAgreement(writer, reader) {
    await settle(writer, id);
    await eventually(async () => {
      await settle(reader, id);
      expect(reader.status(id).revision).toBe(writer.status(id).revision);
    });
    expect(await reader.read(id)).toEqual(await writer.read(id));
    expect(await reader.strokesOf(id)).toEqual(strokes);
    for (const device of devices) expect(await device.drafts()).toHaveLength(1);
  }

  return { id, devices, drawOffline, syncWithFault, expectAgreement };
}

test.each(KINDS)('an upload survives %s at every step', async (kind) => {
  const { devices, drawOffline, syncWithFault, expectAgreement } = await twoDevices();
  const [writer, reader] = devices;
  let step = 0;
  for (let hasStruck = true; hasStruck; step++) {
    await drawOffline(writer);
    hasStruck = await syncWithFault(writer, kind, step);
    // Drawing on before the retry is what would turn a lost reply into a false conflict.
    await drawOffline(writer);
    await expectAgreement(writer, reader);
  }
  expect(step).toBeGreaterThan(3);
});

test.each(KINDS)('a download survives %s at every step', async (kind) => {
  const { id, devices, drawOffline, syncWithFault, expectAgreement } = await twoDevices();
  const [writer, reader] = devices;
  let step = 0;
  for (let hasStruck = true; hasStruck; step++) {
    await reader.setOnline(false);
    const before = await reader.read(id);
    await drawOffline(writer);
    await settle(writer, id);
    hasStruck = await syncWithFault(reader, kind, step);

    const after = await reader.read(id);
    expect([before, await writer.read(id)]).toContainEqual(after);
    const hasArrived = JSON.stringify(after) !== JSON.stringify(before);
    if (hasArrived) await drawOffline(reader);
    await (hasArrived ? expectAgreement(reader, writer) : expectAgreement(writer, reader));
  }
  expect(step).toBeGreaterThan(3);
});

test('two devices that take turns agree through a seeded run of mixed faults', async () => {
  const { id, devices, drawOffline, syncWithFault, expectAgreement } = await twoDevices();
  const fault = fc.tuple(fc.constantFrom(...KINDS), fc.nat(5));
  const turn = fc.tuple(fc.nat(1), fc.array(fault, { minLength: 1, maxLength: 3 }), fault);
  for (const [who, uploadFaults, downloadFault] of fc.sample(turn, { seed: 5, numRuns: 6 })) {
    const [writer, reader] = [devices[who], devices[1 - who]];
    await reader.setOnline(false);
    for (const [kind, step] of uploadFaults) {
      await drawOffline(writer);
      await syncWithFault(writer, kind, step);
    }
    await settle(writer, id);
    await syncWithFault(reader, ...downloadFault);
    await expectAgreement(writer, reader);
  }
});
