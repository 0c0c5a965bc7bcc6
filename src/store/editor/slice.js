// The open draft and its history. A step holds layer properties and tile ids, never pixels.
import { createSlice, original } from '@reduxjs/toolkit';
import { MAX_UNDO_STEPS } from '../../../rules/canvas';

const CLOSED = {
  status: 'closed',
  failure: null,
  draftId: null,
  challenge: null,
  artwork: null,
  savedArtwork: null,
  selectedLayerId: null,
  past: [],
  future: [],
  readOnlyReason: null,
  busy: null,
  saveError: null,
  transform: null,
  opacityPreview: null,
};

const NO_PREVIEW = { transform: null, opacityPreview: null };

// Merges into the plain state, since drafting a hundred steps would cost more than a short stroke.
const merging = (changesOf) => (draft, action) => {
  const state = original(draft);
  return { ...state, ...changesOf(state, action.payload) };
};

// The selection follows a step only if the step moved it, or if the selected layer goes.
const travel = (from, to, selection) =>
  merging((state) => {
    const step = state[from].at(-1);
    const { artwork, selectedBefore, selectedAfter } = step;
    const stays =
      selectedBefore === selectedAfter &&
      artwork.layers.some(({ id }) => id === state.selectedLayerId);
    return {
      ...NO_PREVIEW,
      artwork,
      selectedLayerId: stays ? state.selectedLayerId : step[selection],
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], { ...step, artwork: state.artwork }],
    };
  });

const editor = createSlice({
  name: 'editor',
  initialState: CLOSED,
  reducers: {
    openingStarted: merging((state, fields) => ({ ...CLOSED, ...fields, status: 'opening' })),
    openingFailed: merging((state, failure) => ({ status: 'failed', failure })),
    draftLoaded: merging((state, draft) => ({
      ...draft,
      savedArtwork: draft.artwork,
      status: 'open',
    })),
    draftSaved: merging((state, { draftId, artwork }) => ({
      draftId,
      savedArtwork: artwork,
      saveError: null,
    })),
    saveFailed: merging((state, saveError) => ({ saveError })),
    editorClosed: () => CLOSED,
    readOnlyChanged: merging((state, readOnlyReason) => ({
      readOnlyReason,
      ...(readOnlyReason && NO_PREVIEW),
    })),
    busyChanged: merging((state, busy) => ({ busy })),
    layerSelected: merging((state, selectedLayerId) => ({ ...NO_PREVIEW, selectedLayerId })),
    layersChanged: merging((state, { layers, selectedLayerId = state.selectedLayerId }) => {
      const { artwork, selectedLayerId: selectedBefore } = state;
      const step = { artwork, selectedBefore, selectedAfter: selectedLayerId };
      return {
        ...NO_PREVIEW,
        artwork: { ...artwork, layers },
        selectedLayerId,
        past: [...state.past, step].slice(-MAX_UNDO_STEPS),
        future: [],
      };
    }),
    undone: travel('past', 'future', 'selectedBefore'),
    redone: travel('future', 'past', 'selectedAfter'),
    oldestStepsDropped: merging(({ past }, count) => ({ past: past.slice(count) })),
    previewLayer: merging(({ artwork, readOnlyReason }, preview) => {
      const layer = artwork?.layers.find(({ id }) => id === preview.id);
      const shows = layer && !readOnlyReason && layer.opacity !== preview.opacity;
      return { opacityPreview: shows ? preview : null };
    }),
    transformStarted: merging((state, transform) => ({ transform })),
    transformChanged: merging(({ transform }, fields) => ({
      transform: transform && { ...transform, ...fields },
    })),
    cancelTransform: merging(() => ({ transform: null })),
  },
});

export const editorActions = editor.actions;
export default editor.reducer;
