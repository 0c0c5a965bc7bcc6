// When the open draft is saved, and what a full disk or a damaged tile may cost.
import { breakDisk, mendDisk, wipeDisk } from '../../../tests/support/phone/disk';
import { eventually } from '../../../tests/support/eventually';
import { listDrafts, openDraft } from '../../storage/drafts';
import { assembleStore } from '../assemble';
import tools from '../tools/slice';
import * as editor from '.';

const blank = { width: 512, height: 512, paper: null };
const at = (x, y) => ({ x, y, pressure: 1, timeMs: 0 });
let store;

const open = (options) => store.dispatch(editor.openEditor({ draftId: 'one', blank, ...options }));
const isInked = async (x, y) => Boolean((await store.dispatch(editor.sampleColour({ x, y }))).hex);

function dot(x, y) {
  store.dispatch(editor.beginStroke(at(x, y), 'pen'));
  return store.dispatch(editor.endStroke());
}

async function reopen() {
  expect(await store.dispatch(editor.closeEditor())).toEqual({ saved: true });
  await open();
}

beforeEach(() => {
  wipeDisk();
  store = assembleStore([editor, { reducers: { tools } }]);
});

afterEach(() => store.dispatch(editor.closeEditor({ discard: true })));

test('an untouched canvas leaves no draft, and a pause after a stroke saves one', async () => {
  await open();
  await reopen();
  expect(await listDrafts('guest')).toEqual([]);
  await dot(50, 50);
  await eventually(async () => expect(await listDrafts('guest')).toHaveLength(1));
});

test('leaving in the middle of a stroke keeps it', async () => {
  await open();
  store.dispatch(editor.beginStroke(at(50, 50), 'pen'));
  await reopen();
  expect(await isInked(50, 50)).toBe(true);
});

test('a full disk drops undo steps, says so, and keeps the drawing for the next save', async () => {
  await open({ budgetBytes: 2 ** 18 });
  const places = [30, 80, 130, 180, 230];
  for (const x of places) await dot(x, 50);
  await store.dispatch(editor.getEasel()).whenSettled();

  breakDisk();
  await dot(300, 300);
  expect(await store.dispatch(editor.closeEditor())).toEqual({ saved: false });
  const { status, past, saveError } = store.getState().editor;
  expect([status, saveError]).toEqual(['open', expect.stringContaining('No space left')]);
  expect(past.length).toBeLessThan(places.length);

  mendDisk();
  await reopen();
  for (const x of places) expect(await isInked(x, 50)).toBe(true);
  expect(await isInked(300, 300)).toBe(true);
});

test('a damaged tile is reported, and work on another layer is still saved', async () => {
  await open();
  await dot(50, 50);
  await store.dispatch(editor.closeEditor());
  const session = await openDraft('guest', 'one');
  await session.writeTile(session.record.artwork.layers[0].tiles['0,0'], 'png', new Uint8Array(9));
  await session.close();

  await open();
  expect((await dot(60, 60)).refused).toContain('damaged');
  await store.dispatch(editor.addLayer());
  await dot(400, 400);
  await reopen();
  expect(await isInked(400, 400)).toBe(true);
});
