// Several sessions on one draft, as two tabs, or as sync beside the editor.
import fs from 'node:fs';
import fc from 'fast-check';
import { wipeDisk } from '../../../tests/support/phone/disk';
import { deleteDraft, listDrafts, openDraft } from '.';
import {
  artworkOf,
  bytesOf,
  diskPath,
  fileCountAtRest,
  filesOf,
  labelsOf,
  paint,
  readDraft,
  SCOPE,
  storeDraft,
  tilesOf,
  writeTiles,
} from './testing/painting';

// Each call waits a seeded number of turns first, which shuffles the steps of the sessions.
let mockDelays = null;
jest.mock('../files', () => {
  const delayed =
    (call) =>
    async (...parameters) => {
      for (let turns = mockDelays?.next().value ?? 0; turns > 0; turns--) await null;
      return call(...parameters);
    };
  // Replay's twin of the module works on the same disk, and is many times quicker here.
  const calls = jest.requireActual('../files.node');
  calls.setRoot(require('../../../tests/support/phone/disk').documentFolder);
  return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, delayed(call)]));
});

const START = { '0,0': 'sky', '1,0': 'sea' };

beforeEach(async () => {
  mockDelays = null;
  wipeDisk();
  await storeDraft('a', START);
});

test('the tab that saves second keeps its work, and its undo, as a new draft', async () => {
  const [first, second] = [await openDraft(SCOPE, 'a'), await openDraft(SCOPE, 'a')];
  const beforeEdit = tilesOf(second);
  await paint(first, { '0,0': 'one', '1,0': 'two' });
  await first.close();

  expect(await paint(second, { '0,0': 'other' })).toEqual({ forked: true });
  expect(second.id).not.toBe('a');
  expect(await labelsOf(second, beforeEdit)).toEqual(START);
  expect(await paint(second, { '1,1': 'more' })).toEqual({ forked: false });
  await second.close();
  expect(await readDraft('a')).toEqual({ '0,0': 'one', '1,0': 'two' });
  expect(await readDraft(second.id)).toEqual({ ...START, '0,0': 'other', '1,1': 'more' });
});

test('work on a draft that another tab deleted is kept as a new draft', async () => {
  const session = await openDraft(SCOPE, 'a');
  await deleteDraft(SCOPE, 'a');
  expect(await listDrafts(SCOPE)).toEqual([]);
  expect(await paint(session, { '1,1': 'mine' })).toEqual({ forked: true });
  expect(await readDraft(session.id)).toEqual({ ...START, '1,1': 'mine' });
  expect(filesOf('a')).toEqual([]);
});

test('a draft that was deleted and stored again under its id is not overwritten', async () => {
  const session = await openDraft(SCOPE, 'a');
  await deleteDraft(SCOPE, 'a');
  await storeDraft('a', { '0,0': 'downloaded' });
  expect(await paint(session, { '1,1': 'mine' })).toEqual({ forked: true });
  expect(await readDraft('a')).toEqual({ '0,0': 'downloaded' });
});

test('a session that may not fork is told that it was overtaken', async () => {
  const download = await openDraft(SCOPE, 'a');
  await storeDraft('a', { '0,0': 'newer' });
  expect(await paint(download, { '0,0': 'stale' }, { fork: false })).toMatchObject({
    overtaken: true,
  });
  await download.close();
  expect(await listDrafts(SCOPE)).toHaveLength(1);
  expect(filesOf('a')).toHaveLength(fileCountAtRest(START));
});

// One session's random steps. It checks that every tile of its history can still be read.
async function act(steps, name, { saves, withDeletes }) {
  const session = await openDraft(SCOPE, 'a');
  const history = [{ tiles: tilesOf(session), labels: await labelsOf(session) }];
  for (const [index, step] of steps.entries()) {
    const { tiles, labels } = history.at(-1);
    if (step === 'paint') {
      const change = { [`${index % 2},0`]: `${name}.${index}` };
      const written = await writeTiles(session, change);
      history.push({ tiles: { ...tiles, ...written }, labels: { ...labels, ...change } });
    } else if (step === 'undo' && history.length > 1) history.pop();
    else if (step === 'sweep') {
      await session.sweep(new Set(history.flatMap((state) => Object.values(state.tiles))));
    } else if (step === 'compress') {
      for (const key of Object.keys(tiles)) {
        await session.writeTile(tiles[key], 'png', bytesOf(labels[key]));
      }
    } else if (step === 'save') {
      await session.commit({ artwork: artworkOf(tiles), thumbnail: bytesOf('thumbnail') });
      saves.push({ id: session.id, version: session.record.version, labels });
    } else if (step === 'delete' && withDeletes) await deleteDraft(SCOPE, 'a');
    for (const state of history) expect(await labelsOf(session, state.tiles)).toEqual(state.labels);
  }
  await session.close();
}

test('however their steps interleave, sessions lose no tile and no save, and leave no litter', () => {
  const step = fc.constantFrom(
    'paint',
    'paint',
    'save',
    'save',
    'undo',
    'sweep',
    'compress',
    'delete',
  );
  const tab = fc.array(fc.array(step, { maxLength: 7 }), { minLength: 1, maxLength: 3 });
  const delays = fc.infiniteStream(fc.constantFrom(0, 0, 0, 1, 5, 30, 400));
  return fc.assert(
    fc.asyncProperty(
      fc.tuple(tab, tab, tab),
      delays,
      fc.boolean(),
      async (tabs, turns, withDeletes) => {
        mockDelays = null;
        wipeDisk();
        await storeDraft('a', START);
        mockDelays = turns;
        const saves = [];
        const runTab = async (visits, name) => {
          for (const [visit, steps] of visits.entries()) {
            await act(steps, `${name}.${visit}`, { saves, withDeletes });
          }
        };
        await Promise.all(tabs.map(runTab));
        mockDelays = null;

        for (const id of fs.readdirSync(diskPath(''))) {
          const files = filesOf(id);
          const labels = await readDraft(id);
          expect(files).toHaveLength(fileCountAtRest(labels));
          if (id === 'a' && withDeletes) continue;
          const own = saves.filter((save) => save.id === id).sort((a, b) => a.version - b.version);
          expect(new Set(own.map(({ version }) => version)).size).toBe(own.length);
          expect(labels).toEqual(own.at(-1)?.labels ?? START);
        }
      },
    ),
    { seed: 11, numRuns: 60, endOnFailure: true },
  );
});
