// Pictures into and out of a draft: photos, references, export and layer thumbnails.
import { newLayer } from '../../engine';
import { openWorkspace } from '../../storage/workspace';
import { newId } from '../../utils/newId';
import { selectScope } from '../account/selectors';
import { editing } from './editing';
import { insertLayers, nextLayerName, refuseIfFull } from './layers';
import { runtimeOf, withOpenDraft } from './turns';

const REFERENCE_OPACITY = 50;

async function referenceLayers(
  engine,
  artwork,
  { bytes, opacity = REFERENCE_OPACITY, onProgress },
) {
  const tiles = await engine.tilesFromPhoto(artwork, bytes, { enlarge: true, onProgress });
  return [
    newLayer({ name: 'Reference', tiles, opacity, isReference: true, locked: true }),
    newLayer({ name: nextLayerName(artwork.layers) }),
  ];
}

export const importPhoto = ({ bytes, reference }) =>
  editing(async (context) => {
    const { engine, slowly, artwork, layers, index } = context;
    refuseIfFull(layers, reference ? 2 : 1);
    const added = await slowly('Importing', async (onProgress) => {
      if (reference) return referenceLayers(engine, artwork, { bytes, onProgress });
      const tiles = await engine.tilesFromPhoto(artwork, bytes, { onProgress });
      return [newLayer({ name: 'Photo', tiles })];
    });
    // Above the whole clipping group, whose base it would otherwise replace.
    let at = index + 1;
    while (layers[at]?.clipped) at++;
    insertLayers(context, at, added);
  });

// Stores a new draft, for a challenge, and resolves to its id.
export const startDraft =
  ({ challenge, reference, ...sheet }) =>
  async (dispatch, getState) => {
    const workspace = await openWorkspace(selectScope(getState()), newId());
    try {
      const layers = reference
        ? await referenceLayers(workspace.engine, { ...sheet, layers: [] }, reference)
        : [newLayer()];
      const artwork = { ...sheet, layers };
      await workspace.save({ artwork, challenge, selectedLayerId: layers.at(-1).id });
      return workspace.id;
    } finally {
      await workspace.close();
    }
  };

export const exportPng = (append, options) =>
  withOpenDraft('Exporting', async ({ engine, artwork, onProgress }) => {
    append(await engine.renderPng(artwork, { ...options, onProgress }));
  });

// A data URI, or null. Thumbnails have their own queue, so no stroke waits behind twenty of them.
export const layerThumbnail = (layerId, side) => (dispatch, getState, extra) => {
  const { open } = runtimeOf(extra);
  if (!open) return Promise.resolve(null);
  return open.thumbnailTurn(() => {
    const { artwork } = getState().editor;
    const layer = !open.isClosing && artwork.layers.find(({ id }) => id === layerId);
    if (!layer) return null;
    // The canvas reports a tile that cannot be read.
    return open.workspace.engine.previews.layerThumbnail(artwork, layer, side).catch(() => null);
  });
};
