// The frozen layers of a finish challenge's base: shown to its creator, and copied for an entrant.
import { MIN_CANVAS_SIDE } from '../../../rules/canvas';
import { newLayer } from '../../engine';
import { fetchBase } from '../../services/drawings';
import { withWorkspace } from '../../storage/workspace';
import { downloadLayers } from '../../sync/layerTransfer';
import { readCachedMedia } from '../../sync/mediaCache';
import { newId } from '../../utils/newId';
import { toPreview } from '../../utils/pictures';
import { selectScope } from '../account/selectors';

const LAYER_PREVIEW_SIDE = 360;

/** Resolves to `{ id, name, uri }` for each layer, top first, with all of its paint showing. */
export const previewBaseLayers = (drawingId) => async (dispatch, getState) => {
  const scope = selectScope(getState());
  const base = await fetchBase(drawingId);
  // A workspace that is never saved leaves nothing behind.
  return withWorkspace(scope, newId(), async ({ engine }) => {
    const previews = [];
    for (const { id, name, tiles } of await downloadLayers(engine, base.layers, { scope })) {
      const alone = { layers: [newLayer({ tiles })], paper: null, maxSide: LAYER_PREVIEW_SIDE };
      previews.unshift({ id, name, ...toPreview(await engine.renderImage(base, alone)) });
    }
    return previews;
  });
};

async function artworkOf(base, engine, scope) {
  const [width, height] = [base.width, base.height].map((side) => Math.max(side, MIN_CANVAS_SIDE));
  const canvas = { width, height, paper: base.paper };
  if (base.layers.length > 0) {
    return { ...canvas, layers: await downloadLayers(engine, base.layers, { scope }) };
  }
  const picture = await readCachedMedia(scope, base.imageKey);
  const tiles = await engine.tilesFromPhoto(canvas, picture, { enlarge: false });
  return { ...canvas, layers: [newLayer({ name: 'Base', tiles })] };
}

/** Stores a draft that starts as a copy of the base, and resolves to its id. */
export const startDraftFromBase = (challenge, base) => (dispatch, getState) => {
  const scope = selectScope(getState());
  const draftId = newId();
  return withWorkspace(scope, draftId, async ({ engine, save }) => {
    const artwork = await artworkOf(base, engine, scope);
    await save({ artwork, challenge, selectedLayerId: artwork.layers.at(-1).id });
    return draftId;
  });
};
