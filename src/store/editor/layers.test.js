// Merge down asks first when, and only when, the picture would change.
import { wipeDisk } from '../../../tests/support/phone/disk';
import { plainImage } from '../../engine/files/testing/archives';
import { pngBytes, using } from '../../engine/tiles/images';
import { getGraphics } from '../../utils/graphics';
import { assembleStore } from '../assemble';
import {
  closeEditor,
  importPhoto,
  mergeDown,
  openEditor,
  reducers,
  selectLayer,
  setLayer,
} from '.';
import { mirror } from './mirror';

const { dispatch, getState } = assembleStore([{ reducers, middleware: [mirror] }]);
const editor = () => getState().editor;

beforeEach(() => {
  wipeDisk();
  return dispatch(openEditor({ draftId: 'a', blank: { width: 512, height: 512, paper: null } }));
});
afterEach(() => dispatch(closeEditor({ discard: true })));

const COLOURS = ['#c86432', '#3c8cdc', '#50c878', '#e0d040'];

// Squares in the middle of the canvas, bottom first. The third is selected.
async function stack(squares) {
  for (const [index, { side = 40, ...fields }] of squares.entries()) {
    const bytes = using(plainImage(COLOURS[index], side), (image) =>
      pngBytes(getGraphics(), image),
    );
    await dispatch(importPhoto({ bytes }));
    await dispatch(setLayer({ id: editor().selectedLayerId, ...fields }));
  }
  await dispatch(selectLayer(editor().artwork.layers[3].id));
}

const [CLIPPED, MULTIPLY] = [{ clipped: true }, { blendMode: 'multiply' }];

test.each([
  ['two half-opaque layers', [{}, { opacity: 50 }, { opacity: 50 }]],
  ['a blend that lies wholly on the layer below', [{ side: 90 }, {}, { ...MULTIPLY, side: 20 }]],
  ['a clipped blend onto its base', [{}, { opacity: 60 }, { ...CLIPPED, ...MULTIPLY, side: 90 }]],
  ['two layers clipped to one base', [{}, CLIPPED, { ...CLIPPED, opacity: 50, side: 90 }]],
])('merges %s without asking', async (_, squares) => {
  await stack(squares);
  expect(await dispatch(mergeDown())).toEqual({});
  expect(editor().artwork.layers).toHaveLength(squares.length);
});

test.each([
  ['a blend that also lies on other layers', [{ side: 90 }, {}, { ...MULTIPLY, side: 60 }]],
  ['a Normal layer onto a blended one', [{}, MULTIPLY, {}]],
  ['a free layer onto a clipped one', [{}, CLIPPED, { side: 90 }]],
  ['a base onto a larger layer', [{}, { side: 90 }, {}, { ...CLIPPED, side: 90 }]],
])('asks before merging %s, and changes nothing until it is confirmed', async (_, squares) => {
  await stack(squares);
  const before = editor().artwork;
  expect((await dispatch(mergeDown())).question).toMatch(/will change how the picture looks/);
  expect(editor().artwork).toBe(before);
  expect(await dispatch(mergeDown({ confirmed: true }))).toEqual({});
  expect(editor().artwork.layers).toHaveLength(squares.length);
});
