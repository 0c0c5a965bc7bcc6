// Publishes a saved draft: its picture for everyone allowed, and its frozen layers for its owner.
import { layersToFreeze } from '../../../rules/drawing';
import { exportedLayers } from '../../engine';
import { ApiError, isTransient } from '../../services/apiError';
import { patchDrawing, postDrawing } from '../../services/drawings';
import { uploadMedia } from '../../services/media';
import { withWorkspace } from '../../storage/workspace';
import { uploadLayers } from '../../sync/layerTransfer';
import { newId } from '../../utils/newId';
import { toPreview } from '../../utils/pictures';
import { selectScope } from '../account/selectors';
import { addCopy } from './copies';

const PREVIEW_SIDE = 1024;

// Each step's label, and the stretch of the progress bar that it fills.
const STEPS = {
  render: ['Preparing the picture', 0, 0.3],
  picture: ['Uploading the picture', 0.3, 0.5],
  layers: ['Uploading the layers', 0.5, 0.95],
  record: ['Publishing', 0.95, 1],
};

const withSavedDraft = (scope, draftId, work) =>
  withWorkspace(scope, draftId, ({ engine, record }) => {
    if (!record) throw new Error('This draft is no longer on this device');
    return work(engine, record);
  });

/** Resolves to a small copy of the picture that would go out, with what the form must say of it. */
export const previewDraft = (draftId) => (dispatch, getState) =>
  withSavedDraft(selectScope(getState()), draftId, async (engine, record) => {
    const { artwork, challenge } = record;
    const shown = exportedLayers(artwork);
    return {
      ...toPreview(await engine.renderImage(artwork, { maxSide: PREVIEW_SIDE })),
      artwork,
      challenge,
      showsReference: shown.some((layer) => layer.isReference),
      leftOutCount: artwork.layers.length - shown.length,
    };
  });

/** Remembers what has reached the server, so that another try neither repeats nor doubles it. */
export const newPublication = (draftId, previewed) => ({
  draftId,
  previewed,
  id: newId(),
  sent: {},
});

async function uploadArtwork({ draftId, previewed, sent }, { scope, begin }) {
  await withSavedDraft(scope, draftId, async (engine, { artwork }) => {
    // Another tab or device may have saved since.
    if (JSON.stringify(artwork) !== JSON.stringify(previewed)) {
      throw new Error('This draft has changed since the preview. Open Publish again.');
    }
    const transfer = { scope, retry: true };
    if (!sent.imageKey) {
      const png = await engine.renderPng(artwork, { onProgress: begin('render') });
      begin('picture');
      sent.imageKey = await uploadMedia(png, transfer);
    }

    const onProgress = begin('layers');
    const frozen = [];
    for (const layer of layersToFreeze(artwork.layers)) {
      frozen.push(await engine.cropToCanvas(artwork, layer));
    }
    sent.bitmaps ??= new Map();
    sent.layers = await uploadLayers(engine, frozen, {
      ...transfer,
      onProgress,
      uploaded: sent.bitmaps,
    });
    sent.paper = artwork.paper;
  });
}

async function sendRecord({ id, draftId, sent }, fields, scope) {
  const { imageKey, layers, paper } = sent;
  const options = { scope, retry: true };
  const wasTried = sent.hasTriedRecord;
  sent.hasTriedRecord = true;
  const drawing = await postDrawing({ ...fields, id, draftId, imageKey, layers, paper }, options);
  // An earlier try may have arrived unanswered, with a visibility that has been changed since.
  return wasTried ? patchDrawing({ ...fields, id }, options) : drawing;
}

const isWorthAnotherTry = (error) =>
  error instanceof ApiError && (isTransient(error.status) || error.code === 'missing_media');

/**
 * Resolves to the Drawing. `fields` are its title, tags, visibility and challengeId.
 * `onProgress` gets `{ label, share }`, and `isWanted()` is asked before each step.
 */
export const publishDraft =
  (publication, fields, { onProgress, isWanted }) =>
  async (dispatch, getState) => {
    const scope = selectScope(getState());

    function begin(step) {
      if (!isWanted()) throw new Error('Publishing was cancelled');
      const [label, from, to] = STEPS[step];
      const report = (done) => onProgress({ label, share: from + done * (to - from) });
      report(0);
      return report;
    }

    try {
      if (!publication.sent.layers) await uploadArtwork(publication, { scope, begin });
      begin('record');
      const drawing = await sendRecord(publication, fields, scope);
      dispatch(addCopy('drawing', drawing));
      return drawing;
    } catch (error) {
      if (error.code === 'missing_media') publication.sent = {};
      throw isWorthAnotherTry(error) ? new Error('Upload failed, try again') : error;
    }
  };
