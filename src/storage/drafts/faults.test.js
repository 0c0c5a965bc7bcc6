// A kill or a full disk at every single write, and files damaged afterwards.
import fs from 'node:fs';
import fc from 'fast-check';
import { breakDisk, countDiskChanges, mendDisk, wipeDisk } from '../../../tests/support/phone/disk';
import { cappedRuns, outcomeWithinCap } from '../../../tests/support/withinCaps';
import { deleteDraft, listDrafts, moveDraft, openDraft } from '.';
import {
  bytesOf,
  diskPath,
  fileCountAtRest,
  filesOf,
  paint,
  readDraft,
  SCOPE,
  storeDraft,
  tilesOf,
} from './testing/painting';

let mockRun = 0;
jest.mock('./runs', () => ({
  currentRun: () => `run${mockRun}`,
  isRunAlive: (id) => id === `run${mockRun}`,
}));

async function restart() {
  mendDisk();
  mockRun++;
  await listDrafts(SCOPE);
}

beforeEach(wipeDisk);

const FIRST = { '0,0': 'sky', '1,0': 'sea' };
const SECOND = { ...FIRST, '0,0': 'cloud' };
const THIRD = { ...SECOND, '1,0': 'boat', '1,1': 'fish' };

// Runs `work` once for each change that it makes to the disk, failing at that change.
async function failAtEveryChange(how, { prepare, work, check }) {
  let changes = Infinity;
  for (let after = -1; after < changes; after++) {
    wipeDisk();
    const state = (await prepare()) ?? {};
    const before = countDiskChanges();
    if (after >= 0) breakDisk({ after, how });
    await work(state).catch((error) => expect(error.message).toMatch(/killed|No space/));
    if (after < 0) changes = countDiskChanges() - before;
    await check(state);
  }
  expect(changes).toBeGreaterThan(1);
}

async function expectOnlyWhatIsNeeded() {
  for (const id of fs.existsSync(diskPath('')) ? fs.readdirSync(diskPath('')) : []) {
    const labels = await readDraft(id);
    const tileIds = new Set(filesOf(id).map((name) => name.replace(/^(raw|png)\/(.*)\..*/, '$2')));
    expect(tileIds.size).toBe(fileCountAtRest(labels));
  }
}

async function editTwice(state) {
  const session = (state.session = await openDraft(SCOPE, 'a'));
  await paint(session, { '0,0': 'cloud' });
  state.saved = SECOND;
  await session.writeTile(tilesOf(session)['0,0'], 'png', bytesOf('cloud'));
  await paint(session, { '1,0': 'boat', '1,1': 'fish' });
  state.saved = THIRD;
  await session.sweep(new Set());
  await session.close();
}

describe.each(['killed', 'full'])('when %s at any write', (how) => {
  test('the last acknowledged save opens, and nothing else stays', () =>
    failAtEveryChange(how, {
      prepare: () => storeDraft('a', FIRST),
      work: editTwice,
      async check({ saved = FIRST }) {
        await restart();
        expect(await readDraft('a')).toEqual(saved);
        await expectOnlyWhatIsNeeded();
      },
    }));

  test('a first save gives a whole draft or none', () =>
    failAtEveryChange(how, {
      prepare: () => {},
      work: () => storeDraft('a', FIRST),
      async check() {
        await restart();
        expect([null, FIRST]).toContainEqual(await readDraft('a'));
        expect((await listDrafts(SCOPE)).filter(({ damaged }) => damaged)).toEqual([]);
        await expectOnlyWhatIsNeeded();
      },
    }));

  test('a fork harms neither draft', () =>
    failAtEveryChange(how, {
      async prepare() {
        await storeDraft('a', FIRST);
        const late = await openDraft(SCOPE, 'a');
        await storeDraft('a', { '1,1': 'theirs' });
        return { late };
      },
      async work(state) {
        state.forked = (await paint(state.late, { '0,0': 'cloud' })).forked;
      },
      async check({ late, forked }) {
        await restart();
        expect(await readDraft('a')).toEqual({ ...FIRST, '1,1': 'theirs' });
        expect(await listDrafts(SCOPE)).toHaveLength(forked ? 2 : 1);
        if (forked) expect(await readDraft(late.id)).toEqual(SECOND);
        await expectOnlyWhatIsNeeded();
      },
    }));

  test('a move can be done again, and gives one draft', () =>
    failAtEveryChange(how, {
      prepare: () => storeDraft('a', FIRST),
      work: () => moveDraft(SCOPE, 'a', 'user-1'),
      async check() {
        await restart();
        for (const { id } of await listDrafts(SCOPE)) await moveDraft(SCOPE, id, 'user-1');
        expect(await listDrafts('user-1')).toHaveLength(1);
        expect(await readDraft('a', 'user-1')).toEqual(FIRST);
      },
    }));
});

test('once there is room again, the same session saves in place', () =>
  failAtEveryChange('full', {
    prepare: () => storeDraft('a', FIRST),
    work: editTwice,
    async check({ session, saved = FIRST }) {
      mendDisk();
      if (saved === THIRD) return;
      expect(await paint(session, { '2,2': 'later' })).toEqual({ forked: false });
      await session.close();
      expect(await readDraft('a')).toEqual({ ...saved, '2,2': 'later' });
      await expectOnlyWhatIsNeeded();
    },
  }));

test('a full disk still opens and deletes drafts', async () => {
  await storeDraft('a', FIRST);
  breakDisk({ how: 'full' });
  expect(await readDraft('a')).toEqual(FIRST);
  await deleteDraft(SCOPE, 'a');
  expect(filesOf('a')).toEqual([]);
});

test.each(['manifest', 'contents'])(
  'when power fails before the newest %s is written out, the save before it opens',
  async (kind) => {
    await storeDraft('a', FIRST);
    const before = filesOf('a');
    await paint(await openDraft(SCOPE, 'a'), { '0,0': 'cloud' });
    const newest = filesOf('a').find((name) => name.startsWith(kind) && !before.includes(name));
    fs.truncateSync(diskPath('a', newest));
    await restart();
    expect(await readDraft('a')).toEqual(FIRST);
    await storeDraft('a', { '0,0': 'cloud' });
    expect(await readDraft('a')).toEqual(SECOND);
  },
);

test('a draft from a newer app says so, and is left untouched', async () => {
  await paint(await openDraft(SCOPE, 'a'), FIRST);
  fs.writeFileSync(diskPath('a', 'manifest.2'), '{"format":2}');
  const files = filesOf('a');
  await restart();
  await expect(openDraft(SCOPE, 'a')).rejects.toMatchObject({ problem: 'newer' });
  expect(await listDrafts(SCOPE)).toEqual([
    { id: 'a', damaged: true, problem: expect.stringContaining('newer version') },
  ]);
  expect(filesOf('a')).toEqual(files);
});

describe('damaged files', () => {
  // Puts `value` in the place of the nth value of the JSON.
  function replaceValue(text, nth, value) {
    let count = 0;
    const replaced = JSON.stringify(JSON.parse(text), (_, found) =>
      count++ === nth ? value : found,
    );
    return Buffer.from(replaced);
  }

  const damage = fc.oneof(
    fc.nat().map((at) => (bytes) => bytes.subarray(0, at % bytes.length)),
    fc.tuple(fc.nat(), fc.nat(255)).map(([at, byte]) => (bytes) => {
      bytes[at % bytes.length] = byte;
      return bytes;
    }),
    fc.tuple(fc.nat(22), fc.jsonValue()).map(
      ([nth, value]) =>
        (bytes) =>
          replaceValue(bytes.toString(), nth, value),
    ),
  );

  test('give a message or a usable record, and never stop the other drafts', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom('manifest', 'contents'), damage, async (kind, spoil) => {
        wipeDisk();
        await storeDraft('good', FIRST);
        await storeDraft('bad', FIRST);
        const files = filesOf('bad');
        const file = diskPath(
          'bad',
          files.find((name) => name.startsWith(kind)),
        );
        fs.writeFileSync(file, spoil(fs.readFileSync(file)));
        await restart();

        expect((await listDrafts(SCOPE)).map(({ id }) => id).sort()).toEqual(['bad', 'good']);
        const opened = await outcomeWithinCap(() => openDraft(SCOPE, 'bad'));
        if (opened instanceof Error) {
          expect(opened.message).toMatch(/damaged|newer version/);
        } else {
          expect(opened.record.artwork.layers[0].opacity).toBeLessThanOrEqual(100);
          await opened.close();
        }
        expect(filesOf('bad')).toEqual(files);
        expect(await readDraft('good')).toEqual(FIRST);
        await deleteDraft(SCOPE, 'bad');
        expect(filesOf('bad')).toEqual([]);
      }),
      cappedRuns(7, 60),
    ));
});
