// Saving, listing, copying and deleting drafts, and what stays on disk afterwards.
import fs from 'node:fs';
import { Directory, File } from 'expo-file-system';
import { countDiskChanges, wipeDisk } from '../../../tests/support/phone/disk';
import {
  copyDraft,
  deleteDraft,
  isDraftOpen,
  listDrafts,
  moveDraft,
  openDraft,
  thumbnailUri,
} from '.';
import {
  artworkOf,
  bytesOf,
  fileCountAtRest,
  filesOf,
  paint,
  readDraft,
  SCOPE,
  storeDraft,
  tilesOf,
  writeTiles,
} from './testing/painting';

beforeEach(wipeDisk);
afterEach(() => jest.restoreAllMocks());

const PICTURE = { '0,0': 'sky', '-1,2': 'sea' };

test('a save opens again with every field', async () => {
  const session = await openDraft(SCOPE, 'a');
  expect(session.record).toBeNull();
  const fields = {
    artwork: artworkOf(await writeTiles(session, PICTURE)),
    composite: await writeTiles(session, { '0,0': 'flat' }),
    selectedLayerId: 'layer',
    title: '猫 "<b>"',
    challenge: { id: 'c', title: 'Cats' },
  };
  await session.commit({ ...fields, thumbnail: bytesOf('small') });
  await session.close();

  const { record } = await openDraft(SCOPE, 'a');
  expect(record).toEqual({ ...fields, version: 1, updatedAt: expect.any(String) });
  expect(await readDraft('a')).toEqual(PICTURE);
  const [summary] = await listDrafts(SCOPE);
  expect(summary).toMatchObject({ id: 'a', damaged: false, title: fields.title, width: 512 });
  expect(fs.readFileSync(new URL(await thumbnailUri(SCOPE, summary)).pathname, 'utf8')).toBe(
    'small',
  );
});

test('a draft that is opened and never changed leaves nothing', async () => {
  const before = countDiskChanges();
  await (await openDraft(SCOPE, 'a')).close();
  expect(countDiskChanges()).toBe(before);
});

test('a save that would not open is refused, and the last one stays', async () => {
  await storeDraft('a', PICTURE);
  const session = await openDraft(SCOPE, 'a');
  await expect(session.commit({ artwork: artworkOf({ '0,0': 'unwritten' }) })).rejects.toThrow(
    'missing',
  );
  await expect(session.commit({ artwork: { ...artworkOf({}), layers: [] } })).rejects.toThrow(
    'not valid',
  );
  expect(await readDraft('a')).toEqual(PICTURE);
});

test('a png replaces its raw file, for a session that was open before too', async () => {
  await storeDraft('a', { '0,0': 'raw' });
  const [editor, sync] = [await openDraft(SCOPE, 'a'), await openDraft(SCOPE, 'a')];
  const [id] = sync.rawTileIds();
  await sync.writeTile(id, 'png', bytesOf('png'));
  expect(sync.rawTileIds()).toEqual([]);
  expect(await editor.readTile(id)).toEqual({ encoding: 'png', bytes: bytesOf('png') });
  expect(filesOf('a').filter((name) => name.includes(id))).toEqual([`png/${id}.png`]);
});

test('storage stays bounded over many saves, and undo spill goes on closing', async () => {
  const session = await openDraft(SCOPE, 'a');
  const history = [];
  for (let step = 0; step < 40; step++) {
    await paint(session, { '0,0': `step ${step}` });
    history.push(tilesOf(session)['0,0']);
    await session.sweep(new Set(history.slice(-5)));
    expect(filesOf('a').length).toBeLessThanOrEqual(12);
  }
  expect((await session.readTile(history.at(-5))).bytes).toEqual(bytesOf('step 35'));
  await session.close();
  expect(filesOf('a')).toHaveLength(fileCountAtRest({ '0,0': 'step 39' }));
});

test('a commit and a sweep list no tiles, and the list of drafts reads no tile map', async () => {
  const many = Object.fromEntries([...Array(50).keys()].map((n) => [`${n},0`, 'tile']));
  const session = await openDraft(SCOPE, 'a');
  await paint(session, many);
  const [list, text] = [
    jest.spyOn(Directory.prototype, 'list'),
    jest.spyOn(File.prototype, 'text'),
  ];

  await paint(session, { '0,0': 'changed' });
  await session.sweep(new Set(Object.values(tilesOf(session))));
  await listDrafts(SCOPE);

  expect(Math.max(...list.mock.results.map(({ value }) => value.length))).toBeLessThan(10);
  expect(text.mock.contexts.filter(({ name }) => !name.startsWith('manifest.'))).toEqual([]);
});

test('drafts are listed newest first, each in its own scope', async () => {
  const clock = jest.spyOn(Date.prototype, 'toISOString');
  for (const [id, year] of [
    ['a', 2021],
    ['b', 2023],
    ['c', 2022],
  ]) {
    clock.mockReturnValue(`${year}-01-01T00:00:00.000Z`);
    await storeDraft(id, PICTURE);
  }
  await storeDraft('theirs', PICTURE, 'user-1');
  expect((await listDrafts(SCOPE)).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
  expect((await listDrafts('user-1')).map(({ id }) => id)).toEqual(['theirs']);
});

test('a copy outlives its original, and a deleted draft leaves no file', async () => {
  await storeDraft('a', PICTURE);
  const copyId = await copyDraft(SCOPE, 'a');
  await deleteDraft(SCOPE, 'a');
  expect(filesOf('a')).toEqual([]);
  expect(await isDraftOpen(SCOPE, copyId)).toBe(false);
  expect(await readDraft(copyId)).toEqual(PICTURE);
});

test('a move keeps the id, unless another draft has it there', async () => {
  await storeDraft('a', PICTURE);
  expect(await moveDraft(SCOPE, 'a', 'user-1')).toBe('a');
  await storeDraft('a', { '0,0': 'first' });
  await storeDraft('a', { '0,0': 'other' });
  const movedId = await moveDraft(SCOPE, 'a', 'user-1');
  expect(await readDraft('a', 'user-1')).toEqual(PICTURE);
  expect(await readDraft(movedId, 'user-1')).toEqual({ '0,0': 'other' });
  expect(await listDrafts(SCOPE)).toEqual([]);
});

test('an id cannot name a path outside its scope', async () => {
  await expect(openDraft(SCOPE, '../user-1/a')).rejects.toThrow('not the id');
  await expect(deleteDraft(SCOPE, '')).rejects.toThrow('not the id');
});
