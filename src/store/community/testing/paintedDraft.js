// Stores a draft whose layers are flat patches of colour, so that each can be traced by its pixels.
import { newLayer, TILE_SIZE } from '../../../engine';
import { withWorkspace } from '../../../storage/workspace';
import { newId } from '../../../utils/newId';

/** Not a multiple of the tile size, so the last column of tiles reaches past the edge. */
export const CANVAS_SIDE = 600;

/** A tile of one opaque colour, from pixel column `from` to its right edge. */
function patch(hex, from = 0) {
  const colour = [...Buffer.from(hex.slice(1), 'hex'), 255];
  const pixels = new Uint8Array(TILE_SIZE * TILE_SIZE * 4);
  for (let at = 0; at < TILE_SIZE * TILE_SIZE; at++) {
    if (at % TILE_SIZE >= from) pixels.set(colour, at * 4);
  }
  return pixels;
}

/** Each layer has its properties and `patches`: `{ tileKey: hex or [hex, fromColumn] }`. */
export async function storePaintedDraft(scope, layers, draftId = newId()) {
  await withWorkspace(scope, draftId, ({ engine, save }) => {
    const paint = ([key, colour]) => [key, engine.tiles.add(patch(...[colour].flat()))];
    const painted = layers.map(({ patches, ...fields }) =>
      newLayer({ ...fields, tiles: Object.fromEntries(Object.entries(patches).map(paint)) }),
    );
    const artwork = { width: CANVAS_SIDE, height: CANVAS_SIDE, paper: '#ffffff', layers: painted };
    return save({ artwork, selectedLayerId: painted[0].id });
  });
  return draftId;
}
