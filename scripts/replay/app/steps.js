// What each replay step asks of the editor.
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { completeBrush } from '../../../rules/brush';
import { readHex } from '../../../rules/colour';
import { newLayer, presetNamed } from '../../../src/engine';
import { exportOpenRaster, importOpenRaster } from '../../../src/store/drafts/openRaster';
import * as editor from '../../../src/store/editor';
import { runtimeOf } from '../../../src/store/editor/turns';
import { brushChosen, colourChosen } from '../../../src/store/tools/slice';
import { LAYER_FIELDS } from './checks';
import { replayDrag } from './drag';
import { replayStroke } from './stroke';

const fieldsOf = (step) =>
  Object.fromEntries(Object.entries(step).filter(([name]) => name !== 'do'));
const readBytes = (file) => new Uint8Array(fs.readFileSync(file));
const plainly =
  (thunk) =>
  (step, { dispatch }) =>
    dispatch(thunk());

function openFile(file) {
  const descriptor = fs.openSync(file);
  return {
    size: fs.fstatSync(descriptor).size,
    async read(start, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, start));
    },
    close: () => fs.closeSync(descriptor),
  };
}

// What the editor does once it has been idle for a while.
const compressTiles = (dispatch, getState, extra) =>
  runtimeOf(extra).open.workspace.compress(() => false);

function pngOptions({ layer: index }, { layers }) {
  if (index === undefined) return {};
  if (!layers[index]) throw new Error(`there is no layer ${index}`);
  return { layers: [newLayer({ tiles: layers[index].tiles })], paper: null };
}

export const STEPS = {
  brush(step, { dispatch }) {
    const { preset, ...settings } = fieldsOf(step);
    dispatch(brushChosen(completeBrush({ ...presetNamed(preset), ...settings })));
  },
  colour: ({ hex }, { dispatch }) => void dispatch(colourChosen(readHex(hex))),
  stroke: replayStroke,
  drag: replayDrag,
  undo: plainly(editor.undo),
  redo: plainly(editor.redo),
  pick: ({ x, y }, { dispatch }) => dispatch(editor.pickColour({ x, y })),
  addLayer: plainly(editor.addLayer),
  duplicateLayer: plainly(editor.duplicateLayer),
  deleteLayer: plainly(editor.deleteLayer),
  clearLayer: plainly(editor.clearLayer),
  mergeDown: plainly(() => editor.mergeDown({ confirmed: true })),
  selectLayer: ({ index }, context) =>
    context.dispatch(editor.selectLayer(context.editor().artwork.layers[index]?.id)),
  moveLayer: ({ index }, context) =>
    context.dispatch(editor.moveLayer({ id: context.editor().selectedLayerId, index })),
  setLayer: (step, context) =>
    context.dispatch(editor.setLayer({ ...fieldsOf(step), id: context.editor().selectedLayerId })),

  layers(step, context) {
    const { artwork, selectedLayerId } = context.editor();
    const listed = (layer) =>
      Object.fromEntries(Object.keys(LAYER_FIELDS).map((name) => [name, layer[name]]));
    return {
      layers: artwork.layers.map(listed),
      selected: artwork.layers.findIndex(({ id }) => id === selectedLayerId),
      width: artwork.width,
      height: artwork.height,
    };
  },

  async transform(step, { dispatch }) {
    const { mirror, ...fields } = fieldsOf(step);
    const begun = await dispatch(editor.beginTransform());
    if (begun.refused) return begun;
    const mirrors = { mirrorX: mirror === 'horizontal', mirrorY: mirror === 'vertical' };
    dispatch(editor.transformChanged({ ...fields, ...mirrors }));
    const confirmed = await dispatch(editor.confirmTransform());
    dispatch(editor.cancelTransform());
    return confirmed;
  },

  importImage: ({ file, reference }, { dispatch, locate }) =>
    dispatch(editor.importPhoto({ bytes: readBytes(locate(file)), reference })),

  async open({ file }, { dispatch, locate }) {
    const opened = openFile(locate(file));
    const { draftId, ...result } = await dispatch(importOpenRaster(opened));
    opened.close();
    return draftId ? { ...result, ...(await dispatch(editor.openEditor({ draftId }))) } : result;
  },

  async export(step, context) {
    const isPng = /\.png$/i.test(step.file);
    const options = pngOptions(step, context.editor().artwork);
    const file = context.locate(step.file);
    const append = (bytes) => fs.appendFileSync(file, bytes);
    fs.writeFileSync(file, '');
    const result = await context.dispatch(
      isPng ? editor.exportPng(append, options) : exportOpenRaster(append),
    );
    if (result.refused) fs.rmSync(file);
    return result;
  },

  pause: ({ ms }) => sleep(ms),
  async reopen({ compressed }, { dispatch, editor: current }) {
    if (!(await dispatch(editor.saveDraft())).saved) return { refused: current().saveError };
    if (compressed) await dispatch(compressTiles);
    let startMs;
    await dispatch(editor.reopenEditor(() => (startMs = performance.now())));
    await dispatch(editor.getEasel()).whenCurrent();
    return { openMs: performance.now() - startMs };
  },
};
