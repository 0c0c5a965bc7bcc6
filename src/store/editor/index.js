// The editor's part of the store.
import { autosave } from './autosave';
import { mirror } from './mirror';
import editor, { editorActions } from './slice';

export const reducers = { editor };
export const middleware = [mirror, autosave];

export const {
  cancelTransform,
  draftSaved,
  editorClosed,
  previewLayer,
  readOnlyChanged,
  transformChanged,
} = editorActions;
export {
  addLayer,
  clearLayer,
  deleteLayer,
  duplicateLayer,
  mergeDown,
  moveLayer,
  selectLayer,
  setLayer,
} from './layers';
export { closeEditor, openEditor, reopenEditor } from './opening';
export {
  beginStroke,
  cancelStroke,
  endStroke,
  extendStroke,
  getEasel,
  pickColour,
  redo,
  sampleColour,
  undo,
} from './painting';
export { exportPng, importPhoto, layerThumbnail, startDraft } from './pictures';
export { saveDraft } from './saving';
export { selectHasUnsavedWork, selectStrokeRefusal } from './selectors';
export { beginTransform, confirmTransform } from './transforming';
export { withOpenDraft } from './turns';
