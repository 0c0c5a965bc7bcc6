// The tools' memory: colours, brushes, the palette, and what survives a restart.
import fc from 'fast-check';
import { eventually } from '../../../tests/support/eventually';
import { presetNamed } from '../../engine';
import { assembleStore } from '../assemble';
import { customBrushDeleted, customBrushRenamed } from '../library';
import * as tools from '.';
import { saveAsCustom } from './customBrushes';
import { hexOfHsv, hsvOfHex } from './hsv';
import { keepColour } from './palette';
import {
  brushAdjusted,
  brushChosen,
  brushReset,
  colourChosen,
  hsvChanged,
  selectBrush,
  toolChosen,
} from './slice';

const hexOf = (number) => `#${number.toString(16).padStart(6, '0')}`;

function storeAfter(...actions) {
  const store = assembleStore([{ reducers: tools.reducers }]);
  actions.forEach(store.dispatch);
  return store;
}

test('every colour survives the trip through hue, saturation and value', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff).map(hexOf), (hex) => {
      expect(hexOfHsv(hsvOfHex(hex, { h: 0, s: 0, v: 0 }))).toBe(hex);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('1% is one percent', () => {
  expect(hexOfHsv({ h: 1, s: 100, v: 1 })).toBe('#030000');
  expect(hexOfHsv({ h: 1, s: 1, v: 100 })).toBe('#fffcfc');
});

test.each([
  ['black on the slider', hsvChanged({ v: 0 }), { v: 100 }],
  ['a typed black', colourChosen('#000000'), { v: 100 }],
  ['a typed grey', colourChosen('#808080'), { s: 100, v: 100 }],
])('hue survives %s', (_, there, back) => {
  const store = storeAfter(colourChosen('#0000ff'), there, hsvChanged(back));
  expect(store.getState().tools.colour).toBe('#0000ff');
});

test('each tool and each brush keeps its own size until it is reset', () => {
  const pencil = presetNamed('Pencil');
  const { dispatch, getState } = storeAfter(
    brushChosen(pencil),
    brushAdjusted({ size: 3 }),
    toolChosen('eraser'),
    brushAdjusted({ size: 150 }),
    brushChosen(presetNamed('Ink pen')),
    brushChosen(pencil),
  );
  expect(getState().tools.brushes).toMatchObject({ brush: { size: 3 }, eraser: { size: 150 } });
  [brushReset(pencil), brushChosen(pencil)].forEach(dispatch);
  expect(selectBrush(getState())).toEqual(pencil);
});

test('a custom brush takes the changes, and follows its renaming and deletion', () => {
  const { dispatch, getState } = storeAfter(brushAdjusted({ hardness: 10 }), saveAsCustom('Fog'));
  const [{ id, hardness }] = getState().library.brushes;
  expect(hardness).toBe(10);
  dispatch(customBrushRenamed({ id, name: 'Mist' }));
  expect(selectBrush(getState())).toMatchObject({ id, name: 'Mist' });
  dispatch(customBrushDeleted(id));
  expect(selectBrush(getState())).toEqual(presetNamed('Round brush'));
});

test('a 65th palette colour is refused with the reason', () => {
  const state = storeAfter(
    ...Array.from({ length: 65 }, (_, n) => keepColour(hexOf(n))),
  ).getState();
  expect(state.library.palette).toHaveLength(64);
  expect(state.toast.message).toMatch('64 colours');
});

test('colour and sizes come back after a restart, with the brush in hand', async () => {
  const { dispatch } = assembleStore([tools]);
  [colourChosen('#336699'), toolChosen('smudge'), brushAdjusted({ size: 77 })].forEach(dispatch);
  await eventually(async () => {
    const restarted = assembleStore([tools]);
    await restarted.dispatch(tools.start());
    expect(restarted.getState().tools).toMatchObject({
      tool: 'brush',
      colour: '#336699',
      brushes: { smudge: { size: 77 } },
    });
  });
});
